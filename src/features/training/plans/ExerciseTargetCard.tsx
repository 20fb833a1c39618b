import { type ExerciseTargetCard as CardData, useListWorkoutPlansQuery } from '../../../api';
import { Card, Text } from '../../../components';
import { explainTarget } from '../format';
import { TargetRow } from './PlanOverview';
import { buildExerciseStep } from '../progression/buildSteps';
import { useTrainingContext } from '../progression/trainingContext';

/** The chat card that answers what to lift next in one exercise. */
export function ExerciseTargetCard({ card }: { card: CardData }) {
  const plans = useListWorkoutPlansQuery().data?.results ?? [];
  const step = buildExerciseStep(card.exercise, plans, useTrainingContext());

  return (
    <Card gap="xs">
      <TargetRow step={step} />
      <Text variant="caption" color="textSecondary">
        {explainTarget(step)}
      </Text>
    </Card>
  );
}
