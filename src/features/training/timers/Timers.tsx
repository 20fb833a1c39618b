import { useWindowDimensions } from 'react-native';

import { ProgressRing, Text } from '../../../components';
import { t } from '../../../i18n';
import { formatDuration, useElapsedSec } from '../../../lib';
import type { TextVariant } from '../../../theme';
import type { Rest } from '../types';

const RING_SIZE = 272;
const MAX_RING_WINDOW_FRACTION = 0.75;
const RING_STROKE_WIDTH = 14;

function useCountdown({ startedAtMs, endsAtMs }: Rest) {
  const totalSec = (endsAtMs - startedAtMs) / 1000;
  return { totalSec, remainingSec: totalSec - useElapsedSec(startedAtMs) };
}

export function ElapsedTime({
  startedAtMs,
  variant,
}: {
  startedAtMs: number;
  variant: TextVariant;
}) {
  return (
    <Text variant={variant} isTabular>
      {formatDuration(useElapsedSec(startedAtMs))}
    </Text>
  );
}

export function RemainingRest({ rest }: { rest: Rest }) {
  return (
    <Text variant="metricValue" color="brandText" isTabular>
      {formatDuration(useCountdown(rest).remainingSec)}
    </Text>
  );
}

export function RestRing({ rest }: { rest: Rest }) {
  const { totalSec, remainingSec } = useCountdown(rest);
  const time = formatDuration(remainingSec);
  const { width } = useWindowDimensions();
  return (
    <ProgressRing
      size={Math.min(RING_SIZE, width * MAX_RING_WINDOW_FRACTION)}
      strokeWidth={RING_STROKE_WIDTH}
      progress={remainingSec / totalSec}
      accessibilityLabel={t('training.rest.remaining', { time })}
    >
      <Text variant="overline" color="textSecondary">
        {t('training.rest.title')}
      </Text>
      <Text variant="timer" allowFontScaling={false}>
        {time}
      </Text>
      <Text color="textSecondary">
        {t('training.rest.total', { time: formatDuration(totalSec) })}
      </Text>
    </ProgressRing>
  );
}
