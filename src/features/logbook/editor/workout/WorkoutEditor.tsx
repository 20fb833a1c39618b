import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ExerciseHeader } from './ExerciseHeader';
import { ExerciseMenu } from './ExerciseMenu';
import { SetTable } from './SetTable';
import { useSelectExercise } from './useSelectExercise';
import { workoutFormSchema } from './workoutForm';
import { WorkoutSummaryCard } from './WorkoutSummaryCard';
import { applyWorkoutValues, buildWorkoutValues } from './workoutValues';
import { findWorkoutWarning } from './workoutWarning';
import { useUnits } from '../../../../api';
import { Card, Field, ListGroup, ListRow } from '../../../../components';
import { getExerciseName, selectExerciseHistory, type WorkoutEntry } from '../../../../entries';
import { t } from '../../../../i18n';
import { useAppSelector } from '../../../../store/hooks';
import { ExercisePicker } from '../../exercises/ExercisePicker';
import { KIND_ICONS } from '../../summary/formatting';
import type { EditorProps } from '../editorProps';
import { EntryForm } from '../EntryForm';
import { useFormField } from '../useFormField';

export function WorkoutEditor(props: EditorProps<WorkoutEntry>) {
  const units = useUnits();
  const form = useForm({
    resolver: zodResolver(workoutFormSchema),
    defaultValues: buildWorkoutValues(getExerciseName(props.entry), props.entry.sets, units),
  });
  const { value: exercise, error } = useFormField(form, 'exercise');
  const history = useAppSelector((state) => selectExerciseHistory(state, exercise));
  const selectExercise = useSelectExercise(form);
  const [isPickerVisible, setIsPickerVisible] = useState(props.mode === 'new');
  const openPicker = () => setIsPickerVisible(true);

  return (
    <EntryForm
      {...props}
      form={form}
      applyValues={applyWorkoutValues}
      findWarning={(entry) => findWorkoutWarning(entry, history)}
    >
      <WorkoutSummaryCard form={form} />
      {exercise ? (
        <Card gap="md">
          <ExerciseHeader
            exercise={exercise}
            menu={<ExerciseMenu form={form} onChangeExercise={openPicker} />}
          />
          <SetTable form={form} />
        </Card>
      ) : (
        <Field error={error}>
          <ListGroup>
            <ListRow
              icon={KIND_ICONS.workout}
              title={t('logbook.exercises.choose')}
              hasChevron
              onPress={openPicker}
            />
          </ListGroup>
        </Field>
      )}
      <ExercisePicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={selectExercise}
      />
    </EntryForm>
  );
}
