import { useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { SetField, WorkoutForm } from './workoutForm';
import { Row, Text, TextInput, Touchable } from '../../../../components';
import type { WorkoutSet } from '../../../../entries';
import { t } from '../../../../i18n';
import { formatDuration, parseDuration } from '../../../../lib';
import { createThemedStyles, radius, sizes } from '../../../../theme';

/** The visible width of the first column. Its touch target extends into the card's padding. */
export const SET_COLUMN_WIDTH = 30;

const KEYBOARD_PROPS: Record<SetField, TextInputProps> = {
  load: { inputMode: 'decimal' },
  reps: { inputMode: 'numeric' },
  rpe: { inputMode: 'decimal' },
  distance: { inputMode: 'decimal' },
  // The numeric keypads have no colon.
  duration: { keyboardType: 'numbers-and-punctuation', placeholder: '0:00' },
};

interface SetCellProps {
  form: WorkoutForm;
  index: number;
  field: SetField;
}

function SetCell({ form, index, field }: SetCellProps) {
  const styles = useStyles();
  const controller = useController({ control: form.control, name: `sets.${index}.${field}` });
  const { ref, value, onChange } = controller.field;

  // A bare number is minutes; showing it as "30:00" makes that visible.
  function handleBlur() {
    const durationSec = field === 'duration' ? parseDuration(value) : null;
    if (durationSec) onChange(formatDuration(durationSec));
  }

  return (
    <TextInput
      ref={ref}
      aria-label={t('logbook.workout.setField', {
        number: index + 1,
        field: t(`logbook.workout.fields.${field}`),
      })}
      variant="subheading"
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      placeholder="–"
      maxLength={9}
      returnKeyType="done"
      selectTextOnFocus
      {...KEYBOARD_PROPS[field]}
      style={[styles.cell, controller.fieldState.invalid && styles.invalidCell]}
    />
  );
}

interface SetRowProps extends Omit<SetCellProps, 'field'> {
  fields: SetField[];
  setType: WorkoutSet['setType'];
  /** The set's position among those that are not warm-ups. */
  workingSetNumber: number;
  onPressSetType: () => void;
}

export function SetRow({
  fields,
  setType,
  workingSetNumber,
  onPressSetType,
  ...cellProps
}: SetRowProps) {
  const styles = useStyles();
  const isWorkingSet = setType === 'working';

  return (
    <Row gap="sm">
      <Touchable
        accessibilityLabel={t('logbook.workout.setTypeLabel', {
          number: cellProps.index + 1,
          type: t(`logbook.workout.setTypes.${setType}`),
        })}
        onPress={onPressSetType}
        style={styles.setType}
      >
        <Text
          variant="label"
          color={isWorkingSet || setType === 'warmup' ? 'textSecondary' : 'brandText'}
        >
          {isWorkingSet ? workingSetNumber : t(`logbook.workout.setTypeInitials.${setType}`)}
        </Text>
      </Touchable>
      {fields.map((field) => (
        <SetCell key={field} field={field} {...cellProps} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  setType: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginHorizontal: (SET_COLUMN_WIDTH - sizes.touchTarget) / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    borderWidth: sizes.border,
    borderColor: colors.surfaceInset,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceInset,
    textAlign: 'center',
  },
  invalidCell: { borderColor: colors.danger, backgroundColor: colors.dangerSubtle },
}));
