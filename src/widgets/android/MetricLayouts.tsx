'use no memo';

import { FlexWidget, type HexColor, SvgWidget } from 'react-native-android-widget';

import type { Palette } from '../../theme';
import type { MetricContent, MetricListContent, WidgetPlot } from '../types';
import { buildPlotSvg, type Size } from './graphics';
import { Label, type LayoutProps, Overline, QuantityRow, SplitRow, Value } from './primitives';

const HEADER_HEIGHT = 56;
const BAR_LABEL_HEIGHT = 16;
const LIST_WIDTH_RATIO = 0.56;
const PLOT_GAP = 16;
const SWATCH_SIZE = 7;
const SWATCH_GAP = 6;
const UNIT_CHARACTER_WIDTH = 5.5;
const CHANGE_CHARACTER_WIDTH = 7.5;
const DIGIT_WIDTH_RATIO = 0.58;

function Plot({ plot, size, colors }: { plot: WidgetPlot; size: Size; colors: Palette }) {
  const labels = plot.type === 'bar' ? plot.labels : [];
  const svgSize = { ...size, height: size.height - (labels.length > 0 ? BAR_LABEL_HEIGHT : 0) };
  return (
    <FlexWidget style={{ ...size, justifyContent: 'space-between' }}>
      <SvgWidget svg={buildPlotSvg(plot, svgSize, colors)} style={svgSize} />
      <FlexWidget style={{ width: size.width, flexDirection: 'row' }}>
        {labels.map((label, index) => (
          <FlexWidget key={index} style={{ width: 0, flex: 1, alignItems: 'center' }}>
            <Label text={label} color={colors.textSecondary} fontSize={10} />
          </FlexWidget>
        ))}
      </FlexWidget>
    </FlexWidget>
  );
}

/** Estimates the widths: Android cannot shrink text to fit a view that wraps its content. */
function fitFontSize({ value, unit, plot }: MetricContent, width: number): number {
  const valueWidth = Math.max(width / 2, width - (unit.length + 1) * UNIT_CHARACTER_WIDTH);
  return Math.min(plot ? 28 : 44, Math.floor(valueWidth / value.length / DIGIT_WIDTH_RATIO));
}

export function MetricLayout({ content, colors, size, isSmall }: LayoutProps<MetricContent>) {
  const { plot } = content;
  const range = <Label text={content.range} color={colors.textSecondary} fontSize={12} />;
  const change = (
    <Label text={content.change} color={colors.textPrimary} fontSize={13} fontWeight="700" />
  );
  const valueWidth = size.width - (isSmall ? 0 : content.change.length * CHANGE_CHARACTER_WIDTH);
  const spacer = <FlexWidget style={{ flex: 1 }} />;
  return (
    <FlexWidget style={size}>
      <SplitRow
        width={size.width}
        leading={<Overline text={content.label} colors={colors} width={size.width} />}
        trailing={!isSmall && range}
      />
      {!plot && spacer}
      <SplitRow
        width={size.width}
        leading={
          <Value quantity={content} colors={colors} fontSize={fitFontSize(content, valueWidth)} />
        }
        trailing={!isSmall && change}
      />
      {!plot && isSmall && content.change !== '' && change}
      {!plot && isSmall && range}
      {plot && spacer}
      {plot && (
        <Plot plot={plot} colors={colors} size={{ ...size, height: size.height - HEADER_HEIGHT }} />
      )}
    </FlexWidget>
  );
}

function Swatch({ color }: { color: string }) {
  const shape = { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE };
  return (
    <FlexWidget style={{ ...shape, marginRight: SWATCH_GAP, backgroundColor: color as HexColor }} />
  );
}

export function MetricListLayout({
  content,
  colors,
  size,
  isSmall,
}: LayoutProps<MetricListContent>) {
  const plot = !isSmall && content.plot;
  const listWidth = plot ? size.width * LIST_WIDTH_RATIO : size.width;
  const rowWidth = plot ? listWidth - SWATCH_SIZE - SWATCH_GAP : listWidth;
  const plotSize = { ...size, width: size.width - listWidth - PLOT_GAP };
  return (
    <FlexWidget style={{ ...size, flexDirection: 'row', justifyContent: 'space-between' }}>
      <FlexWidget style={{ ...size, width: listWidth }}>
        <Overline text={content.range} colors={colors} width={listWidth} />
        {content.rows.map((row, index) => (
          <FlexWidget key={index} style={{ flex: 1, flexDirection: 'row', alignItems: 'center' }}>
            {plot && <Swatch color={row.color} />}
            <QuantityRow quantity={row} colors={colors} width={rowWidth} />
          </FlexWidget>
        ))}
      </FlexWidget>
      {plot && <Plot plot={plot} colors={colors} size={plotSize} />}
    </FlexWidget>
  );
}
