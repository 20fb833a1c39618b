import type { ChartConfigRequest } from '../../../api';
import { SegmentedControl } from '../../../components';
import { t } from '../../../i18n';

export type ChartRange = ChartConfigRequest['range'];

const RANGES: ChartRange[] = ['7d', '30d', '90d', '1y'];
const RANGE_OPTIONS = RANGES.map((value) => ({ value, label: t(`progress.ranges.${value}`) }));

export function RangeControl(props: { value: ChartRange; onChange: (range: ChartRange) => void }) {
  return (
    <SegmentedControl
      accessibilityLabel={t('progress.chart.range')}
      options={RANGE_OPTIONS}
      {...props}
    />
  );
}
