import { StyleSheet, View } from 'react-native';

import type { Palette } from '../../theme';
import { radius, useTheme } from '../../theme';

export function getSeriesColor(colors: Palette, seriesIndex: number): string {
  const seriesColors = [
    colors.brand,
    colors.series2,
    colors.series3,
    colors.series4,
    colors.textPrimary,
  ];
  return seriesColors[seriesIndex] ?? colors.textSecondary;
}

export function SeriesSwatch({ seriesIndex }: { seriesIndex: number }) {
  const { colors } = useTheme();
  return <View style={[styles.swatch, { backgroundColor: getSeriesColor(colors, seriesIndex) }]} />;
}

const styles = StyleSheet.create({
  swatch: { width: 8, height: 8, borderRadius: radius.full },
});
