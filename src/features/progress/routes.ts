import { ChartScreen } from './charts/ChartScreen';
import { DashboardEditorScreen } from './dashboards/DashboardEditorScreen';
import { WidgetEditorScreen } from './dashboards/WidgetEditorScreen';
import { GoalEditorScreen } from './goals/GoalEditorScreen';
import { ExerciseScreen } from './records/ExerciseScreen';
import type { ChartConfigRequest } from '../../api';
import type { ScreenList } from '../../navigation/types';

export type ProgressRoutes = {
  Chart: ChartConfigRequest;
  DashboardEditor: { dashboardId: string };
  Exercise: { name: string };
  GoalEditor: { goalId: string } | { metricKey: string } | undefined;
  WidgetEditor: { dashboardId: string; widgetId?: string };
};

export const progressScreens = {
  Chart: { component: ChartScreen },
  DashboardEditor: { component: DashboardEditorScreen },
  Exercise: { component: ExerciseScreen },
  GoalEditor: { component: GoalEditorScreen },
  WidgetEditor: { component: WidgetEditorScreen },
} satisfies ScreenList<ProgressRoutes>;
