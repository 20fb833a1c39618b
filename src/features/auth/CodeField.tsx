import { StyleSheet, View } from 'react-native';

import { Field, Row, Text, TextInput } from '../../components';
import { t } from '../../i18n';
import { createThemedStyles, radius, sizes } from '../../theme';

export const CODE_LENGTH = 6;

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  error?: string;
}

/** Reads the code from typed or pasted text, such as "123 456" or the e-mail's whole subject. */
function extractCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** One input covers the digit boxes, so autofill, paste and backspace are the system's own. */
export function CodeField({ code, onChange, error }: CodeFieldProps) {
  const styles = useStyles();
  return (
    <Field hint={t('auth.verify.hint')} error={error}>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === code.length && styles.activeBox,
                Boolean(error) && styles.invalidBox,
              ]}
            >
              <Text variant="title">{code[index]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('auth.verify.code')}
          value={code}
          onChangeText={(text) => onChange(extractCode(text))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: sizes.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view with an opacity of 0.01 or less.
  input: { opacity: 0.011 },
}));
