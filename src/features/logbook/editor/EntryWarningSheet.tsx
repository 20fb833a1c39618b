import { Button, Sheet, Text } from '../../../components';
import type { Entry } from '../../../entries';
import { t } from '../../../i18n';

/** A valid but unlikely entry, which is saved only after the user confirms it. */
export interface EntryWarning<EditedEntry extends Entry> {
  message: string;
  entry: EditedEntry;
  /** What the user probably meant. */
  correction?: { valueText: string; entry: EditedEntry };
}

interface EntryWarningSheetProps<EditedEntry extends Entry> {
  warning: EntryWarning<EditedEntry>;
  onCorrect: (entry: EditedEntry) => void;
  onConfirm: (entry: EditedEntry) => void;
  onClose: () => void;
}

export function EntryWarningSheet<EditedEntry extends Entry>({
  warning,
  onCorrect,
  onConfirm,
  onClose,
}: EntryWarningSheetProps<EditedEntry>) {
  const { message, entry, correction } = warning;

  return (
    <Sheet isVisible title={t('logbook.editor.confirmTitle')} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      {correction && (
        <Button
          label={t('logbook.editor.useValue', { value: correction.valueText })}
          onPress={() => onCorrect(correction.entry)}
        />
      )}
      <Button
        label={t('logbook.editor.saveAnyway')}
        variant={correction ? 'secondary' : 'primary'}
        onPress={() => onConfirm(entry)}
      />
      <Button label={t('common.edit')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
