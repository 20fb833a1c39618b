import { StyleSheet } from 'react-native';

import type { ColorName } from '../../theme';
import { Column } from '../layout/Flex';
import { preventLineBreaks } from '../preventLineBreaks';
import { Text } from '../Text';

const SIZE_VARIANTS = { medium: 'metricValue', large: 'title', display: 'metricDisplay' } as const;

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
  // A phrase such as "kg a session" wraps; a number with a short unit shrinks instead.
  const lineCount = unit?.includes(' ') ? 2 : 1;
  return (
    <Column gap="xxs" style={styles.container}>
      <Text
        variant={SIZE_VARIANTS[size]}
        color={color}
        align={align}
        numberOfLines={lineCount}
        adjustsFontSizeToFit
      >
        {value}
        {unit ? (
          <Text variant="unit" color="textSecondary">{` ${preventLineBreaks(unit)}`}</Text>
        ) : null}
      </Text>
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
});
