// The iOS implementation. On Android, Metro resolves this module to widgetServices.android.tsx.
import { createLiveActivity, createWidget } from 'expo-widgets';
import { AppState } from 'react-native';

import type { HomeWidgetService } from './homeWidgets';
import type { LiveActivityService } from './liveActivity';
import { hasErrorCode } from './nativeErrors';
import { THEMES } from '../theme';
import { HomeWidget } from '../widgets/ios/HomeWidget';
import { WorkoutActivity } from '../widgets/ios/WorkoutActivity';

export function createHomeWidgetService(): HomeWidgetService {
  return {
    async updateTimeline(name, timeline) {
      createWidget(name, HomeWidget).updateTimeline(
        timeline.map(({ startsAtMs, props }) => ({ date: new Date(startsAtMs), props })),
      );
    },
    // iOS has no API that adds a widget.
    requestPin: async () => false,
  };
}

export function createLiveActivityService(): LiveActivityService {
  const factory = createLiveActivity('WorkoutActivity', WorkoutActivity);
  return {
    async show(state) {
      const props = { ...state, colors: THEMES.dark.summaryColors };
      const staleDate = state.rest ? new Date(state.rest.endsAtMs) : undefined;
      const [activity] = factory.getInstances();
      if (activity) return activity.update(props, staleDate);
      // iOS refuses to start one in the background. `show` is called again in the foreground.
      if (AppState.currentState === 'background') return;
      try {
        factory.start(props, state.url, staleDate);
      } catch (error) {
        // The user has turned Live Activities off.
        if (!hasErrorCode(error, 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED')) throw error;
      }
    },
    async end() {
      await Promise.all(factory.getInstances().map((activity) => activity.end('immediate')));
    },
  };
}
