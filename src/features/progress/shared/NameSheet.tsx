import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage } from '../../../api';
import { Button, FormTextField, Sheet, useConfirmDiscard } from '../../../components';
import { t } from '../../../i18n';

const MAX_NAME_LENGTH = 60;
const nameFormSchema = z.object({ name: z.string().trim().min(1, t('progress.nameRequired')) });

interface NameSheetProps {
  title: string;
  label: string;

  submitLabel: string;
  initialName?: string;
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
  onSubmit,
  onClose,
}: NameSheetProps) {
  const confirmDiscard = useConfirmDiscard();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: initialName },
  });
  const { isDirty, isSubmitting } = formState;

  const submitName = handleSubmit(({ name }) =>
    onSubmit(name).then(onClose, (error: unknown) =>
      setError('name', { message: getErrorMessage(error) }),
    ),
  );

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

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
