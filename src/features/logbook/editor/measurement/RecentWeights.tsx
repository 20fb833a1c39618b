import { useState } from 'react';

import { Card, Text } from '../../../../components';
import { type ChartData, LineChart } from '../../../../components/charts';
import type { WeightEntry } from '../../../../entries';
import { t } from '../../../../i18n';
import { addLocalDays, uniqueBy, type WeightUnit } from '../../../../lib';
import { getBodyWeight } from '../../summary/describeEntry';
import { useEditedEntry } from '../EditedEntryContext';

const DAY_COUNT = 30;

interface RecentWeightsProps {
  /** Newest first. */
  history: readonly WeightEntry[];
  unit: WeightUnit;
}

/** Charts each day's first saved weigh-in, up to the date of the edited entry. */
export function RecentWeights({ history, unit }: RecentWeightsProps) {
  // Fixed at mount, so that a save does not redraw the chart of an editor that is closing.
  const [initialHistory] = useState(history);
  const endDate = useEditedEntry().localDate;
  const startDate = addLocalDays(endDate, 1 - DAY_COUNT);
  const entries = initialHistory.filter(
    ({ localDate }) => localDate >= startDate && localDate <= endDate,
  );
  const points = uniqueBy(entries.reverse(), ({ localDate }) => localDate).map((entry) => ({
    date: entry.localDate,
    value: getBodyWeight(entry.measurement, unit),
  }));
  if (points.length < 2) return null;

  const series = { label: t('logbook.kinds.weight'), unit, decimals: 1, isLevel: true, points };
  const data: ChartData = { startDate, endDate, interval: 'day', series: [series] };
  return (
    <Card gap="sm">
      <Text variant="overline" color="textSecondary">
        {t('logbook.weight.recent', { days: DAY_COUNT })}
      </Text>
      <LineChart data={data} height={124} isTapEnabled />
    </Card>
  );
}
