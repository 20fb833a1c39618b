import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { BarcodeField } from './BarcodeField';
import { BarcodeIllustration } from './BarcodeIllustration';
import { barcodeSchema, extractDigits } from './barcodes';
import { Banner, Button, IconButton, StackScreen, SummaryCard } from '../../../components';
import { t } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';

const formSchema = z.object({ barcode: barcodeSchema });

interface TypedBarcodeFormProps {
  isCameraDenied: boolean;
  isLoading: boolean;
  onSubmit: (barcode: string) => Promise<void>;
  onUseCamera: () => void;
}

export function TypedBarcodeForm({
  isCameraDenied,
  isLoading,
  onSubmit,
  onUseCamera,
}: TypedBarcodeFormProps) {
  const { openSystemSettings } = useServices();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { barcode: '' } });
  const handleSubmit = form.handleSubmit(({ barcode }) => onSubmit(extractDigits(barcode)));

  return (
    <StackScreen
      title={t('foods.scanner.type')}
      leading="close"
      headerRight={
        !isCameraDenied && (
          <IconButton
            icon="camera-outline"
            accessibilityLabel={t('foods.scanner.title')}
            onPress={onUseCamera}
          />
        )
      }
      footer={
        <Button label={t('foods.scanner.lookUp')} isLoading={isLoading} onPress={handleSubmit} />
      }
    >
      {isCameraDenied ? (
        <Banner
          icon="camera-outline"
          title={t('foods.scanner.deniedTitle')}
          message={t('foods.scanner.deniedMessage')}
          action={{ label: t('common.openSystemSettings'), onPress: openSystemSettings }}
        />
      ) : (
        <SummaryCard>
          <BarcodeIllustration />
        </SummaryCard>
      )}
      <FormProvider {...form}>
        <BarcodeField autoFocus hint={t('foods.scanner.typeHint')} onSubmitEditing={handleSubmit} />
      </FormProvider>
    </StackScreen>
  );
}
