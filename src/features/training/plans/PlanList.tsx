import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { WorkoutPlan } from '../../../api';
import { ListGroup, ListRow, SectionHeader } from '../../../components';
import { t } from '../../../i18n';
import { formatExerciseList } from '../format';
import { PlanSheet } from './PlanSheet';

export function PlanList({ plans }: { plans: WorkoutPlan[] }) {
  const navigation = useNavigation();
  const [openPlanId, setOpenPlanId] = useState<string | null>(null);
  const openPlan = plans.find(({ id }) => id === openPlanId);

  function openEditor(plan?: WorkoutPlan) {
    setOpenPlanId(null);
    navigation.navigate('PlanEditor', { planId: plan?.id });
  }

  return (
    <>
      <SectionHeader
        title={t('training.plans.title')}
        action={{ icon: 'add', label: t('training.plans.new'), onPress: () => openEditor() }}
      />
      <ListGroup>
        {plans.map(({ id, title, steps }) => (
          <ListRow
            key={id}
            title={title}
            subtitle={formatExerciseList(steps.map((step) => step.exercise))}
            hasChevron
            onPress={() => setOpenPlanId(id)}
          />
        ))}
      </ListGroup>
      {openPlan && (
        <PlanSheet
          plan={openPlan}
          onClose={() => setOpenPlanId(null)}
          onEdit={() => openEditor(openPlan)}
        />
      )}
    </>
  );
}
