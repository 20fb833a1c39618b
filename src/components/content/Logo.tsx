import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { LOGO_COLORS, useTheme } from '../../theme';

export function Logo({ size = 48 }: { size?: number }) {
  const { colors, isDark } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Rect
        width={48}
        height={48}
        rx={13}
        fill={isDark ? colors.surfaceInset : LOGO_COLORS.background}
      />
      <Path
        d="M10 33l9-9 7 6 11-13"
        fill="none"
        stroke={LOGO_COLORS.line}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={37} cy={16.5} r={4.6} fill={LOGO_COLORS.dot} />
    </Svg>
  );
}
