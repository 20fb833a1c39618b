'use no memo';

import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import type { Palette } from '../../theme';
import type { Quantity } from '../types';
import type { Size } from './graphics';

export interface LayoutProps<Content> {
  content: Content;
  colors: Palette;
  /** The size inside the widget's padding. */
  size: Size;
  isSmall: boolean;
}

interface LabelProps {
  text: string;
  color: string;
  fontSize: number;
  fontWeight?: '500' | '700' | '800';
  letterSpacing?: number;
  maxLines?: number;
}

/** Ignores the system's font scale, because a widget can neither grow nor scroll. */
export function Label({ text, color, maxLines = 1, ...style }: LabelProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontWeight: '500', ...style, color: color as HexColor }}
    />
  );
}

/** Below this width, a line uses smaller type, because Android cannot shrink text to fit. */
const MIN_REGULAR_LINE_WIDTH = 132;

interface OverlineProps {
  text: string;
  colors: Palette;
  width: number;
}

export function Overline({ text, colors, width }: OverlineProps) {
  const isNarrow = width < MIN_REGULAR_LINE_WIDTH;
  return (
    <Label
      text={text.toUpperCase()}
      color={colors.textSecondary}
      fontSize={isNarrow ? 10 : 11}
      fontWeight="700"
      letterSpacing={isNarrow ? 0.2 : 1}
    />
  );
}

interface ValueProps {
  quantity: Quantity;
  colors: Palette;
  fontSize: number;
}

const MAX_UNIT_FONT_SIZE = 12;
/** The share of a font's size that lies below its baseline. */
const DESCENT_RATIO = 0.25;

export function Value({ quantity, colors, fontSize }: ValueProps) {
  const unitFontSize = Math.min(MAX_UNIT_FONT_SIZE, fontSize - 1);
  const marginBottom = (fontSize - unitFontSize) * DESCENT_RATIO;
  return (
    <FlexWidget style={{ flexDirection: 'row', alignItems: 'flex-end' }}>
      <Label
        text={quantity.value}
        color={colors.textPrimary}
        fontSize={fontSize}
        fontWeight="800"
      />
      <FlexWidget style={{ marginLeft: 3, marginBottom }}>
        <Label text={quantity.unit} color={colors.textSecondary} fontSize={unitFontSize} />
      </FlexWidget>
    </FlexWidget>
  );
}

interface SplitRowProps {
  leading: React.JSX.Element;
  trailing: React.JSX.Element | false;
  width: number;
}

/** `leading` takes the width that `trailing` leaves. */
export function SplitRow({ leading, trailing, width }: SplitRowProps) {
  return (
    <FlexWidget style={{ width, flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ width: 0, flex: 1 }}>{leading}</FlexWidget>
      {trailing}
    </FlexWidget>
  );
}

export function QuantityRow({
  quantity,
  colors,
  width,
}: Omit<ValueProps, 'fontSize'> & { width: number }) {
  const fontSize = width < MIN_REGULAR_LINE_WIDTH ? 11 : 13;
  return (
    <SplitRow
      width={width}
      leading={<Label text={quantity.label} color={colors.textSecondary} fontSize={fontSize} />}
      trailing={<Value quantity={quantity} colors={colors} fontSize={fontSize} />}
    />
  );
}
