import { useNavigation } from '@react-navigation/native';

import { WidgetGrid } from './WidgetGrid';
import type { DashboardDetail } from '../../../api';
import { useGetDashboardQuery } from '../../../api';
import { Banner, Button, EmptyState, Row, SkeletonGroup } from '../../../components';
import { t } from '../../../i18n';
import { hasChartData } from '../charts/chartModel';
import { CardSkeleton } from '../shared/CardSkeleton';
import { QueryContent, StaleDataBanner } from '../shared/QueryContent';

export function DashboardSkeleton() {
  return (
    <SkeletonGroup>
      <CardSkeleton isSummary bodyHeight={106} />
      <Row>
        <CardSkeleton fill bodyHeight={70} />
        <CardSkeleton fill bodyHeight={70} />
      </Row>
      <CardSkeleton bodyHeight={120} />
    </SkeletonGroup>
  );
}

function DashboardWidgets({ dashboard }: { dashboard: DashboardDetail }) {
  const navigation = useNavigation();
  const { id: dashboardId, widgets } = dashboard;
  const addWidget = {
    label: t('progress.widgets.add'),
    onPress: () => navigation.navigate('WidgetEditor', { dashboardId }),
  };
  const editButton = (
    <Button
      size="small"
      variant="secondary"
      icon="options-outline"
      label={t('common.edit')}
      accessibilityLabel={t('progress.dashboards.edit')}
      onPress={() => navigation.navigate('DashboardEditor', { dashboardId })}
    />
  );

  if (widgets.length === 0) {
    return (
      <>
        <EmptyState
          icon="stats-chart-outline"
          title={t('progress.dashboards.noWidgetsTitle')}
          message={t('progress.dashboards.noWidgetsMessage')}
          action={addWidget}
        />
        {editButton}
      </>
    );
  }
  return (
    <>
      {!widgets.some((widget) => hasChartData(widget.chart)) && (
        <Banner
          tone="neutral"
          icon="sparkles-outline"
          title={t('progress.dashboards.noDataTitle')}
          message={t('progress.dashboards.noDataMessage')}
          action={{
            label: t('progress.dashboards.logNow'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Coach' }),
          }}
        />
      )}
      <WidgetGrid dashboard={dashboard} />
      <Row align="stretch">
        <Button fill size="small" variant="secondary" icon="add" {...addWidget} />
        {editButton}
      </Row>
    </>
  );
}

export function DashboardContent({ dashboardId }: { dashboardId: string }) {
  const query = useGetDashboardQuery({ id: dashboardId });
  return (
    <>
      <StaleDataBanner query={query} />
      <QueryContent
        query={query}
        skeleton={<DashboardSkeleton />}
        errorTitle={t('progress.loadError.charts')}
      >
        {(dashboard) => <DashboardWidgets dashboard={dashboard} />}
      </QueryContent>
    </>
  );
}
