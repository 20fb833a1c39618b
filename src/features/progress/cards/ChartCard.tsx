import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { ChartCard as CardData } from '../../../api';
import { t } from '../../../i18n';
import { ChartTile } from '../charts/ChartTile';
import { SaveChartSheet } from '../dashboards/SaveChartSheet';
import { PlateauBadge } from '../records/ExerciseCard';

export function ChartCard({ card: { chart, config, isPlateau } }: { card: CardData }) {
  const navigation = useNavigation();
  const [isSaveSheetOpen, setIsSaveSheetOpen] = useState(false);
  return (
    <>
      <ChartTile
        chart={chart}
        variant="summary"
        badge={isPlateau ? <PlateauBadge /> : undefined}
        onPress={() => navigation.navigate('Chart', config)}
        action={{
          icon: 'bookmark-outline',
          label: t('progress.chart.saveNamedChart', { title: chart.title }),
          onPress: () => setIsSaveSheetOpen(true),
        }}
      />
      {isSaveSheetOpen && (
        <SaveChartSheet config={config} onClose={() => setIsSaveSheetOpen(false)} />
      )}
    </>
  );
}
