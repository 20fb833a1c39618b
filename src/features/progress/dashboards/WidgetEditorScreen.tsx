import { useNavigation } from '@react-navigation/native';
import { useState, useTransition } from 'react';

import { useWidgetActions } from './useWidgetActions';
import { WidgetFields } from './WidgetFields';
import type { ChartConfigRequest, DashboardDetail } from '../../../api';
import { useGetChartQuery, useGetDashboardQuery } from '../../../api';
import {
  Button,
  Column,
  EmptyState,
  SkeletonGroup,
  StackScreen,
  useUnsavedChangesGuard,
} from '../../../components';
import { t } from '../../../i18n';
import { createId } from '../../../lib';
import type { ScreenProps } from '../../../navigation/types';
import { getChartConfig } from '../charts/chartModel';
import { ChartPanel } from '../charts/ChartPanel';
import { CardSkeleton } from '../shared/CardSkeleton';
import { QueryContent } from '../shared/QueryContent';

const NEW_WIDGET_CONFIG: ChartConfigRequest = {
  type: 'line',
  metricKeys: [],
  range: '30d',
  aggregation: 'avg',
};

function PreviewSkeleton() {
  return (
    <SkeletonGroup>
      <CardSkeleton isSummary bodyHeight={106} />
    </SkeletonGroup>
  );
}

function WidgetPreview({ config }: { config: ChartConfigRequest }) {
  const query = useGetChartQuery(config);
  return (
    <QueryContent
      query={query}
      skeleton={<PreviewSkeleton />}
      errorTitle={t('progress.loadError.chart')}
    >
      {(chart) => <ChartPanel chart={chart} variant="summary" />}
    </QueryContent>
  );
}

function WidgetEditor({ dashboard, widgetId }: { dashboard: DashboardDetail; widgetId?: string }) {
  const navigation = useNavigation();
  const { saveWidget } = useWidgetActions(dashboard.id);
  const savedWidget = dashboard.widgets.find(({ id }) => id === widgetId);
  const savedConfig = getChartConfig(savedWidget ?? NEW_WIDGET_CONFIG);
  // Fixed for the screen's lifetime, so that a retried save cannot add the widget twice.
  const [id] = useState(() => widgetId ?? createId());
  const [config, setConfig] = useState(savedConfig);
  const [isSaving, startSaving] = useTransition();
  const { disableGuard } = useUnsavedChangesGuard(
    JSON.stringify(config) !== JSON.stringify(savedConfig),
  );
  const hasMetrics = config.metricKeys.length > 0;

  async function saveAndClose() {
    const index = savedWidget ? dashboard.widgets.indexOf(savedWidget) : dashboard.widgets.length;
    if (await saveWidget({ ...config, id }, index)) {
      disableGuard();
      navigation.goBack();
    }
  }

  return (
    <StackScreen
      title={t(widgetId ? 'progress.widgets.edit' : 'progress.widgets.new')}
      footer={
        <Button
          label={t(widgetId ? 'common.saveChanges' : 'progress.widgets.addToDashboard')}
          isDisabled={!hasMetrics}
          isLoading={isSaving}
          onPress={() => startSaving(saveAndClose)}
        />
      }
    >
      <Column gap="page">
        {hasMetrics ? (
          <WidgetPreview config={config} />
        ) : (
          <EmptyState
            icon="analytics-outline"
            title={t('progress.widgets.previewTitle')}
            message={t('progress.widgets.previewMessage')}
          />
        )}
        <WidgetFields
          config={config}
          savedMetrics={savedWidget?.chart.series.map((series) => series.metric) ?? []}
          onChange={(changes) => setConfig({ ...config, ...changes })}
        />
      </Column>
    </StackScreen>
  );
}

export function WidgetEditorScreen({ route: { params } }: ScreenProps<'WidgetEditor'>) {
  // The screen opens only from a dashboard that is on display, so the query is already cached.
  const { data: dashboard } = useGetDashboardQuery({ id: params.dashboardId });
  return dashboard ? (
    <WidgetEditor dashboard={dashboard} widgetId={params.widgetId} />
  ) : (
    <StackScreen />
  );
}
