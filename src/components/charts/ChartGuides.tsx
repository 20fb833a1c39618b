import { Line, Text as SvgText } from 'react-native-svg';

import { typography, useTheme } from '../../theme';
import type { ChartFrame } from './geometry/frame';
import type { AxisLabel, Plot } from './types';

const { fontFamily, fontSize } = typography.footnote;
/** The distance from a label's vertical center down to its baseline. */
const BASELINE_OFFSET = fontSize * 0.36;

export function AxisLabels({ labels }: { labels: readonly AxisLabel[] }) {
  const { colors } = useTheme();
  return labels.map(({ text, x, y, anchor }, index) => (
    <SvgText
      key={index}
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fill={colors.textSecondary}
      fontFamily={fontFamily}
      fontSize={fontSize}
    >
      {text}
    </SvgText>
  ));
}

export function GridLines({ frame: { plot, gridLineYs } }: { frame: ChartFrame }) {
  const { colors } = useTheme();
  return gridLineYs.map((y, index) => (
    <Line key={index} x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.outline} />
  ));
}

interface GoalLineProps {
  plot: Plot;
  y: number | null;
  /** Identifies the goal's series on a chart with several. */
  color?: string;
}

export function GoalLine({ plot, y, color }: GoalLineProps) {
  const { colors } = useTheme();
  if (y === null) return null;
  return (
    <Line
      x1={plot.left}
      x2={plot.right}
      y1={y}
      y2={y}
      stroke={color ?? colors.textSecondary}
      strokeDasharray={[2, 4]}
    />
  );
}
