import { useFormContext } from 'react-hook-form';

import { FormTextField } from '../../../components';
import { t } from '../../../i18n';

const MAX_TEXT_LENGTH = 20;

interface BarcodeFieldProps {
  hint?: string;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** The `barcode` field of the enclosing `FormProvider`. */
export function BarcodeField(props: BarcodeFieldProps) {
  const { control } = useFormContext<{ barcode: string }>();
  return (
    <FormTextField
      {...props}
      control={control}
      name="barcode"
      label={t('foods.barcode.label')}
      icon="barcode-outline"
      inputMode="numeric"
      returnKeyType="done"
      maxLength={MAX_TEXT_LENGTH}
    />
  );
}
