import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SET_COLUMN_WIDTH, SetRow } from './SetRow';
import {
  findSetError,
  SET_TYPES,
  type SetField,
  TRACKED_FIELDS,
  type WorkoutForm,
} from './workoutForm';
import { buildNextSet, getTableDistanceUnit } from './workoutValues';
import {
  Button,
  Column,
  Field,
  OptionSheet,
  Row,
  type SheetOption,
  Text,
} from '../../../../components';
import { MAX_SET_COUNT } from '../../../../entries';
import { t } from '../../../../i18n';

export function SetTable({ form }: { form: WorkoutForm }) {
  const { control } = form;
  const { fields: rows, append, remove } = useFieldArray({ control, name: 'sets' });
  const [trackingMode, unit, sets] = useWatch({ control, name: ['trackingMode', 'unit', 'sets'] });
  const { isSubmitted } = useFormState({ control });
  const [menuIndex, setMenuIndex] = useState<number | null>(null);
  const fields = TRACKED_FIELDS[trackingMode];

  function getColumnTitle(field: SetField): string {
    if (field === 'load') return unit;
    return field === 'distance'
      ? getTableDistanceUnit({ trackingMode, unit })
      : t(`logbook.workout.fields.${field}`);
  }

  function listSetOptions(index: number): SheetOption[] {
    const typeOptions = SET_TYPES.map((setType) => ({
      label: t(`logbook.workout.setTypes.${setType}`),
      isSelected: sets[index]?.setType === setType,
      onPress: () => form.setValue(`sets.${index}.setType`, setType, { shouldDirty: true }),
    }));
    const removeOption = {
      label: t('logbook.workout.removeSet'),
      isDestructive: true,
      onPress: () => remove(index),
    };
    return rows.length > 1 ? [...typeOptions, removeOption] : typeOptions;
  }

  return (
    <Column gap="sm">
      <Row gap="sm" aria-hidden>
        <View style={styles.setColumn}>
          <Text variant="overline" color="textSecondary" align="center">
            {t('logbook.workout.set')}
          </Text>
        </View>
        {fields.map((field) => (
          <Text key={field} variant="overline" color="textSecondary" align="center" fill>
            {getColumnTitle(field)}
          </Text>
        ))}
      </Row>
      {rows.map((row, index) => (
        <Field key={row.id} error={isSubmitted ? findSetError(sets[index] ?? row) : undefined}>
          <SetRow
            form={form}
            index={index}
            fields={fields}
            setType={(sets[index] ?? row).setType}
            workingSetNumber={
              sets.slice(0, index).filter((set) => set.setType !== 'warmup').length + 1
            }
            onPressSetType={() => setMenuIndex(index)}
          />
        </Field>
      ))}
      <Button
        label={t('logbook.workout.addSet')}
        icon="add"
        variant="secondary"
        size="small"
        isDisabled={rows.length >= MAX_SET_COUNT}
        onPress={() => append(buildNextSet(sets), { shouldFocus: false })}
      />
      {menuIndex !== null && (
        <OptionSheet
          isVisible
          title={t('logbook.workout.setType')}
          options={listSetOptions(menuIndex)}
          onClose={() => setMenuIndex(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ setColumn: { minWidth: SET_COLUMN_WIDTH } });
