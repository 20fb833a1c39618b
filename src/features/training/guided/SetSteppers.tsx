import { Row } from '../../../components';
import { t } from '../../../i18n';
import { MAX_AMOUNTS, MAX_LOAD } from '../limits';
import { AMOUNT_INCREMENTS, getLoadIncrement } from '../progression/loads';
import { StepperCard } from '../StepperCard';
import type { SetValues, WorkoutStep } from '../types';

export interface SetSteppersProps {
  step: WorkoutStep;
  values: SetValues;
  onChange: (values: SetValues) => void;
}

export function SetSteppers({
  step: { loadKind, measure, unit, target },
  values,
  onChange,
}: SetSteppersProps) {
  const loadName = loadKind === 'bodyweight' || loadKind === 'assisted' ? loadKind : 'external';
  return (
    <Row wrap>
      <StepperCard
        isWide
        label={t(`training.load.${loadName}`, { unit })}
        value={values.load}
        step={getLoadIncrement(loadKind, unit, target.load)}
        max={MAX_LOAD}
        onChange={(load) => onChange({ amount: values.amount, load })}
      />
      <StepperCard
        isInteger
        label={t(`training.measure.${measure}`)}
        value={values.amount}
        step={AMOUNT_INCREMENTS[measure]}
        min={1}
        max={MAX_AMOUNTS[measure]}
        onChange={(amount) => onChange({ amount, load: values.load })}
      />
    </Row>
  );
}
