import {
  Column,
  Logo,
  MetricValue,
  ProgressBar,
  Row,
  SectionHeader,
  SummaryCard,
  Text,
} from '../../src/components';
import { formatDuration, useElapsedSec } from '../../src/lib';
import type { LiveActivityState } from '../../src/services/liveActivity';
import { useServices } from '../../src/services/ServicesContext';
import { FakeLiveActivityService } from '../fakes/FakeLiveActivityService';
import { useObservable } from '../fakes/Observable';

/** Present during a workout. A phone shows the real activity on its lock screen instead. */
export function LiveActivitySection() {
  const { liveActivity } = useServices();
  return liveActivity instanceof FakeLiveActivityService ? (
    <RunningActivity service={liveActivity} />
  ) : null;
}

function RunningActivity({ service }: { service: FakeLiveActivityService }) {
  const state = useObservable(service.state);
  return state && <LiveActivityPreview {...state} />;
}

function LiveActivityPreview({
  workoutTitle,
  exerciseName,
  detail,
  startedAtMs,
  progress,
  rest,
}: LiveActivityState) {
  const elapsedSec = useElapsedSec(rest?.startedAtMs ?? startedAtMs);
  const restSec = rest && (rest.endsAtMs - rest.startedAtMs) / 1000;

  return (
    <>
      <SectionHeader title="Live activity" detail={workoutTitle} />
      <SummaryCard gap="md" accessibilityLabel="Live activity preview">
        <Row gap="md">
          <Logo size={40} />
          <Column fill>
            <Text variant="bodyStrong" numberOfLines={2}>
              {exerciseName}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {detail}
            </Text>
          </Column>
          <MetricValue
            size="large"
            color={restSec ? 'brandText' : 'textPrimary'}
            value={formatDuration(restSec ? restSec - elapsedSec : elapsedSec)}
          />
        </Row>
        <ProgressBar
          accessibilityLabel="Progress"
          progress={restSec ? 1 - elapsedSec / restSec : progress}
        />
      </SummaryCard>
    </>
  );
}
