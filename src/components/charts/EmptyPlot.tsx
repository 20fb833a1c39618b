import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { spacing, useTheme } from '../../theme';
import { Column } from '../layout/Flex';
import { Text } from '../Text';

const SILHOUETTE_PATHS = {
  line: 'M0 30C10 30 14 20 25 20S39 25 50 22 64 9 76 11 90 3 100 2V40H0Z',
  bar: [18, 26, 22, 32, 24, 36, 30]
    .map((height, index) => `M${index * 15} 40v-${height}h10V40Z`)
    .join(''),
};

interface EmptyPlotProps {
  type: keyof typeof SILHOUETTE_PATHS;
  height?: number;
  message: string;
}

/** The faint outline of a chart that has no points yet. */
export function EmptyPlot({ type, height, message }: EmptyPlotProps) {
  const { colors } = useTheme();
  return (
    <Column gap="sm" style={[styles.container, { minHeight: height }]}>
      <Column fill aria-hidden>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 100 40"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path d={SILHOUETTE_PATHS[type]} fill={colors.surfaceInset} />
        </Svg>
      </Column>
      <Text variant="footnote" color="textSecondary" align="center">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.xs },
});
