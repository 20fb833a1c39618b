import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type { LiveActivityState } from '../../services/liveActivity';
import type { Palette } from '../../theme';

/** Evaluated by the widget extension, with the same restriction as `HomeWidget`. */
export function WorkoutActivity(
  props: LiveActivityState & { colors: Palette },
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { colors } = props;
  const maxActivityDurationMs = 8 * 60 * 60 * 1000;
  // The stale date is the rest's deadline, so iOS renders this again while the app is suspended.
  const rest = environment.isStale ? null : props.rest;
  const timerInterval = {
    lower: new Date(rest ? rest.startedAtMs : props.startedAtMs),
    upper: new Date(rest ? rest.endsAtMs : props.startedAtMs + maxActivityDurationMs),
  };

  const renderIcon = (size: number) => (
    <Image systemName={rest ? 'timer' : 'dumbbell.fill'} size={size} color={colors.brand} />
  );

  // Without a frame, a timer takes all the width that it is offered.
  const renderTimer = (size: number, width: number) => (
    <Text
      timerInterval={timerInterval}
      countsDown={Boolean(rest)}
      modifiers={[
        font({ size, weight: 'heavy' }),
        monospacedDigit(),
        foregroundStyle(rest ? colors.brandText : colors.textPrimary),
        lineLimit(1),
        minimumScaleFactor(0.6),
        multilineTextAlignment('trailing'),
        frame({ width, alignment: 'trailing' }),
      ]}
    />
  );

  const renderLine = (text: string, style: Parameters<typeof font>[0], color: string) => (
    <Text modifiers={[font(style), foregroundStyle(color), lineLimit(1), minimumScaleFactor(0.8)]}>
      {text}
    </Text>
  );

  const barModifiers = [progressViewStyle('linear'), labelsHidden(), tint(colors.brand)];
  const renderCard = (modifiers: typeof barModifiers) => (
    <VStack spacing={12} modifiers={modifiers}>
      <HStack spacing={12}>
        {renderIcon(24)}
        <VStack alignment="leading" spacing={2}>
          {renderLine(props.exerciseName, { size: 16, weight: 'bold' }, colors.textPrimary)}
          {renderLine(props.detail, { size: 13 }, colors.textSecondary)}
        </VStack>
        <Spacer minLength={0} />
        {renderTimer(34, 96)}
      </HStack>
      {rest ? (
        <ProgressView timerInterval={timerInterval} countsDown modifiers={barModifiers} />
      ) : (
        <ProgressView value={props.progress} modifiers={barModifiers} />
      )}
    </VStack>
  );

  return {
    banner: renderCard([padding({ all: 18 }), activityBackgroundTint(colors.surface)]),
    expandedBottom: renderCard([padding({ horizontal: 8, bottom: 8 })]),
    compactLeading: renderIcon(15),
    compactTrailing: renderTimer(14, 44),
    minimal: renderIcon(15),
  };
}
