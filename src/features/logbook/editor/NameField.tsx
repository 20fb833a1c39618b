import { Chip, ChipRow, Column, TextField } from '../../../components';
import { MAX_KEY_LENGTH } from '../../../entries';
import { normalizeKey } from '../summary/formatting';

const MAX_SUGGESTION_COUNT = 12;

interface NameFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (name: string) => void;
  error: string | undefined;
  suggestions: string[];
  onSuggestionPress?: () => void;
}

/** The name of a habit or metric: typed, or chosen from `suggestions`. */
export function NameField({
  onChange,
  suggestions,
  onSuggestionPress,
  ...fieldProps
}: NameFieldProps) {
  return (
    <Column gap="gap">
      <TextField
        {...fieldProps}
        size="small"
        onChangeText={onChange}
        maxLength={MAX_KEY_LENGTH}
        returnKeyType="done"
      />
      <ChipRow variant="wrap">
        {[...new Set(suggestions)].slice(0, MAX_SUGGESTION_COUNT).map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={normalizeKey(name) === normalizeKey(fieldProps.value)}
            onPress={() => {
              onChange(name);
              onSuggestionPress?.();
            }}
          />
        ))}
      </ChipRow>
    </Column>
  );
}
