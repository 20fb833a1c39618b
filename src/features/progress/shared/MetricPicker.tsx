import { useState } from 'react';

import { ExpandableList } from './ExpandableList';
import { getMetricIcon } from './metricIcon';
import { QueryContent } from './QueryContent';
import type { Metric } from '../../../api';
import { useListMetricsQuery } from '../../../api';
import {
  Column,
  EmptyState,
  ListRow,
  ListSkeleton,
  SearchField,
  SectionHeader,
  Sheet,
} from '../../../components';
import { t } from '../../../i18n';
import { createSearchMatcher, groupBy, normalizeSearchText } from '../../../lib';

const INITIAL_ROWS_PER_GROUP = 6;

interface MetricPickerProps {
  excludedKeys?: readonly string[];
  onSelect: (metric: Metric) => void;
  onClose: () => void;
}

function MetricGroups({
  metrics,
  onSelect,
}: {
  metrics: Metric[];
  onSelect: (metric: Metric) => void;
}) {
  if (metrics.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('progress.metrics.noMatch')}
        message={t('progress.metrics.noMatchMessage')}
      />
    );
  }
  return [...groupBy(metrics, (metric) => metric.group)].map(([group, groupMetrics]) => (
    <Column key={group} gap="gap">
      <SectionHeader title={t(`progress.metrics.groups.${group}`)} />
      <ExpandableList
        items={groupMetrics}
        initialCount={INITIAL_ROWS_PER_GROUP}
        renderItem={(metric) => (
          <ListRow
            key={metric.key}
            variant="menu"
            icon={getMetricIcon(metric.entryKind, metric.key)}
            title={metric.label}
            detail={metric.unit}
            onPress={() => onSelect(metric)}
          />
        )}
      />
    </Column>
  ));
}

/** A searchable sheet of the user's metrics. Mount it to open it. */
export function MetricPicker({ excludedKeys = [], onSelect, onClose }: MetricPickerProps) {
  const query = useListMetricsQuery();
  const [searchText, setSearchText] = useState('');
  const matchesSearch = createSearchMatcher(searchText);
  const isListed = ({ key, label }: Metric) =>
    !excludedKeys.includes(key) && matchesSearch(normalizeSearchText(label));

  function handleSelect(metric: Metric) {
    onClose();
    onSelect(metric);
  }

  return (
    <Sheet isVisible isFullHeight title={t('progress.metrics.title')} onClose={onClose}>
      <SearchField
        label={t('progress.metrics.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <QueryContent
        query={query}
        skeleton={<ListSkeleton />}
        errorTitle={t('progress.loadError.metrics')}
      >
        {({ results }) => (
          <MetricGroups metrics={results.filter(isListed)} onSelect={handleSelect} />
        )}
      </QueryContent>
    </Sheet>
  );
}
