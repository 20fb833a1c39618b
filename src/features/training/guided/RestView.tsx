import { StyleSheet } from 'react-native';

import { CompletedSetChips } from './CompletedSetChips';
import type { StepViewProps } from './viewProps';
import { WorkoutLayout } from './WorkoutLayout';
import { Button, Column, ListGroup, ListRow, Row, useIsNarrowWindow } from '../../../components';
import { t } from '../../../i18n';
import { capitalizeFirst } from '../../../lib';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { formatAmount, formatLoadNumber } from '../format';
import { RestRing } from '../timers/Timers';
import type { Rest } from '../types';
import { restAdjusted, restSkipped } from '../workout/workoutEvents';
import { getNextSetValues } from '../workout/workoutStatus';

const REST_CHANGE_SEC = 15;

export function RestView({
  workout,
  step,
  rest,
  onEditSet,
  onOpenMenu,
}: StepViewProps & { rest: Rest }) {
  const dispatch = useAppDispatch();
  const restedStep = workout.steps.find(({ id }) => id === rest.stepId);

  return (
    <WorkoutLayout
      workout={workout}
      footer={
        <>
          <NextSetRow step={step} onOpenMenu={onOpenMenu} />
          <Button label={t('training.rest.skip')} onPress={() => dispatch(restSkipped())} />
        </>
      }
    >
      <Column gap="xl" align="center" justify="center" style={styles.timer}>
        <RestRing rest={rest} />
        <Row style={styles.adjustments}>
          {(['shorten', 'extend'] as const).map((direction) => (
            <Button
              key={direction}
              fill
              size="small"
              variant="secondary"
              label={t(`training.rest.${direction}.label`, { count: REST_CHANGE_SEC })}
              accessibilityLabel={t(`training.rest.${direction}.description`, {
                count: REST_CHANGE_SEC,
              })}
              onPress={() =>
                dispatch(
                  restAdjusted({
                    changeSec: direction === 'extend' ? REST_CHANGE_SEC : -REST_CHANGE_SEC,
                  }),
                )
              }
            />
          ))}
        </Row>
      </Column>
      {restedStep && <CompletedSetChips variant="center" step={restedStep} onEditSet={onEditSet} />}
    </WorkoutLayout>
  );
}

function NextSetRow({ step, onOpenMenu }: Pick<StepViewProps, 'step' | 'onOpenMenu'>) {
  const { amount, load } = getNextSetValues(step);
  const isNarrow = useIsNarrowWindow();
  return (
    <ListGroup>
      <ListRow
        icon={isNarrow ? undefined : 'barbell'}
        title={t('training.rest.upNext', {
          number: step.completedSets.length + 1,
          total: step.setCount,
        })}
        subtitle={`${capitalizeFirst(step.exercise)} · ${formatAmount(amount, step.measure)}`}
        value={load > 0 ? formatLoadNumber(load) : undefined}
        unit={load > 0 ? step.unit : undefined}
        onPress={onOpenMenu}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, paddingVertical: spacing.gap },
  adjustments: { width: 208 },
});
