'use no memo';

import { FlexWidget, OverlapWidget, SvgWidget } from 'react-native-android-widget';

import type { NutritionContent } from '../types';
import { buildProgressBarSvg, buildRingSvg } from './graphics';
import { Label, type LayoutProps, QuantityRow } from './primitives';

const MAX_RING_DIAMETER = 112;
const RING_GAP = 20;
const SMALL_MACROS_HEIGHT = 28;
const SMALL_MACRO_GAP = 6;
const BAR_HEIGHT = 6;

function CalorieRing({
  content,
  colors,
  diameter,
}: LayoutProps<NutritionContent> & { diameter: number }) {
  const { value, unit, progress } = content.calories;
  const size = { width: diameter, height: diameter };
  return (
    <OverlapWidget style={size}>
      <SvgWidget svg={buildRingSvg(progress, diameter, colors)} style={size} />
      <FlexWidget style={{ ...size, alignItems: 'center', justifyContent: 'center' }}>
        <Label
          text={value}
          color={colors.textPrimary}
          fontSize={diameter * 0.21}
          fontWeight="800"
        />
        <Label text={unit} color={colors.textSecondary} fontSize={diameter * 0.1} />
      </FlexWidget>
    </OverlapWidget>
  );
}

function Macros({
  content,
  colors,
  isSmall,
  width,
}: LayoutProps<NutritionContent> & { width: number }) {
  const { macros } = content;
  const columnWidth = (width + SMALL_MACRO_GAP) / macros.length - SMALL_MACRO_GAP;
  const barSize = { width: isSmall ? columnWidth : width, height: BAR_HEIGHT };
  return (
    <FlexWidget
      style={isSmall ? { flexDirection: 'row', flexGap: SMALL_MACRO_GAP } : { flexGap: 8 }}
    >
      {macros.map((macro) => (
        <FlexWidget key={macro.label} style={{ alignItems: 'center' }}>
          {isSmall ? (
            <Label text={macro.label} color={colors.textSecondary} fontSize={10} />
          ) : (
            <QuantityRow quantity={macro} colors={colors} width={width} />
          )}
          <SvgWidget
            svg={buildProgressBarSvg(macro.progress, barSize, colors)}
            style={{ ...barSize, marginTop: 3 }}
          />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function NutritionLayout(props: LayoutProps<NutritionContent>) {
  const { size, isSmall } = props;
  const ringHeight = isSmall ? size.height - SMALL_MACROS_HEIGHT : size.height;
  const diameter = Math.min(MAX_RING_DIAMETER, ringHeight, size.width);
  return (
    <FlexWidget
      style={{
        ...size,
        flexDirection: isSmall ? 'column' : 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
      }}
    >
      <CalorieRing {...props} diameter={diameter} />
      <Macros {...props} width={isSmall ? size.width : size.width - diameter - RING_GAP} />
    </FlexWidget>
  );
}
