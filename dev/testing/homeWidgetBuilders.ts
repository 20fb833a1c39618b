import { buildWidget } from './progressBuilders';
import type { WidgetDetail } from '../../src/api';
import {
  buildTimeline,
  type WidgetData,
} from '../../src/features/progress/homeScreen/buildTimeline';
import { getToday } from '../../src/lib';
import type { HomeWidgetName } from '../../src/services/homeWidgets';
import { THEMES } from '../../src/theme';
import type { HomeWidgetProps } from '../../src/widgets/types';

/** `widget` is assigned to the first slot. */
export function buildWidgetData(widget?: WidgetDetail): WidgetData {
  return {
    assignments: widget ? { ChartWidget1: { dashboardId: 'id', widgetId: widget.id, widget } } : {},
    colors: THEMES.dark.summaryColors,
    getNutrientTotals: () => ({ kcal: 1580, proteinG: 135, carbsG: 152, fatG: 48 }),
    nutrientTargets: { kcal: 2300, proteinG: 160, carbsG: 250, fatG: 70 },
  };
}

function buildProps(name: HomeWidgetName, data: WidgetData | null): HomeWidgetProps {
  return buildTimeline(name, data, getToday())[0]!.props;
}

function buildChartProps(type: WidgetDetail['type'], metricKeys: string[]): HomeWidgetProps {
  return buildProps('ChartWidget1', buildWidgetData(buildWidget({ type, metricKeys })));
}

/** Every state of a widget, with a text that each layout must show in it. */
export function listWidgetCases(): { state: string; text: string; props: HomeWidgetProps }[] {
  const chartTypes = ['line', 'bar', 'heatmap', 'stat', 'summary'] as const;
  return [
    {
      state: 'signed out',
      text: 'Open the app to sign in.',
      props: buildProps('TodayWidget', null),
    },
    {
      state: 'unassigned',
      text: 'Choose a chart',
      props: buildProps('ChartWidget1', buildWidgetData()),
    },
    { state: 'today', text: '1,580', props: buildProps('TodayWidget', buildWidgetData()) },
    ...chartTypes.flatMap((type) => [
      { state: `${type} of one metric`, text: 'WEIGHT', props: buildChartProps(type, ['weight']) },
      {
        state: `${type} of two metrics`,
        text: 'Calories',
        props: buildChartProps(type, ['weight', 'kcal']),
      },
    ]),
  ];
}
