import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import {
  getErrorMessage,
  useCreateUserFactMutation,
  useDeleteUserFactMutation,
  type UserFact,
  useUpdateUserFactMutation,
} from '../../../api';
import {
  Button,
  FormTextField,
  Sheet,
  useGuardedClose,
  useToast,
  useErrorToast,
} from '../../../components';
import { t } from '../../../i18n';

const MAX_FACT_LENGTH = 200;

const factSchema = z.object({ text: z.string().trim().min(1, t('chat.facts.required')) });

interface UserFactSheetProps {
  /** The fact to edit. Without one, the sheet adds a fact. */
  fact?: UserFact;
  onClose: () => void;
}

export function UserFactSheet({ fact, onClose }: UserFactSheetProps) {
  const showToast = useToast();
  const showError = useErrorToast();
  const [createFact] = useCreateUserFactMutation();
  const [updateFact] = useUpdateUserFactMutation();
  const [deleteFact, { isLoading: isDeleting }] = useDeleteUserFactMutation();
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty, isSubmitting },
  } = useForm({ resolver: zodResolver(factSchema), defaultValues: { text: fact?.text ?? '' } });

  const showFieldError = (error: unknown) => setError('text', { message: getErrorMessage(error) });

  const saveFact = handleSubmit(async (userFactTextRequest) => {
    const request = fact
      ? updateFact({ factId: fact.id, userFactTextRequest })
      : createFact({ userFactTextRequest });
    await request.unwrap().then(onClose, showFieldError);
  });

  async function removeFact({ id, text }: UserFact) {
    const { error } = await deleteFact({ factId: id });
    if (error) return showFieldError(error);
    const restoreFact = () =>
      createFact({ userFactTextRequest: { text } }).unwrap().catch(showError);
    onClose();
    showToast({
      message: t('chat.facts.forgotten'),
      action: { label: t('common.undo'), onPress: restoreFact },
    });
  }

  const handleClose = useGuardedClose(isDirty, onClose);

  return (
    <Sheet
      isVisible
      onClose={handleClose}
      title={t(fact ? 'chat.facts.editTitle' : 'chat.facts.addTitle')}
      footer={
        <>
          <Button label={t('common.save')} isLoading={isSubmitting} onPress={saveFact} />
          {fact && (
            <Button
              label={t('chat.facts.forget')}
              variant="danger"
              isLoading={isDeleting}
              onPress={() => removeFact(fact)}
            />
          )}
        </>
      }
    >
      <FormTextField
        control={control}
        name="text"
        label={t('chat.facts.field')}
        placeholder={t('chat.facts.placeholder')}
        maxLength={MAX_FACT_LENGTH}
        autoFocus={!fact}
        multiline
      />
    </Sheet>
  );
}
