import type { PropsWithChildren } from 'react';

import {
  MetricValue,
  Row,
  SummaryCard,
  Text,
  useFittingFontScale,
  useIsNarrowWindow,
} from '../../../components';
import { t } from '../../../i18n';
import { formatLoadNumber, formatSet } from '../format';
import type { WorkoutStep } from '../types';
import { Plates } from './Plates';

interface TargetCardProps extends PropsWithChildren {
  step: WorkoutStep;
  /** The load in the stepper, so that the plates follow it. */
  load: number;
}

export function TargetCard({ step, load, children }: TargetCardProps) {
  const { completedSets, previousSets, setCount, measure, unit } = step;
  const previousSet = previousSets[completedSets.length] ?? previousSets.at(-1);
  const size = useIsNarrowWindow() ? 'large' : 'display';
  const maxFontScale = useFittingFontScale();

  return (
    <SummaryCard gap="sm">
      <Row wrap justify="space-between" gap="xs">
        <Text variant="overline" color="textSecondary">
          {t('training.set.target', { number: completedSets.length + 1, total: setCount })}
        </Text>
        {previousSet && (
          <Text variant="caption" color="textSecondary">
            {t('training.set.lastTime', { set: formatSet(previousSet, step) })}
          </Text>
        )}
      </Row>
      <Row wrap align="baseline">
        {load > 0 && (
          <>
            <MetricValue size={size} value={formatLoadNumber(load)} unit={unit} />
            <Text variant="title" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
              ×
            </Text>
          </>
        )}
        <MetricValue
          size={size}
          value={String(step.target.amount)}
          unit={t(`training.unit.${measure}`)}
        />
      </Row>
      {step.loadKind === 'barbell' && <Plates load={load} unit={unit} />}
      {children}
    </SummaryCard>
  );
}
