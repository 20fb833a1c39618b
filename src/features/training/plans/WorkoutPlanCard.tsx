import { useNavigation } from '@react-navigation/native';

import { describePlanSize, PlanTargets, StartPlanButton } from './PlanOverview';
import { useListWorkoutPlansQuery, type WorkoutPlanCard as CardData } from '../../../api';
import { Button, Card, Column, Divider, IconTile, Row, Text } from '../../../components';
import { t } from '../../../i18n';

/** The chat card of a plan that was saved or started. It shows the plan as it is now. */
export function WorkoutPlanCard({ card }: { card: CardData }) {
  const navigation = useNavigation();
  const { data, isFetching, isError } = useListWorkoutPlansQuery();
  const plan = data?.results.find(({ id }) => id === card.planId);
  const missingText = t(isError ? 'training.plans.loadFailed' : 'training.plans.deleted');
  const statusText = isFetching ? t('common.loading') : missingText;

  return (
    <Card gap="md">
      <Row gap="md">
        <IconTile name="barbell" />
        <Column fill>
          <Text variant="bodyStrong">{plan?.title ?? card.title}</Text>
          <Text variant="caption" color="textSecondary">
            {plan ? describePlanSize(plan) : statusText}
          </Text>
        </Column>
      </Row>
      {plan && (
        <>
          <Divider />
          <PlanTargets plan={plan} />
          <Row>
            <Button
              size="small"
              variant="secondary"
              label={t('common.edit')}
              onPress={() => navigation.navigate('PlanEditor', { planId: plan.id })}
            />
            <StartPlanButton fill size="small" plan={plan} />
          </Row>
        </>
      )}
    </Card>
  );
}
