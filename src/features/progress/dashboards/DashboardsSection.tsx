import { useState } from 'react';

import { CreateDashboardSheet } from './CreateDashboardSheet';
import { DashboardContent, DashboardSkeleton } from './DashboardContent';
import { api, useListDashboardsQuery } from '../../../api';
import { Chip, ChipRow, EmptyState } from '../../../components';
import { t } from '../../../i18n';
import { useAppDispatch } from '../../../store/hooks';
import { QueryContent } from '../shared/QueryContent';
import { SectionContent } from '../shared/SectionContent';

interface DashboardsSectionProps {
  selectedId: string | undefined;
  onSelect: (dashboardId: string) => void;
}

export function DashboardsSection({ selectedId, onSelect }: DashboardsSectionProps) {
  const dispatch = useAppDispatch();
  const query = useListDashboardsQuery();
  const [isCreating, setIsCreating] = useState(false);
  const dashboards = query.currentData?.results ?? [];
  const visibleId = (dashboards.find(({ id }) => id === selectedId) ?? dashboards[0])?.id;
  const createAction = {
    label: t('progress.dashboards.create'),
    onPress: () => setIsCreating(true),
  };

  function refreshDashboards() {
    dispatch(api.util.invalidateTags(['dashboards']));
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <SectionContent onRefresh={refreshDashboards}>
      <QueryContent
        query={query}
        skeleton={<DashboardSkeleton />}
        errorTitle={t('progress.loadError.charts')}
      >
        {() =>
          visibleId ? (
            <>
              <ChipRow>
                {dashboards.map(({ id, title }) => (
                  <Chip
                    key={id}
                    label={title}
                    isSelected={id === visibleId}
                    onPress={() => onSelect(id)}
                  />
                ))}
                <Chip
                  icon="add"
                  label={t('progress.dashboards.new')}
                  accessibilityLabel={createAction.label}
                  onPress={createAction.onPress}
                />
              </ChipRow>
              <DashboardContent key={visibleId} dashboardId={visibleId} />
            </>
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title={t('progress.dashboards.emptyTitle')}
              message={t('progress.dashboards.emptyMessage')}
              action={createAction}
            />
          )
        }
      </QueryContent>
      {isCreating && (
        <CreateDashboardSheet
          onCreated={({ id }) => onSelect(id)}
          onClose={() => setIsCreating(false)}
        />
      )}
    </SectionContent>
  );
}
