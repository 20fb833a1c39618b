import { useNavigation } from '@react-navigation/native';

import type { ExerciseHistory } from '../../../api';
import { useUnits } from '../../../api';
import { Badge, ListRow, SectionHeader } from '../../../components';
import { t } from '../../../i18n';
import { formatNumber, formatPastDate, formatSignedNumber } from '../../../lib';
import { describeEntry } from '../../logbook';
import { ExpandableList } from '../shared/ExpandableList';

const INITIAL_RECORD_COUNT = 4;
const INITIAL_SESSION_COUNT = 10;

export function ExerciseHistoryLists({
  history: { records, sessions },
}: {
  history: ExerciseHistory;
}) {
  const navigation = useNavigation();
  const units = useUnits();
  const openEntry = (entryId: string) => navigation.navigate('EntryEditor', { entryId });

  return (
    <>
      {records.length > 0 && (
        <>
          <SectionHeader title={t('progress.records.history')} />
          <ExpandableList
            items={records}
            initialCount={INITIAL_RECORD_COUNT}
            renderItem={({ type, date, entryId, value, unit, improvement }) => (
              <ListRow
                key={`${type}:${value}`}
                icon="trophy-outline"
                title={t(`progress.records.types.${type}`)}
                titleAccessory={
                  improvement !== null && (
                    <Badge size="small" tone="success" label={formatSignedNumber(improvement)} />
                  )
                }
                subtitle={formatPastDate(date)}
                value={formatNumber(value)}
                unit={unit}
                onPress={() => openEntry(entryId)}
              />
            )}
          />
        </>
      )}
      <SectionHeader title={t('progress.records.sessions')} />
      <ExpandableList
        items={sessions}
        initialCount={INITIAL_SESSION_COUNT}
        renderItem={(entry) => {
          const { detail, value, unit } = describeEntry(entry, units);
          return (
            <ListRow
              key={entry.id}
              title={formatPastDate(entry.localDate)}
              subtitle={detail}
              value={value}
              unit={unit}
              hasChevron
              onPress={() => openEntry(entry.id)}
            />
          );
        }}
      />
    </>
  );
}
