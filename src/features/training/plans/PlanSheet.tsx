import { StyleSheet } from 'react-native';

import type { WorkoutPlan } from '../../../api';
import { Button, Column, ListGroup, Row, Sheet, Text } from '../../../components';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { explainTarget } from '../format';
import { describePlanSize, StartPlanButton, TargetRow, usePlannedSteps } from './PlanOverview';

interface PlanSheetProps {
  plan: WorkoutPlan;
  onClose: () => void;
  onEdit: () => void;
}

export function PlanSheet({ plan, onClose, onEdit }: PlanSheetProps) {
  const steps = usePlannedSteps(plan);
  return (
    <Sheet
      isVisible
      onClose={onClose}
      title={plan.title}
      subtitle={describePlanSize(plan)}
      footer={
        <Row>
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('common.edit')}
            onPress={onEdit}
          />
          <StartPlanButton fill plan={plan} onPress={onClose} />
        </Row>
      }
    >
      <ListGroup>
        {steps.map((step, index) => (
          <Column key={index} gap="xxs" style={styles.step}>
            <TargetRow step={step} />
            <Text variant="caption" color="textSecondary">
              {explainTarget(step)}
            </Text>
          </Column>
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ step: { paddingVertical: spacing.md } });
