import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { copyEntry, findUsualEntries } from './usualEntries';
import { useUnits } from '../../../api';
import { Chip, ChipRow, Row, useToast } from '../../../components';
import {
  deleteEntry,
  type Entry,
  queueMessage,
  saveEntries,
  selectEntries,
} from '../../../entries';
import { t } from '../../../i18n';
import { useClock, useToday } from '../../../lib';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { describeEntry } from '../../logbook';
import { NextPlanChip } from '../../training';
import { useRecentReply } from '../useRecentReply';

const MIN_ENTRY_COUNT_FOR_REVIEW = 5;

/** Logs a meal or a habit again, or opens the form for a measurement. It uses no message quota. */
function UsualEntryChip({ entry }: { entry: Entry }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { haptics } = useServices();
  const { title } = describeEntry(entry, useUnits());
  const { kind } = entry;

  async function saveCopy() {
    const copy = copyEntry(entry);
    await dispatch(saveEntries([copy]));
    haptics.play('saved');
    showToast({
      message: t('chat.suggestions.logged', { name: title }),
      tone: 'success',
      action: { label: t('common.undo'), onPress: () => void dispatch(deleteEntry(copy.id)) },
    });
  }

  if (kind === 'weight' || kind === 'sleep') {
    const openEditor = () => navigation.navigate('EntryEditor', { kind });
    return <Chip label={t(`chat.suggestions.${kind}`)} onPress={openEditor} />;
  }
  if (kind === 'custom') {
    const openCopy = () => navigation.navigate('EntryEditor', { draft: copyEntry(entry) });
    return (
      <Chip
        label={t('chat.suggestions.custom', { name: title.toLowerCase() })}
        onPress={openCopy}
      />
    );
  }
  return (
    <Chip
      icon="add"
      label={title}
      accessibilityLabel={t('chat.suggestions.repeat', { name: title })}
      onPress={saveCopy}
    />
  );
}

interface SuggestionsProps {
  hasMessages: boolean;
  /** Precede the chips, and are shown even when there are none. */
  leadingButtons: ReactNode;
}

export function Suggestions({ hasMessages, leadingButtons }: SuggestionsProps) {
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectEntries);
  const today = useToday();
  const hour = useClock((nowMs) => new Date(nowMs).getHours());
  const hasFollowUps = Boolean(useRecentReply()?.followUps.length);
  const hasHistory = entries.length >= MIN_ENTRY_COUNT_FOR_REVIEW;
  const usualEntries = findUsualEntries(entries, today, hour);
  // The empty thread has its own examples, and a reply can have its own chips.
  const hasChips = !hasFollowUps && (hasMessages || usualEntries.length > 0);
  if (!hasChips && !leadingButtons) return null;
  const question = t(hasHistory ? 'chat.suggestions.weeklyReview' : 'chat.suggestions.help');

  return (
    <ChipRow>
      {leadingButtons && <Row gap="sm">{leadingButtons}</Row>}
      {hasChips && (
        <>
          {usualEntries.map((entry) => (
            <UsualEntryChip key={entry.id} entry={entry} />
          ))}
          <NextPlanChip />
          <Chip label={question} onPress={() => void dispatch(queueMessage({ text: question }))} />
        </>
      )}
    </ChipRow>
  );
}
