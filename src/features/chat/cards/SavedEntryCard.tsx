import type { CardLocation } from './cardLocation';
import { EntryCard, InactiveEntryCard } from './EntryCard';
import { type SavedCard, useUndoCardMutation, useUnits } from '../../../api';
import { TextButton, useErrorToast } from '../../../components';
import { selectEntryOrTombstone } from '../../../entries';
import { t } from '../../../i18n';
import { useAppSelector } from '../../../store/hooks';
import { describeEntry } from '../../logbook';

export function SavedEntryCard({ card, location }: { card: SavedCard; location: CardLocation }) {
  const entry =
    useAppSelector((state) => selectEntryOrTombstone(state, card.entry.id)) ?? card.entry;
  const { title } = describeEntry(entry, useUnits());
  const [undoCard, { isLoading }] = useUndoCardMutation();
  const showError = useErrorToast();

  // Once the entry has been deleted or restored elsewhere, there is nothing left to undo.
  const undoButton = !card.isUndone && entry.deleted === card.entry.deleted && (
    <TextButton
      label={t('common.undo')}
      accessibilityLabel={t('chat.card.undoEntry', { name: title })}
      color="textSecondary"
      isDisabled={isLoading}
      onPress={() => void undoCard(location).unwrap().catch(showError)}
    />
  );

  if (entry.deleted) {
    return (
      <InactiveEntryCard entry={entry} status={t('chat.card.removed')} undoButton={undoButton} />
    );
  }
  const status = card.isUndone && card.previousEntry ? t('chat.card.changeUndone') : undefined;
  return <EntryCard entry={entry} status={status} undoButton={undoButton} />;
}
