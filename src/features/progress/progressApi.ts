import type { DashboardDetail, Goal, PatchedDashboardChangesRequest } from '../../api';
import { api } from '../../api';

function upsertById<Item extends { id: string }>(items: Item[], item: Item): void {
  const index = items.findIndex(({ id }) => id === item.id);
  items[index === -1 ? items.length : index] = item;
}

function removeById<Item extends { id: string }>(page: { results: Item[] }, id: string): void {
  page.results = page.results.filter((item) => item.id !== id);
}

/** Applies the new title and order. A new or edited widget has no chart until the response. */
function applyChanges(
  dashboard: DashboardDetail,
  { title, widgets }: PatchedDashboardChangesRequest,
): void {
  dashboard.title = title ?? dashboard.title;
  if (widgets) {
    dashboard.widgets = widgets.flatMap(({ id }) =>
      dashboard.widgets.filter((widget) => widget.id === id),
    );
  }
}

const cacheDashboardInList = (dashboard: DashboardDetail) =>
  api.util.updateQueryData('listDashboards', undefined, (page) =>
    upsertById(page.results, dashboard),
  );

const cacheGoal = (goal: Goal) =>
  api.util.updateQueryData('listGoals', undefined, (page) => upsertById(page.results, goal));

/** The screen that started a mutation shows its error. */
const ignoreError = () => undefined;

/** Writes each change into the cache, so that screens show it without waiting for a refetch. */
const progressApi = api.enhanceEndpoints({
  endpoints: {
    createDashboard: {
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        await queryFulfilled.then(({ data }) => dispatch(cacheDashboardInList(data)), ignoreError);
      },
    },
    updateDashboard: {
      async onQueryStarted(
        { id, patchedDashboardChangesRequest: changes },
        { dispatch, queryFulfilled },
      ) {
        const patch = dispatch(
          api.util.updateQueryData('getDashboard', { id }, (dashboard) =>
            applyChanges(dashboard, changes),
          ),
        );
        await queryFulfilled.then(({ data }) => dispatch(cacheDashboardInList(data)), patch.undo);
      },
    },
    deleteDashboard: {
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          api.util.updateQueryData('listDashboards', undefined, (page) => removeById(page, id)),
        );
        await queryFulfilled.catch(patch.undo);
      },
    },
    createGoal: {
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        await queryFulfilled.then(({ data }) => dispatch(cacheGoal(data)), ignoreError);
      },
    },
    updateGoal: {
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        await queryFulfilled.then(({ data }) => dispatch(cacheGoal(data)), ignoreError);
      },
    },
    deleteGoal: {
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          api.util.updateQueryData('listGoals', undefined, (page) => removeById(page, id)),
        );
        await queryFulfilled.catch(patch.undo);
      },
    },
  },
});

export const {
  useCreateDashboardMutation,
  useCreateGoalMutation,
  useDeleteDashboardMutation,
  useDeleteGoalMutation,
  useUpdateDashboardMutation,
  useUpdateGoalMutation,
} = progressApi;
