import type { ReactNode } from 'react';
import { useState } from 'react';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import type { IconName } from '../Icon';
import { Icon } from '../Icon';
import { Row } from '../layout/Flex';
import { Text } from '../Text';
import type { FieldProps } from './Field';
import { Field } from './Field';
import type { TextInputProps } from './TextInput';
import { TextInput } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  label: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  size?: 'large' | 'small';
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  fill,
  size = 'large',
  icon,
  unit,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error} fill={fill}>
      <Row
        gap={icon ? 'gap' : 'xxs'}
        style={[styles.frame, isFocused && styles.focused, Boolean(error) && styles.invalid]}
      >
        {icon && <Icon name={icon} size={19} color={isFocused ? 'textPrimary' : 'textSecondary'} />}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, styles[size], inputProps.multiline && styles.multiline]}
        />
        {unit ? (
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {unit}
          </Text>
        ) : null}
        {trailing}
      </Row>
    </Field>
  );
}

/** A TextField with the decimal keypad. Its value stays text; the form's schema parses it. */
export function NumberField(props: TextFieldProps) {
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      maxLength={9}
      selectTextOnFocus
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: spacing.card,
    borderRadius: radius.field,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: { flex: 1 },
  large: { minHeight: sizes.button - sizes.border * 2 },
  small: { minHeight: sizes.touchTarget },
  multiline: { minHeight: 96, paddingVertical: spacing.card, textAlignVertical: 'top' },
}));
