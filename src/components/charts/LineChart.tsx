import { useId, useState } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { ChartCanvas } from './ChartCanvas';
import { AxisLabels, GoalLine, GridLines } from './ChartGuides';
import { describeChart } from './chartText';
import type { LineGeometry } from './geometry/lineLayout';
import { buildLineLayout, END_MARKER_RADIUS, POINT_RADIUS } from './geometry/lineLayout';
import { getSeriesColor } from './SeriesSwatch';
import type { ChartProps, Position, TouchTarget } from './types';
import { useTheme } from '../../theme';

/** Above this many points, thinner strokes keep neighboring days distinct. */
const DENSE_POINT_COUNT = 100;

function Marker({ position, color }: { position: Position; color: string }) {
  const { colors } = useTheme();
  const center = { cx: position.x, cy: position.y };
  return (
    <>
      <Circle {...center} r={END_MARKER_RADIUS} fill={color} opacity={0.28} />
      <Circle {...center} r={4} fill={colors.onBrand} stroke={color} strokeWidth={2} />
    </>
  );
}

/** Draws all `positions` as one path, because a year of readings would be 365 native views. */
function Dots({
  positions,
  radius,
  color,
}: {
  positions: Position[];
  radius: number;
  color: string;
}) {
  const path = positions.map(({ x, y }) => `M${x},${y}h0.01`).join('');
  return <Path d={path} stroke={color} strokeWidth={radius * 2} strokeLinecap="round" />;
}

function AreaFill({ path, color }: { path: string; color: string }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.34} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={path} fill={`url(#${gradientId})`} />
    </>
  );
}

function SeriesLine({ geometry, color }: { geometry: LineGeometry; color: string }) {
  const { colors } = useTheme();
  const strokeScale = geometry.points.length > DENSE_POINT_COUNT ? 0.65 : 1;
  const lastPoint = geometry.points.at(-1);
  return (
    <>
      <Dots
        positions={geometry.secondaryPoints}
        radius={1.7 * strokeScale}
        color={colors.textSecondary}
      />
      <G fill="none" stroke={color} strokeLinecap="round" strokeLinejoin="round">
        <Path d={geometry.gapPath} strokeWidth={1.5} strokeDasharray={[1, 4]} strokeOpacity={0.7} />
        <Path d={geometry.linePath} strokeWidth={7 * strokeScale} strokeOpacity={0.16} />
        <Path d={geometry.linePath} strokeWidth={2.5 * strokeScale} />
      </G>
      <Dots positions={geometry.isolatedPoints} radius={POINT_RADIUS * strokeScale} color={color} />
      {lastPoint && <Marker position={lastPoint} color={color} />}
    </>
  );
}

export function LineChart({ data, variant = 'full', height = 112, isTapEnabled }: ChartProps) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const layout = buildLineLayout(data, { width, height, variant });
  const { plot, lines } = layout;
  const isSingleSeries = lines.length === 1;

  const renderSelection = ({ x, date }: TouchTarget) => (
    <>
      <Line x1={x} x2={x} y1={plot.top} y2={plot.bottom} stroke={colors.textSecondary} />
      {lines.map(({ points }, index) => {
        const point = points.find((candidate) => candidate.date === date);
        return (
          point && <Marker key={index} position={point} color={getSeriesColor(colors, index)} />
        );
      })}
    </>
  );

  return (
    <ChartCanvas
      data={data}
      accessibilityLabel={describeChart(data)}
      width={width}
      height={height}
      onWidthChange={setWidth}
      targets={lines.flatMap((geometry) => geometry.points)}
      isTapEnabled={isTapEnabled}
      renderSelection={renderSelection}
    >
      <GridLines frame={layout} />
      {lines.map((geometry, index) => {
        const color = getSeriesColor(colors, index);
        return (
          <G key={index}>
            {isSingleSeries && <AreaFill path={geometry.areaPath} color={color} />}
            <GoalLine plot={plot} y={geometry.goalY} color={isSingleSeries ? undefined : color} />
            <SeriesLine geometry={geometry} color={color} />
          </G>
        );
      })}
      <AxisLabels labels={[...layout.valueLabels, ...layout.dateLabels]} />
    </ChartCanvas>
  );
}
