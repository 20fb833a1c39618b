import Svg, { Rect } from 'react-native-svg';

import { Badge, Column } from '../../../components';
import { useTheme } from '../../../theme';

const EXAMPLE_DIGITS = '5 012345 678900';
/** The EAN-13 encoding of `EXAMPLE_DIGITS`, in which each run of ones is a bar. */
const EXAMPLE_MODULES =
  '10100011010110011001101101111010100011011100101010101000010001001001000111010011100101110010101';
const MODULE_WIDTH = 2;
const BAR_HEIGHT = 48;

/** Shows where a pack's digits are printed. */
export function BarcodeIllustration() {
  const { colors } = useTheme();
  return (
    <Column aria-hidden align="center" gap="sm">
      <Svg width={EXAMPLE_MODULES.length * MODULE_WIDTH} height={BAR_HEIGHT}>
        {[...EXAMPLE_MODULES.matchAll(/1+/g)].map((bar) => (
          <Rect
            key={bar.index}
            x={bar.index * MODULE_WIDTH}
            width={bar[0].length * MODULE_WIDTH}
            height={BAR_HEIGHT}
            fill={colors.textPrimary}
          />
        ))}
      </Svg>
      <Badge tone="brand" label={EXAMPLE_DIGITS} />
    </Column>
  );
}
