// Metro resolves this module to widgetServices.ios.ts or widgetServices.android.tsx.
import type { HomeWidgetService } from './homeWidgets';
import type { LiveActivityService } from './liveActivity';

export function createHomeWidgetService(): HomeWidgetService;
export function createLiveActivityService(): LiveActivityService;
