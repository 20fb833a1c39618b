import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { EntryBadge } from './EntryBadge';
import { useUnits } from '../../../api';
import { Badge, Card, Divider, ListRow, Row, TextButton } from '../../../components';
import type { Entry } from '../../../entries';
import { t } from '../../../i18n';
import { useToday } from '../../../lib';
import { describeEntry, EntryRow, formatDayName } from '../../logbook';

interface EntryCardProps {
  entry: Entry;
  /** Shown as a badge, in place of the entry's own. */
  status?: string;
  undoButton?: ReactNode;
}

export function EntryCard({ entry, status, undoButton }: EntryCardProps) {
  const navigation = useNavigation();
  const { title } = describeEntry(entry, useUnits());
  const today = useToday();
  const openEditor = () => navigation.navigate('EntryEditor', { entryId: entry.id });

  return (
    <Card variant="list">
      <EntryRow
        entry={entry}
        subtitleSuffix={
          entry.localDate === today ? undefined : formatDayName(entry.localDate, today)
        }
        onPress={openEditor}
      />
      <Divider />
      <Row gap="xs">
        <Row fill>{status ? <Badge label={status} /> : <EntryBadge entry={entry} />}</Row>
        <TextButton
          label={t('common.edit')}
          accessibilityLabel={t('chat.card.editEntry', { name: title })}
          onPress={openEditor}
        />
        {undoButton}
      </Row>
    </Card>
  );
}

/** An entry that is not in the logbook. `status` says why. */
export function InactiveEntryCard({ entry, status, undoButton }: EntryCardProps) {
  const { icon, title } = describeEntry(entry, useUnits());
  return (
    <Card variant="list">
      <ListRow
        icon={icon}
        title={title}
        subtitle={status}
        color="textSecondary"
        control={undoButton}
      />
    </Card>
  );
}
