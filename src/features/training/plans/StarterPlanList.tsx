import {
  type StarterPlan,
  useCreateWorkoutPlanMutation,
  useListStarterPlansQuery,
  type WorkoutPlan,
} from '../../../api';
import { IconButton, ListGroup, ListRow, SectionHeader, useErrorToast } from '../../../components';
import { t } from '../../../i18n';
import { formatExerciseList } from '../format';

/** Offers the starter plans that are not among `ownPlans` yet. */
export function StarterPlanList({ ownPlans }: { ownPlans: WorkoutPlan[] }) {
  const starterPlans = useListStarterPlansQuery().data?.results ?? [];
  const offeredPlans = starterPlans.filter(
    ({ title }) => !ownPlans.some((plan) => plan.title === title),
  );
  if (offeredPlans.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('training.plans.starters')} />
      <ListGroup>
        {offeredPlans.map((plan) => (
          <StarterPlanRow key={plan.title} plan={plan} />
        ))}
      </ListGroup>
    </>
  );
}

function StarterPlanRow({ plan }: { plan: StarterPlan }) {
  const showError = useErrorToast();
  const [createPlan, { isLoading, isSuccess }] = useCreateWorkoutPlanMutation();

  async function addPlan() {
    const { error } = await createPlan({ workoutPlanRequest: plan });
    if (error) showError(error);
  }

  return (
    <ListRow
      title={plan.title}
      subtitle={formatExerciseList(plan.steps.map((step) => step.exercise))}
      control={
        <IconButton
          icon="add"
          accessibilityLabel={t('training.plans.addStarter', { title: plan.title })}
          isDisabled={isLoading || isSuccess}
          onPress={addPlan}
        />
      }
    />
  );
}
