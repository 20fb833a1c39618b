import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme';
import { Column } from '../layout/Flex';
import { useFittingFontScale } from '../layout/windowSize';
import { getMaxFontScale, Text } from '../Text';

const SIZE_VARIANTS = { medium: 'metricValue', large: 'title', display: 'metricDisplay' } as const;
const SPACE_WIDTH = 3;

interface MetricValueProps {
  /** The number, already formatted for the locale. */
  value: string;
  unit?: string;
  size?: keyof typeof SIZE_VARIANTS;
  color?: ColorName;
  /** A caption below the number. */
  label?: string;
  align?: 'left' | 'center' | 'right';
}

export function MetricValue({
  value,
  unit,
  size = 'medium',
  color,
  label,
  align,
}: MetricValueProps) {
  const variant = SIZE_VARIANTS[size];
  const maxFontScale = Math.min(useFittingFontScale(), getMaxFontScale(variant));
  // A phrase such as "kg a session" can move below the number; a short unit shrinks with it.
  const isUnitPhrase = unit?.includes(' ');
  const figure = (
    <Text
      variant={variant}
      color={color}
      align={align}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontScale}
    >
      {value}
      {unit && !isUnitPhrase ? (
        <Text variant="unit" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );

  return (
    <Column gap="xxs" style={styles.container}>
      {isUnitPhrase ? (
        <View accessible aria-label={`${value} ${unit}`} style={styles.phrase}>
          {figure}
          <Text variant="unit" color="textSecondary">
            {unit}
          </Text>
        </View>
      ) : (
        figure
      )}
      {label ? (
        <Text variant="caption" color="textSecondary" align={align}>
          {label}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  phrase: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE_WIDTH,
  },
});
