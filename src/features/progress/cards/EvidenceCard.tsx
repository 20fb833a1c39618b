import { useNavigation } from '@react-navigation/native';

import type { EvidenceCard as CardData, EvidenceRow } from '../../../api';
import { ListGroup, ListRow } from '../../../components';
import { getMetricIcon } from '../shared/metricIcon';

/** The figures behind an answer. A row opens its entry or chart when it has one. */
export function EvidenceCard({ card }: { card: CardData }) {
  const navigation = useNavigation();

  function getPressHandler({ entryId, chartConfig }: EvidenceRow) {
    if (entryId) return () => navigation.navigate('EntryEditor', { entryId });
    return chartConfig ? () => navigation.navigate('Chart', chartConfig) : undefined;
  }

  return (
    <ListGroup>
      {card.rows.map((row, index) => {
        const onPress = getPressHandler(row);
        return (
          <ListRow
            key={index}
            icon={getMetricIcon(row.entryKind, row.chartConfig?.metricKeys[0])}
            title={row.title}
            subtitle={row.subtitle}
            value={row.value}
            unit={row.unit}
            hasChevron={onPress !== undefined}
            onPress={onPress}
          />
        );
      })}
    </ListGroup>
  );
}
