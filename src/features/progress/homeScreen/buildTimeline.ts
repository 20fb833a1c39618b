import { buildChartContent, buildNutritionContent, describeContent } from './buildContent';
import type { HomeScreenState } from './homeScreenSlice';
import type { NutrientTotals } from '../../../entries';
import { t } from '../../../i18n';
import { addLocalDays, type LocalDate, parseLocalDate } from '../../../lib';
import type { HomeWidgetName, Timeline } from '../../../services/homeWidgets';
import { type Palette, THEMES } from '../../../theme';
import type { HomeWidgetProps, WidgetContent } from '../../../widgets/types';

export const SLOT_PATH = 'home-screen';

/** Today and the next two days, so that widgets roll over at midnight without the app. */
const DAY_OFFSETS = [0, 1, 2];

export interface WidgetData extends HomeScreenState {
  colors: Palette;
  getNutrientTotals: (date: LocalDate) => NutrientTotals;
}

function buildMessage(state: 'signedOut' | 'unassigned'): WidgetContent {
  return {
    type: 'message',
    title: t(`widgets.${state}.title`),
    message: t(`widgets.${state}.message`),
  };
}

function buildLinkedContent(
  name: HomeWidgetName,
  data: WidgetData | null,
  date: LocalDate,
): { content: WidgetContent; path: string } {
  if (!data) return { content: buildMessage('signedOut'), path: 'coach' };
  if (name === 'TodayWidget') {
    const content = buildNutritionContent(data.getNutrientTotals(date), data.nutrientTargets);
    return { content, path: 'coach' };
  }
  const chart = data.assignments[name]?.widget?.chart;
  return chart
    ? { content: buildChartContent(chart, date, data.colors), path: `${SLOT_PATH}/${name}` }
    : { content: buildMessage('unassigned'), path: 'progress' };
}

function buildProps(
  name: HomeWidgetName,
  data: WidgetData | null,
  date: LocalDate,
): HomeWidgetProps {
  const { content, path } = buildLinkedContent(name, data, date);
  return {
    content,
    colors: data?.colors ?? THEMES.dark.summaryColors,
    accessibilityLabel: describeContent(content),
    url: `chalkline://${path}`,
  };
}

/** Returns the display props of the widget `name` from `today` on. `data` is null when signed out. */
export function buildTimeline(
  name: HomeWidgetName,
  data: WidgetData | null,
  today: LocalDate,
): Timeline {
  return DAY_OFFSETS.map((offset) => addLocalDays(today, offset)).map((date) => ({
    startsAtMs: parseLocalDate(date).getTime(),
    props: buildProps(name, data, date),
  }));
}
