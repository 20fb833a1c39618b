import { useState } from 'react';

import { SetSteppers } from './SetSteppers';
import { Button, Row, Sheet } from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { useAppDispatch } from '../../../store/hooks';
import type { SetValues, WorkoutStep } from '../types';
import { setEdited, setRemoved } from '../workout/workoutEvents';

interface EditSetSheetProps {
  step: WorkoutStep;
  setIndex: number;
  onClose: () => void;
}

/** Edits a completed set. Closing the sheet in any way keeps the edit. */
export function EditSetSheet({ step, setIndex, onClose }: EditSetSheetProps) {
  const dispatch = useAppDispatch();
  const [values, setValues] = useState<SetValues>(step.completedSets[setIndex] ?? step.target);
  const position = { stepId: step.id, setIndex };

  function saveSet() {
    onClose();
    dispatch(setEdited({ ...position, values }));
  }

  function removeSet() {
    onClose();
    dispatch(setRemoved(position));
  }

  return (
    <Sheet
      isVisible
      onClose={saveSet}
      title={t('training.set.title', { number: setIndex + 1 })}
      subtitle={capitalizeFirst(step.exercise)}
      footer={
        <Row>
          <Button fill variant="danger" label={t('training.set.remove')} onPress={removeSet} />
          <Button fill label={t('common.save')} onPress={saveSet} />
        </Row>
      }
    >
      <SetSteppers step={step} values={values} onChange={setValues} />
    </Sheet>
  );
}
