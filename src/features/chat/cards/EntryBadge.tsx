import Animated, { ZoomIn } from 'react-native-reanimated';

import { type PersonalRecord, useListPersonalRecordsQuery, useUnits } from '../../../api';
import { Badge } from '../../../components';
import { type Entry, estimateOneRepMax, type Meal, type WorkoutEntry } from '../../../entries';
import { t } from '../../../i18n';
import { formatNumber } from '../../../lib';

function SavedBadge() {
  return <Badge icon="checkmark" label={t('chat.card.saved')} />;
}

function WorkoutBadge({ entry }: { entry: WorkoutEntry }) {
  const unit = useUnits();
  const records = useListPersonalRecordsQuery().data?.results ?? [];
  const oneRepMax = formatNumber(estimateOneRepMax(entry.sets, unit));
  const labelsByPriority: [PersonalRecord['type'], string][] = [
    ['1rm_est', t('chat.card.oneRepMax', { value: oneRepMax, unit })],
    ['max_load', t('chat.card.heaviest')],
    ['max_reps', t('chat.card.mostReps')],
  ];
  const label = labelsByPriority.find(([type]) =>
    records.some((record) => record.entryId === entry.id && record.type === type),
  )?.[1];
  if (!label) return <SavedBadge />;

  return (
    <Animated.View entering={ZoomIn}>
      <Badge tone="brand" icon="trophy" label={label} />
    </Animated.View>
  );
}

function MealBadge({ meal }: { meal: Meal }) {
  if (meal.items.some(({ kcal }) => kcal === null)) {
    return <Badge tone="warning" label={t('chat.card.needsCalories')} />;
  }
  return meal.estimated ? <Badge label={t('chat.card.estimated')} /> : <SavedBadge />;
}

/** The one thing to notice about `entry`: a record that it holds, or a doubt about its figures. */
export function EntryBadge({ entry }: { entry: Entry }) {
  if (entry.kind === 'workout') return <WorkoutBadge entry={entry} />;
  return entry.kind === 'meal' ? <MealBadge meal={entry.meal} /> : <SavedBadge />;
}
