import type { HomeWidgetProps } from '../widgets/types';

/** Each platform fixes its list of widgets at build time, so the user assigns charts to slots. */
export const CHART_SLOTS = [
  'ChartWidget1',
  'ChartWidget2',
  'ChartWidget3',
  'ChartWidget4',
] as const;

/** app.config.ts declares a widget for each name. */
export const HOME_WIDGET_NAMES = ['TodayWidget', ...CHART_SLOTS] as const;

export type ChartSlot = (typeof CHART_SLOTS)[number];
export type HomeWidgetName = (typeof HOME_WIDGET_NAMES)[number];

/** Entries in ascending order. Each is shown from its `startsAtMs`, without the app running. */
export type Timeline = { startsAtMs: number; props: HomeWidgetProps }[];

export interface HomeWidgetService {
  updateTimeline(name: HomeWidgetName, timeline: Timeline): Promise<void>;
  /** Shows the launcher's prompt to add the widget. Resolves to false where there is none. */
  requestPin(name: HomeWidgetName): Promise<boolean>;
}

export function getCurrentProps(timeline: Timeline): HomeWidgetProps | undefined {
  const nowMs = Date.now();
  return (timeline.findLast(({ startsAtMs }) => startsAtMs <= nowMs) ?? timeline[0])?.props;
}

/** iOS allows a widget a limited number of background reloads a day. */
export function skipUnchangedTimelines(service: HomeWidgetService): HomeWidgetService {
  const jsonByName = new Map<HomeWidgetName, string>();
  return {
    ...service,
    async updateTimeline(name, timeline) {
      const json = JSON.stringify(timeline);
      if (jsonByName.get(name) === json) return;
      jsonByName.delete(name);
      await service.updateTimeline(name, timeline);
      jsonByName.set(name, json);
    },
  };
}
