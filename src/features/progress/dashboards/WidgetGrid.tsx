import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { groupWidgetRows } from './widgetLayout';
import { WidgetMenu } from './WidgetMenu';
import type { DashboardDetail, WidgetDetail } from '../../../api';
import { Column, RiseIn, Row, useIsNarrowWindow, useIsVeryNarrowWindow } from '../../../components';
import { t } from '../../../i18n';
import { getChartConfig } from '../charts/chartModel';
import type { ChartPanelVariant } from '../charts/ChartPanel';
import { ChartTile } from '../charts/ChartTile';
import { HomeScreenSheet } from '../homeScreen/HomeScreenSheet';
import { useHomeScreenFlow } from '../homeScreen/useHomeScreenFlow';

function getRowVariant(row: WidgetDetail[], rowIndex: number): ChartPanelVariant {
  if (rowIndex === 0) return 'summary';
  return row.length > 1 ? 'compact' : 'wide';
}

export function WidgetGrid({ dashboard }: { dashboard: DashboardDetail }) {
  const navigation = useNavigation();
  const [menuWidget, setMenuWidget] = useState<WidgetDetail | null>(null);
  const homeScreenFlow = useHomeScreenFlow(dashboard.id);
  const halfRowSupport = { fitsWeekPlot: !useIsVeryNarrowWindow(), fitsStat: !useIsNarrowWindow() };

  const rows = groupWidgetRows(dashboard.widgets, halfRowSupport).map((row, rowIndex) => {
    const Container = row.length > 1 ? Row : Column;
    return (
      <RiseIn key={row[0]?.id} index={rowIndex}>
        <Container align="stretch">
          {row.map((widget) => (
            <ChartTile
              key={widget.id}
              chart={widget.chart}
              variant={getRowVariant(row, rowIndex)}
              onPress={() => navigation.navigate('Chart', getChartConfig(widget))}
              action={{
                icon: 'ellipsis-horizontal',
                label: t('progress.widgets.options', { title: widget.chart.title }),
                onPress: () => setMenuWidget(widget),
              }}
            />
          ))}
        </Container>
      </RiseIn>
    );
  });

  return (
    <>
      {rows}
      {menuWidget && (
        <WidgetMenu
          dashboard={dashboard}
          widget={menuWidget}
          onAddToHomeScreen={() => homeScreenFlow.addWidget(menuWidget)}
          onClose={() => setMenuWidget(null)}
        />
      )}
      <HomeScreenSheet {...homeScreenFlow} />
    </>
  );
}
