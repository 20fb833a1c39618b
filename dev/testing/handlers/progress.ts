import type { HttpHandler } from 'msw';

import type {
  Chart,
  ChartConfig,
  DashboardDetail,
  DashboardInputRequest,
  DashboardPage,
  ExerciseSummary,
  Goal,
  GoalInputRequest,
  GoalPage,
  MetricPage,
  PatchedDashboardChangesRequest,
  PatchedGoalInputRequest,
  RecordsOverview,
} from '../../../src/api';
import { buildErrorResponse, buildPage, handleRoute } from '../http';
import { buildChart, buildDashboard, buildGoal, buildWidget, METRICS } from '../progressBuilders';

interface ProgressBackend {
  dashboards: DashboardDetail[];
  goals: Goal[];
  exerciseSummaries: ExerciseSummary[];
}

function buildProgressBackend(): ProgressBackend {
  return { dashboards: [], goals: [], exerciseSummaries: [] };
}

export const progressBackend = buildProgressBackend();

function appendItem<Item>(items: Item[], item: Item): Item {
  items.push(item);
  return item;
}

function updateItem<Item extends { id: string }>(
  items: Item[],
  id: string | undefined,
  getChanges: (item: Item) => Partial<Item>,
) {
  const item = items.find((candidate) => candidate.id === id);
  return item ? Object.assign(item, getChanges(item)) : buildErrorResponse(404, 'not_found');
}

function createDashboardHandlers(): HttpHandler[] {
  return [
    handleRoute<DashboardPage>('get', '/dashboards', () => buildPage(progressBackend.dashboards)),
    handleRoute<DashboardDetail, DashboardInputRequest>(
      'post',
      '/dashboards',
      ({ body: { title, widgets = [] } }) =>
        appendItem(
          progressBackend.dashboards,
          buildDashboard({ title, widgets: widgets.map(buildWidget) }),
        ),
    ),
    handleRoute<DashboardDetail>(
      'get',
      '/dashboards/:id',
      ({ params }) =>
        progressBackend.dashboards.find(({ id }) => id === params.id) ??
        buildErrorResponse(404, 'not_found'),
    ),
    handleRoute<DashboardDetail, PatchedDashboardChangesRequest>(
      'patch',
      '/dashboards/:id',
      ({ params, body }) =>
        updateItem(progressBackend.dashboards, params.id, ({ title, widgets }) => ({
          title: body.title ?? title,
          widgets: body.widgets?.map(buildWidget) ?? widgets,
        })),
    ),
    handleRoute<DashboardDetail, ChartConfig>(
      'post',
      '/dashboards/:id/widgets',
      ({ params, body }) =>
        updateItem(progressBackend.dashboards, params.id, ({ widgets }) => ({
          widgets: [...widgets, buildWidget(body)],
        })),
    ),
    handleRoute('delete', '/dashboards/:id', ({ params }) => {
      progressBackend.dashboards = progressBackend.dashboards.filter(({ id }) => id !== params.id);
    }),
  ];
}

function createGoalHandlers(): HttpHandler[] {
  return [
    handleRoute<GoalPage>('get', '/goals', () => buildPage(progressBackend.goals)),
    handleRoute<Goal, GoalInputRequest>('post', '/goals', ({ body }) =>
      appendItem(progressBackend.goals, buildGoal(body)),
    ),
    handleRoute<Goal, PatchedGoalInputRequest>('patch', '/goals/:id', ({ params, body }) =>
      updateItem(progressBackend.goals, params.id, (goal) => buildGoal({ ...goal, ...body })),
    ),
    handleRoute('delete', '/goals/:id', ({ params }) => {
      progressBackend.goals = progressBackend.goals.filter(({ id }) => id !== params.id);
    }),
  ];
}

export function createProgressHandlers(): HttpHandler[] {
  Object.assign(progressBackend, buildProgressBackend());
  return [
    ...createDashboardHandlers(),
    ...createGoalHandlers(),
    handleRoute<MetricPage>('get', '/metrics', () => buildPage(METRICS)),
    handleRoute<Chart>('get', '/chart', ({ query }) =>
      buildChart({
        ...Object.fromEntries(query),
        metricKeys: query.getAll('metricKeys'),
      } as ChartConfig),
    ),
    handleRoute<RecordsOverview>('get', '/records/overview', () => ({
      latestRecord: null,
      latestRecordChart: null,
      exercises: progressBackend.exerciseSummaries,
    })),
  ];
}
