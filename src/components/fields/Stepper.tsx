import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { t } from '../../i18n';
import { formatDecimalInput, parseDecimal, roundTo } from '../../lib';
import { sizes, typography } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Flex';
import { getMaxFontScale, Text } from '../Text';
import { TextInput } from './TextInput';

const SIZE_VARIANTS = { medium: 'metricValue', large: 'metricDisplay' } as const;
const DIGIT_WIDTH_EM = 0.66;

interface StepperProps {
  /** The accessible name of the value; it is not drawn. */
  label: string;
  value: number;
  onChange: (value: number) => void;
  step?: number;
  min?: number;
  max?: number;
  unit?: string;
  size?: keyof typeof SIZE_VARIANTS;
  isInteger?: boolean;
}

/** A number between minus and plus buttons. The number can also be typed. */
export function Stepper({
  label,
  value,
  onChange,
  step = 1,
  min = 0,
  max = Infinity,
  unit,
  size = 'medium',
  isInteger,
}: StepperProps) {
  // Holds incomplete text such as "62," while the user types.
  const [draftText, setDraftText] = useState<string | null>(null);
  const { fontScale } = useWindowDimensions();
  const text = draftText ?? formatDecimalInput(value);
  const variant = SIZE_VARIANTS[size];
  const fontSize = typography[variant].fontSize * Math.min(fontScale, getMaxFontScale(variant));
  const width = Math.max(text.length * fontSize * DIGIT_WIDTH_EM, sizes.touchTarget);

  const commitValue = (nextValue: number) =>
    onChange(Math.min(max, Math.max(min, roundTo(nextValue, isInteger ? 0 : 2))));

  const handleStep = (delta: number) => {
    setDraftText(null);
    commitValue(value + delta);
  };

  const handleChangeText = (nextText: string) => {
    const parsedValue = parseDecimal(nextText);
    // Text above `max` is replaced at once, so the field never shows more than was committed.
    setDraftText(parsedValue !== null && parsedValue > max ? null : nextText);
    if (parsedValue !== null) commitValue(parsedValue);
  };

  return (
    <Row gap="xxs">
      <IconButton
        icon="remove"
        accessibilityLabel={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => handleStep(-step)}
      />
      <Row fill gap="xxs" align="baseline" justify="center">
        <TextInput
          aria-label={label}
          variant={variant}
          value={text}
          onChangeText={handleChangeText}
          onBlur={() => setDraftText(null)}
          inputMode={isInteger ? 'numeric' : 'decimal'}
          returnKeyType="done"
          maxLength={7}
          selectTextOnFocus
          style={[styles.input, { width }]}
        />
        {unit ? (
          <Text variant="unit" color="textSecondary">
            {unit}
          </Text>
        ) : null}
      </Row>
      <IconButton
        icon="add"
        accessibilityLabel={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => handleStep(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  input: { flexShrink: 1, minHeight: sizes.touchTarget, textAlign: 'center' },
});
