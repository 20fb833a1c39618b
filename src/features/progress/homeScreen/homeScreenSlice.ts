import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, getErrorCode, type WidgetDetail } from '../../../api';
import { getNutrientTargets, type NutrientTargets } from '../../../entries';
import { CHART_SLOTS, type ChartSlot } from '../../../services/homeWidgets';

interface Assignment {
  dashboardId: string;
  widgetId: string;
  /** Null once the widget is removed from its dashboard. Undo restores it, with the same ID. */
  widget: WidgetDetail | null;
}

export type Assignments = Partial<Record<ChartSlot, Assignment>>;

/** A copy of what the widgets need from the server, so that they also update offline. */
export interface HomeScreenState {
  assignments: Assignments;
  nutrientTargets: NutrientTargets;
}

function updateWidgets(state: HomeScreenState, dashboardId: string, widgets: WidgetDetail[]): void {
  for (const assignment of Object.values(state.assignments)) {
    if (assignment.dashboardId !== dashboardId) continue;
    assignment.widget = widgets.find(({ id }) => id === assignment.widgetId) ?? null;
  }
}

const { getDashboard, listGoals } = api.endpoints;

export const homeScreenSlice = createSlice({
  name: 'homeScreen',
  initialState: (): HomeScreenState => ({ assignments: {}, nutrientTargets: {} }),
  reducers: {
    slotAssigned(
      state,
      { payload }: PayloadAction<{ slot: ChartSlot; dashboardId: string; widget: WidgetDetail }>,
    ) {
      const { slot, dashboardId, widget } = payload;
      state.assignments[slot] = { dashboardId, widgetId: widget.id, widget };
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(getDashboard.matchFulfilled, (state, { payload }) => {
        updateWidgets(state, payload.id, payload.widgets);
      })
      .addMatcher(getDashboard.matchRejected, (state, { meta, payload }) => {
        if (getErrorCode(payload) !== 'not_found') return;
        updateWidgets(state, meta.arg.originalArgs.id, []);
      })
      .addMatcher(listGoals.matchFulfilled, (state, { payload }) => {
        state.nutrientTargets = getNutrientTargets(payload.results);
      }),
  selectors: { selectAssignments: (state) => state.assignments },
});

export const { slotAssigned } = homeScreenSlice.actions;
export const { selectAssignments } = homeScreenSlice.selectors;

/** Returns the slot that already shows `widgetId`, or else the first empty one. */
export function findSlot(assignments: Assignments, widgetId: string): ChartSlot | undefined {
  return (
    CHART_SLOTS.find((slot) => assignments[slot]?.widgetId === widgetId) ??
    CHART_SLOTS.find((slot) => !assignments[slot]?.widget)
  );
}
