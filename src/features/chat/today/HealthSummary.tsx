import { useNavigation } from '@react-navigation/native';

import { SummaryLayout } from './SummaryLayout';
import { listTrackedItems, type TrackedItem } from './trackedItems';
import { useListCustomMetricsQuery, useUnits } from '../../../api';
import { Row, Text } from '../../../components';
import type { Entry } from '../../../entries';
import { t } from '../../../i18n';
import { sumBy, useToday } from '../../../lib';
import { describeEntry } from '../../logbook';

const MAX_ITEM_COUNT = 3;
/** Fills the ring for a user with no sleep goal. */
const DEFAULT_SLEEP_HOURS = 8;

function TrackedItemRow({ entry, isLoggedToday }: TrackedItem) {
  const { title, detail, value, unit } = describeEntry(entry, useUnits());
  return (
    <Row wrap gap="xxs" justify="space-between">
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {title}
      </Text>
      {isLoggedToday ? (
        <Text variant="captionStrong" numberOfLines={1}>
          {value ? `${value} ${unit}`.trim() : detail}
        </Text>
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('chat.today.notLogged')}
        </Text>
      )}
    </Row>
  );
}

interface HealthSummaryProps {
  /** Newest first. */
  recentEntries: readonly Entry[];
  targetHours: number | undefined;
}

/** Last night's sleep, beside today's state of the most logged habits and custom metrics. */
export function HealthSummary({ recentEntries, targetHours }: HealthSummaryProps) {
  const navigation = useNavigation();
  const today = useToday();
  const metrics = useListCustomMetricsQuery().data?.results ?? [];
  const items = listTrackedItems(recentEntries, metrics, today).slice(0, MAX_ITEM_COUNT);
  const sleepHours = sumBy(recentEntries, (entry) =>
    entry.kind === 'sleep' && entry.localDate === today ? entry.measurement.value : 0,
  );

  function handlePress() {
    if (sleepHours > 0) navigation.navigate('Tabs', { screen: 'Logbook' });
    else navigation.navigate('EntryEditor', { kind: 'sleep' });
  }

  return (
    <SummaryLayout
      label={t('logbook.kinds.sleep')}
      value={sleepHours || undefined}
      fractionDigits={1}
      target={targetHours ?? DEFAULT_SLEEP_HOURS}
      caption={t(sleepHours > 0 ? 'chat.today.hoursAsleep' : 'chat.suggestions.sleep')}
      onPress={handlePress}
    >
      <Text variant="overline" color="textSecondary">
        {t('common.today')}
      </Text>
      {items.map((item) => (
        <TrackedItemRow key={item.entry.id} {...item} />
      ))}
      {items.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {t('chat.today.noHabits')}
        </Text>
      )}
    </SummaryLayout>
  );
}
