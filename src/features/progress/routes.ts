import { ChartScreen } from './charts/ChartScreen';
import { DashboardEditorScreen } from './dashboards/DashboardEditorScreen';
import { WidgetEditorScreen } from './dashboards/WidgetEditorScreen';
import { GoalEditorScreen } from './goals/GoalEditorScreen';
import { SLOT_PATH } from './homeScreen/buildTimeline';
import { SlotChartScreen } from './homeScreen/SlotChartScreen';
import { ExerciseScreen } from './records/ExerciseScreen';
import type { ChartConfigRequest } from '../../api';
import type { ScreenList } from '../../navigation/types';
import type { ChartSlot } from '../../services/homeWidgets';

export type ProgressRoutes = {
  Chart: ChartConfigRequest;
  DashboardEditor: { dashboardId: string };
  Exercise: { name: string };
  GoalEditor: { goalId: string } | { metricKey: string } | undefined;
  SlotChart: { slot: ChartSlot };
  WidgetEditor: { dashboardId: string; widgetId?: string };
};

export const progressScreens = {
  Chart: { component: ChartScreen },
  DashboardEditor: { component: DashboardEditorScreen },
  Exercise: { component: ExerciseScreen },
  GoalEditor: { component: GoalEditorScreen },
  SlotChart: { component: SlotChartScreen, path: `${SLOT_PATH}/:slot` },
  WidgetEditor: { component: WidgetEditorScreen },
} satisfies ScreenList<ProgressRoutes>;
