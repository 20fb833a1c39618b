import { useState } from 'react';

import { CreateDashboardSheet } from './CreateDashboardSheet';
import type { ChartConfigRequest, Dashboard } from '../../../api';
import { useAddWidgetMutation, useListDashboardsQuery } from '../../../api';
import {
  ListGroup,
  ListRow,
  ListSkeleton,
  Sheet,
  useErrorToast,
  useToast,
} from '../../../components';
import { t } from '../../../i18n';
import { QueryContent } from '../shared/QueryContent';

interface SaveChartSheetProps {
  config: ChartConfigRequest;
  onClose: () => void;
}

/** Adds a chart to an existing or new dashboard. Mount it to open it. */
export function SaveChartSheet({ config, onClose }: SaveChartSheetProps) {
  const query = useListDashboardsQuery();
  const [addWidget] = useAddWidgetMutation();
  const [isCreating, setIsCreating] = useState(false);
  const showToast = useToast();
  const showError = useErrorToast();

  const showSavedToast = ({ title }: Dashboard) =>
    showToast({ message: t('progress.chart.saved', { title }), tone: 'success' });

  function saveToDashboard({ id }: Dashboard) {
    onClose();
    addWidget({ id, chartConfigRequest: config }).unwrap().then(showSavedToast, showError);
  }

  if (isCreating) {
    return <CreateDashboardSheet widgets={[config]} onCreated={showSavedToast} onClose={onClose} />;
  }
  return (
    <Sheet isVisible title={t('progress.chart.saveToDashboard')} onClose={onClose}>
      <QueryContent
        query={query}
        skeleton={<ListSkeleton rowCount={2} />}
        errorTitle={t('progress.loadError.charts')}
      >
        {({ results }) => (
          <ListGroup>
            {results.map((dashboard) => (
              <ListRow
                key={dashboard.id}
                icon="stats-chart-outline"
                title={dashboard.title}
                subtitle={t('progress.dashboards.widgetCount', { count: dashboard.widgets.length })}
                onPress={() => saveToDashboard(dashboard)}
              />
            ))}
            <ListRow
              icon="add"
              title={t('progress.dashboards.create')}
              onPress={() => setIsCreating(true)}
            />
          </ListGroup>
        )}
      </QueryContent>
    </Sheet>
  );
}
