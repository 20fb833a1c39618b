import { useState } from 'react';

import { describeStep, type StepFormValues, toNewStepValues } from './planForm';
import { StepSheet } from './StepSheet';
import { Button, Field, ListGroup, ListRow, ReorderButtons } from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { ExercisePicker } from '../../logbook';
import { MAX_STEP_COUNT } from '../limits';
import { buildUnplannedStep } from '../progression/buildSteps';
import { useTrainingContext } from '../progression/trainingContext';

interface StepsFieldProps {
  steps: StepFormValues[];
  error: string | undefined;
  onChange: (steps: StepFormValues[]) => void;
}

export function StepsField({ steps, error, onChange }: StepsFieldProps) {
  const context = useTrainingContext();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [editedIndex, setEditedIndex] = useState(-1);
  const editedStep = steps[editedIndex];
  const closeEditor = () => setEditedIndex(-1);

  function addStep(exercise: string) {
    onChange([...steps, toNewStepValues(buildUnplannedStep(exercise, context))]);
    setEditedIndex(steps.length);
  }

  function moveStep(step: StepFormValues, newIndex: number) {
    const otherSteps = steps.filter((other) => other !== step);
    onChange([...otherSteps.slice(0, newIndex), step, ...otherSteps.slice(newIndex)]);
  }

  function removeEditedStep() {
    closeEditor();
    onChange(steps.filter((step) => step !== editedStep));
  }

  function renderStep(step: StepFormValues, index: number) {
    const { exercise } = step;
    return (
      <ListRow
        key={index}
        title={capitalizeFirst(exercise)}
        subtitle={describeStep(step, context.unit)}
        onPress={() => setEditedIndex(index)}
        control={
          <ReorderButtons
            name={exercise}
            index={index}
            itemCount={steps.length}
            onMove={(newIndex) => moveStep(step, newIndex)}
          />
        }
      />
    );
  }

  return (
    <Field label={t('training.editor.exercises')} error={error}>
      {steps.length > 0 && <ListGroup>{steps.map(renderStep)}</ListGroup>}
      <Button
        variant="secondary"
        icon="add"
        label={t('training.exercise.add')}
        isDisabled={steps.length >= MAX_STEP_COUNT}
        onPress={() => setIsPickerVisible(true)}
      />
      <ExercisePicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={addStep}
      />
      {editedStep && (
        <StepSheet
          step={editedStep}
          unit={context.unit}
          nextExercise={steps[editedIndex + 1]?.exercise}
          onChange={(changedStep) =>
            onChange(steps.map((step) => (step === editedStep ? changedStep : step)))
          }
          onRemove={removeEditedStep}
          onClose={closeEditor}
        />
      )}
    </Field>
  );
}
