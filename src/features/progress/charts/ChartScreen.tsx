import { useState } from 'react';

import { ChartEntries } from './ChartEntries';
import { getChartConfig } from './chartModel';
import { ChartPanel } from './ChartPanel';
import { ChartStatistics } from './ChartStatistics';
import { RangeControl } from './RangeControl';
import { type ChartConfigRequest, useGetChartQuery } from '../../../api';
import { IconButton, ListSkeleton, StackScreen } from '../../../components';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/types';
import { SaveChartSheet } from '../dashboards/SaveChartSheet';
import { CardSkeleton } from '../shared/CardSkeleton';
import { QueryContent, StaleDataBanner } from '../shared/QueryContent';

export function ChartScreen({ route }: ScreenProps<'Chart'>) {
  return <ChartDetail initialConfig={route.params} />;
}

export function ChartDetail({ initialConfig }: { initialConfig: ChartConfigRequest }) {
  const [range, setRange] = useState(initialConfig.range);
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  // A stat or summary has no plot of its own, so it opens as the line behind its numbers.
  const type =
    initialConfig.type === 'stat' || initialConfig.type === 'summary' ? 'line' : initialConfig.type;
  const config = getChartConfig({ ...initialConfig, type, range });
  const query = useGetChartQuery(config);

  return (
    <StackScreen
      title={query.data?.title ?? t('progress.chart.title')}
      onRefresh={query.refetch}
      headerRight={
        <IconButton
          icon="bookmark-outline"
          accessibilityLabel={t('progress.chart.saveToDashboard')}
          onPress={() => setIsSaveSheetOpen(true)}
        />
      }
    >
      <RangeControl value={range} onChange={setRange} />
      <StaleDataBanner query={query} />
      <QueryContent
        query={query}
        errorTitle={t('progress.loadError.chart')}
        skeleton={
          <>
            <CardSkeleton isSummary bodyHeight={214} />
            <ListSkeleton />
          </>
        }
      >
        {(chart) => (
          <>
            <ChartPanel chart={chart} variant="fullScreen" />
            <ChartStatistics chart={chart} />
            <ChartEntries chart={chart} />
          </>
        )}
      </QueryContent>
      {isSaveSheetOpen && (
        <SaveChartSheet config={config} onClose={() => setIsSaveSheetOpen(false)} />
      )}
    </StackScreen>
  );
}
