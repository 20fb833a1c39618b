import {
  Button,
  ListGroup,
  ListRow,
  Row,
  SegmentedControl,
  Sheet,
  Switch,
  Text,
} from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst, capitalizeProperNouns, type WeightUnit } from '../../../lib';
import { MAX_AMOUNTS, MAX_LOAD, MAX_REST_SEC, MAX_SET_COUNT } from '../limits';
import { DEFAULT_AMOUNTS } from '../progression/buildSteps';
import { AMOUNT_INCREMENTS, getLoadIncrement } from '../progression/loads';
import { StepperCard } from '../StepperCard';
import { getStepLoad, type StepFormValues } from './planForm';

const MEASURES = ['reps', 'seconds'] as const;
const REST_INCREMENT_SEC = 15;

interface StepSheetProps {
  step: StepFormValues;
  unit: WeightUnit;
  /** The exercise that follows in the plan, if any. */
  nextExercise: string | undefined;
  onChange: (step: StepFormValues) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function StepSheet({
  step,
  unit,
  nextExercise,
  onChange,
  onRemove,
  onClose,
}: StepSheetProps) {
  const { measure } = step;
  const load = getStepLoad(step, unit);
  const updateStep = (changes: Partial<StepFormValues>) => onChange({ ...step, ...changes });
  const supersetLabel = t('training.editor.supersetWith', {
    exercise: capitalizeProperNouns(nextExercise ?? ''),
  });

  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={capitalizeFirst(step.exercise)}
      footer={
        <Row>
          <Button fill variant="danger" label={t('training.editor.remove')} onPress={onRemove} />
          <Button fill label={t('common.done')} onPress={onClose} />
        </Row>
      }
    >
      <SegmentedControl
        accessibilityLabel={t('training.editor.measure')}
        options={MEASURES.map((value) => ({ value, label: t(`training.measure.${value}`) }))}
        value={measure}
        onChange={(value) =>
          value !== measure && updateStep({ measure: value, amount: DEFAULT_AMOUNTS[value] })
        }
      />
      <Row wrap>
        <StepperCard
          isWide
          isInteger
          label={t('training.editor.sets')}
          value={step.sets}
          min={1}
          max={MAX_SET_COUNT}
          onChange={(sets) => updateStep({ sets })}
        />
        <StepperCard
          isInteger
          label={t(`training.measure.${measure}`)}
          value={step.amount}
          step={AMOUNT_INCREMENTS[measure]}
          min={1}
          max={MAX_AMOUNTS[measure]}
          onChange={(amount) => updateStep({ amount })}
        />
        <StepperCard
          isWide
          label={t('training.load.external', { unit })}
          value={load}
          step={getLoadIncrement('barbell', unit, 0)}
          max={MAX_LOAD}
          onChange={(value) =>
            value !== load && updateStep({ load: value || null, loadUnit: unit })
          }
        />
        <StepperCard
          isInteger
          label={t('training.editor.rest')}
          value={step.restSec}
          step={REST_INCREMENT_SEC}
          max={MAX_REST_SEC}
          onChange={(restSec) => updateStep({ restSec })}
        />
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('training.editor.loadHint')}
      </Text>
      {nextExercise && (
        <ListGroup>
          <ListRow
            variant="menu"
            icon="link"
            title={supersetLabel}
            control={
              <Switch
                accessibilityLabel={supersetLabel}
                value={step.isSupersetWithNext}
                onChange={(isSupersetWithNext) => updateStep({ isSupersetWithNext })}
              />
            }
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
