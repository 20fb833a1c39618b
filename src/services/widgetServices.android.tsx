import { requireNativeModule } from 'expo';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';

import { t } from '../i18n';
import { getCurrentProps, type HomeWidgetService, type Timeline } from './homeWidgets';
import type { LiveActivityService, LiveActivityState } from './liveActivity';
import { storage } from './storage';
import { THEMES } from '../theme';
import { HomeWidget } from '../widgets/android/HomeWidget';
import type { HomeWidgetProps } from '../widgets/types';

interface WorkoutNotificationContent extends Omit<LiveActivityState, 'rest'> {
  channelName: string;
  color: string;
  /** 0 during a set. */
  restEndsAtMs: number;
}

/** Implemented in modules/workout-notification. */
interface WorkoutNotificationModule {
  show(content: WorkoutNotificationContent): Promise<void>;
  dismiss(): Promise<void>;
}

function getStorageKey(widgetName: string): string {
  return `homeWidgets/${widgetName}`;
}

function buildWidgetElement(props: HomeWidgetProps, { width, height }: WidgetInfo) {
  return <HomeWidget {...props} width={width} height={height} />;
}

export function createHomeWidgetService(): HomeWidgetService {
  // Android runs this when a widget is added or resized, and every half hour.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const json = await storage.getItem(getStorageKey(widgetInfo.widgetName));
    const props = getCurrentProps(JSON.parse(json ?? '[]') as Timeline);
    if (props) renderWidget(buildWidgetElement(props, widgetInfo));
  });

  return {
    async updateTimeline(widgetName, timeline) {
      await storage.setItem(getStorageKey(widgetName), JSON.stringify(timeline));
      const props = getCurrentProps(timeline);
      if (!props) return;
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (widgetInfo) => buildWidgetElement(props, widgetInfo),
      });
    },
    requestPin: (widgetName) => requestPinWidget({ widgetName }),
  };
}

export function createLiveActivityService(): LiveActivityService {
  const notification = requireNativeModule<WorkoutNotificationModule>('WorkoutNotification');
  return {
    show: ({ rest, ...state }) =>
      notification.show({
        ...state,
        channelName: t('device.notificationChannels.workout'),
        color: THEMES.light.colors.brand,
        restEndsAtMs: rest?.endsAtMs ?? 0,
      }),
    end: () => notification.dismiss(),
  };
}
