import { formatChangeAmount } from './chartModel';
import type { ChartChange } from '../../../api';
import { Badge } from '../../../components';
import { t } from '../../../i18n';

const SENTIMENT_TONES = { positive: 'success', negative: 'warning', neutral: 'neutral' } as const;

export function ChangeBadge({ change }: { change: ChartChange | null }) {
  if (!change) return null;
  if (change.value === 0) return <Badge label={t('progress.chart.noChange')} />;
  return (
    <Badge
      icon={change.value > 0 ? 'arrow-up' : 'arrow-down'}
      tone={SENTIMENT_TONES[change.sentiment]}
      label={formatChangeAmount(change)}
    />
  );
}
