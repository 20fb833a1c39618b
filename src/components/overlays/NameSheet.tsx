import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Sheet } from './Sheet';
import { useGuardedClose } from './useUnsavedChangesGuard';
import { getErrorMessage } from '../../api/apiFailure';
import { t } from '../../i18n';
import { Button } from '../buttons/Button';
import { FormTextField } from '../fields/FormFields';

const MAX_NAME_LENGTH = 60;

function buildNameFormSchema(isOptional: boolean) {
  const nameSchema = z.string().trim();
  return z.object({ name: isOptional ? nameSchema : nameSchema.min(1, t('common.nameRequired')) });
}

interface NameSheetProps {
  title: string;
  label: string;
  submitLabel: string;
  initialName?: string;
  isOptional?: boolean;
  /** A rejection is shown under the field; otherwise the sheet closes. */
  onSubmit: (name: string) => Promise<unknown>;
  onClose: () => void;
}

/** Asks for one name. Mount it to open it, so that each opening starts from `initialName`. */
export function NameSheet({
  title,
  label,
  submitLabel,
  initialName = '',
  isOptional = false,
  onSubmit,
  onClose,
}: NameSheetProps) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(buildNameFormSchema(isOptional)),
    defaultValues: { name: initialName },
  });
  const { isDirty, isSubmitting } = formState;

  const submitName = handleSubmit(({ name }) =>
    onSubmit(name).then(onClose, (error: unknown) =>
      setError('name', { message: getErrorMessage(error) }),
    ),
  );

  const handleClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      isVisible
      title={title}
      onClose={handleClose}
      footer={<Button label={submitLabel} isLoading={isSubmitting} onPress={submitName} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={label}

        autoFocus
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={isSubmitting ? undefined : submitName}
      />
    </Sheet>
  );
}
