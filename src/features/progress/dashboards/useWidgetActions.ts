import { useStore } from 'react-redux';

import { insertWidget } from './widgetLayout';
import type { Widget } from '../../../api';
import { api } from '../../../api';
import { useErrorToast, useToast } from '../../../components';
import { t } from '../../../i18n';
import type { RootState } from '../../../store/hooks';
import { getChartConfig } from '../charts/chartModel';
import { useUpdateDashboardMutation } from '../progressApi';

/** Each action shows its own error, and resolves to whether it succeeded. */
interface WidgetActions {
  saveWidget: (widget: Widget, index: number) => Promise<boolean>;
  removeWidget: (widget: Widget) => Promise<boolean>;
}

export function useWidgetActions(dashboardId: string): WidgetActions {
  const store = useStore<RootState>();
  const [updateDashboard] = useUpdateDashboardMutation();
  const showToast = useToast();
  const showError = useErrorToast();

  // Read when an action runs, so that Undo keeps the changes made after the removal.
  const getWidgets = () =>
    api.endpoints.getDashboard.select({ id: dashboardId })(store.getState()).data?.widgets ?? [];

  async function saveWidgets(orderedWidgets: Widget[]) {
    const widgets = orderedWidgets.map((widget) => ({ id: widget.id, ...getChartConfig(widget) }));
    const { error } = await updateDashboard({
      id: dashboardId,
      patchedDashboardChangesRequest: { widgets },
    });
    if (error) showError(error);
    return !error;
  }

  const saveWidget = (widget: Widget, index: number) =>
    saveWidgets(insertWidget(getWidgets(), widget, index));

  async function removeWidget(widget: Widget) {
    const index = getWidgets().findIndex(({ id }) => id === widget.id);
    const isRemoved = await saveWidgets(getWidgets().filter(({ id }) => id !== widget.id));
    if (isRemoved) {
      showToast({
        message: t('progress.widgets.removed'),
        action: { label: t('common.undo'), onPress: () => saveWidget(widget, index) },
      });
    }
    return isRemoved;
  }

  return { saveWidget, removeWidget };
}
