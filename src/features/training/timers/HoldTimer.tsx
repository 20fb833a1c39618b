import { useEffect, useState } from 'react';

import { Button } from '../../../components';
import { t } from '../../../i18n';
import { formatDuration, useElapsedSec } from '../../../lib';
import { useServices } from '../../../services/ServicesContext';

interface HoldTimerProps {
  targetSec: number;
  onStop: (elapsedSec: number) => void;
}

/** A stopwatch for a timed set. The phone vibrates when the target is reached. */
export function HoldTimer({ targetSec, onStop }: HoldTimerProps) {
  const [startedAtMs, setStartedAtMs] = useState<number | null>(null);

  function stopTimer(elapsedSec: number) {
    setStartedAtMs(null);
    if (elapsedSec > 0) onStop(elapsedSec);
  }

  if (startedAtMs !== null)
    return <RunningTimer startedAtMs={startedAtMs} targetSec={targetSec} onStop={stopTimer} />;
  return (
    <Button
      size="small"
      icon="timer-outline"
      label={t('training.set.startTimer')}
      onPress={() => setStartedAtMs(Date.now())}
    />
  );
}

function RunningTimer({
  startedAtMs,
  targetSec,
  onStop,
}: HoldTimerProps & { startedAtMs: number }) {
  const { haptics } = useServices();
  const elapsedSec = useElapsedSec(startedAtMs);
  const isTargetReached = elapsedSec >= targetSec;

  useEffect(() => {
    if (isTargetReached) haptics.play('timerEnded');
  }, [haptics, isTargetReached]);

  return (
    <Button
      size="small"
      icon="stop"
      label={t('training.set.stopTimer', { time: formatDuration(elapsedSec) })}
      onPress={() => onStop(elapsedSec)}
    />
  );
}
