import { useNavigation } from '@react-navigation/native';
import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupWidgetRows } from './widgetLayout';
import { WidgetMenu } from './WidgetMenu';
import type { DashboardDetail, WidgetDetail } from '../../../api';
import { Column, IconButton, RiseIn, Row } from '../../../components';
import { t } from '../../../i18n';
import { SummaryThemeProvider } from '../../../theme';
import { getChartConfig } from '../charts/chartModel';
import type { ChartPanelVariant } from '../charts/ChartPanel';
import { ChartPanel } from '../charts/ChartPanel';

interface WidgetTileProps {
  dashboard: DashboardDetail;
  widget: WidgetDetail;
  variant: ChartPanelVariant;
}

function WidgetTile({ dashboard, widget, variant }: WidgetTileProps) {
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isSummary = variant === 'summary';
  // The button is the card's sibling, because a screen reader cannot reach one nested in another.
  const ButtonTheme = isSummary ? SummaryThemeProvider : Fragment;

  return (
    <Column fill>
      <ChartPanel
        chart={widget.chart}
        variant={variant}
        onPress={() => navigation.navigate('Chart', getChartConfig(widget))}
        onLongPress={() => setIsMenuOpen(true)}
      />
      <View style={[styles.menuButton, isSummary && styles.summaryMenuButton]}>
        <ButtonTheme>
          <IconButton
            icon="ellipsis-horizontal"
            variant="plain"
            color="textSecondary"
            accessibilityLabel={t('progress.widgets.options', { title: widget.chart.title })}
            onPress={() => setIsMenuOpen(true)}
          />
        </ButtonTheme>
      </View>
      <WidgetMenu
        dashboard={dashboard}
        widget={widget}
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Column>
  );
}

function getRowVariant(row: WidgetDetail[], rowIndex: number): ChartPanelVariant {
  if (rowIndex === 0) return 'summary';
  return row.length > 1 ? 'compact' : 'wide';
}

export function WidgetGrid({ dashboard }: { dashboard: DashboardDetail }) {
  return groupWidgetRows(dashboard.widgets).map((row, rowIndex) => (
    <RiseIn key={row[0]?.id} index={rowIndex}>
      <Row align="stretch">
        {row.map((widget) => (
          <WidgetTile
            key={widget.id}
            dashboard={dashboard}
            widget={widget}
            variant={getRowVariant(row, rowIndex)}
          />
        ))}
      </Row>
    </RiseIn>
  ));
}

const styles = StyleSheet.create({
  menuButton: { position: 'absolute', top: 2, right: 4 },
  summaryMenuButton: { top: 5, right: 8 },
});
