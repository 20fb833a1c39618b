import { useState } from 'react';
import { G, Rect } from 'react-native-svg';

import { ChartCanvas } from './ChartCanvas';
import { AxisLabels, GoalLine, GridLines } from './ChartGuides';
import { describeChart } from './chartText';
import { buildBarLayout } from './geometry/barLayout';
import { getSeriesColor } from './SeriesSwatch';
import type { ChartProps, TouchTarget } from './types';
import { useTheme } from '../../theme';

const MAX_CORNER_RADIUS = 5;
const MISSED_GOAL_OPACITY = 0.32;

export function BarChart({ data, variant = 'full', height = 112, isTapEnabled }: ChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const layout = buildBarLayout(data, { width, height, variant });
  const { plot, barSeries, barWidth } = layout;
  const getBarProps = (centerX: number) => ({
    x: centerX - barWidth / 2,
    width: barWidth,
    rx: Math.min(MAX_CORNER_RADIUS, barWidth / 3),
  });

  const renderSelection = ({ x }: TouchTarget) => (
    <Rect
      {...getBarProps(x)}
      y={plot.top}
      height={plot.bottom - plot.top}
      fill={colors.textPrimary}
      opacity={0.18}
    />
  );

  return (
    <ChartCanvas
      data={data}
      accessibilityLabel={describeChart(data)}
      width={width}
      height={height}
      onWidthChange={setWidth}
      targets={barSeries.flatMap(({ bars }) => bars)}
      isTapEnabled={isTapEnabled}
      renderSelection={renderSelection}
    >
      <GridLines frame={layout} />
      {barSeries.map(({ bars, goalY }, index) => {
        const color = getSeriesColor(colors, index);
        return (
          <G key={index} fill={color}>
            <GoalLine plot={plot} y={goalY} color={barSeries.length > 1 ? color : undefined} />
            {bars.map((bar) => (
              <Rect
                key={bar.date}
                {...getBarProps(bar.x)}
                y={bar.y}
                height={bar.height}
                fillOpacity={bar.isGoalMissed ? MISSED_GOAL_OPACITY : 1}
              />
            ))}
          </G>
        );
      })}
      <AxisLabels labels={[...layout.valueLabels, ...layout.dateLabels]} />
    </ChartCanvas>
  );
}
