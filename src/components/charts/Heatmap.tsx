import { useState } from 'react';
import { Rect } from 'react-native-svg';

import { ChartCanvas } from './ChartCanvas';
import { AxisLabels } from './ChartGuides';
import { describeHeatmap } from './chartText';
import { buildHeatmapLayout } from './geometry/heatmapLayout';
import { getSeriesColor } from './SeriesSwatch';
import type { ChartSeries, DateRange, Position } from './types';
import { useTheme } from '../../theme';

const CELL_GAP_RATIO = 0.17;
const CORNER_RADIUS_RATIO = 0.24;

interface HeatmapProps {
  range: DateRange;
  series: ChartSeries;
  /** Selects the color when several heatmaps are stacked. */
  seriesIndex?: number;
  isTapEnabled?: boolean;
}

export function Heatmap({ range, series, seriesIndex = 0, isTapEnabled }: HeatmapProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { cells, labels, columnWidth, rowHeight, height } = buildHeatmapLayout(
    range,
    series,
    width,
  );
  const cellGap = rowHeight * CELL_GAP_RATIO;
  const cellSize = { width: Math.max(0, columnWidth - cellGap), height: rowHeight - cellGap };
  const getCellProps = ({ x, y }: Position) => ({
    ...cellSize,
    x: x - cellSize.width / 2,
    y: y - cellSize.height / 2,
    rx: rowHeight * CORNER_RADIUS_RATIO,
  });

  return (
    <ChartCanvas
      data={{ ...range, interval: 'day', series: [series] }}
      accessibilityLabel={describeHeatmap(range, series)}
      width={width}
      height={height}
      onWidthChange={setWidth}
      targets={cells}
      touchAxes="xy"
      isTapEnabled={isTapEnabled}
      renderSelection={(cell) => (
        <Rect {...getCellProps(cell)} fill="none" stroke={colors.textPrimary} strokeWidth={1.5} />
      )}
    >
      {cells.map((cell) => (
        <Rect
          key={cell.date}
          {...getCellProps(cell)}
          fill={cell.intensity > 0 ? getSeriesColor(colors, seriesIndex) : colors.surfaceInset}
          fillOpacity={cell.intensity > 0 ? cell.intensity : 1}
        />
      ))}
      <AxisLabels labels={labels} />
    </ChartCanvas>
  );
}
