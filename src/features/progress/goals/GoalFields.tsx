import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useController } from 'react-hook-form';

import type { GoalFormOutput, GoalFormValues } from './goalForm';
import { getGoalDefaults, GOAL_DIRECTIONS, GOAL_PERIODS } from './goalForm';
import type { Metric } from '../../../api';
import {
  Column,
  Field,
  FormNumberField,
  ListGroup,
  ListRow,
  SegmentedControl,
  Switch,
} from '../../../components';
import { t } from '../../../i18n';
import { MetricPicker } from '../shared/MetricPicker';

const DIRECTION_OPTIONS = GOAL_DIRECTIONS.map((value) => ({
  value,
  label: t(`progress.goals.directions.${value}`),
}));
const PERIOD_OPTIONS = GOAL_PERIODS.map((value) => ({
  value,
  label: t(`progress.goals.periods.${value}`),
}));
/** A weight goal already follows the trend. */
const EXCLUDED_METRIC_KEYS = ['weight_trend'];

interface GoalFieldsProps {
  control: Control<GoalFormValues, unknown, GoalFormOutput>;
  canPause: boolean;
}

export function GoalFields({ control, canPause }: GoalFieldsProps) {
  const { field: metricField, fieldState: metricState } = useController({
    control,
    name: 'metric',
  });
  const { field: directionField } = useController({ control, name: 'direction' });
  const { field: periodField } = useController({ control, name: 'period' });
  const { field: activeField } = useController({ control, name: 'active' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const metric = metricField.value;

  function selectMetric(selectedMetric: Metric) {
    const { direction, period } = getGoalDefaults(selectedMetric);
    metricField.onChange(selectedMetric);
    directionField.onChange(direction);
    periodField.onChange(period);
  }

  return (
    <Column gap="page">
      <Field label={t('progress.goals.metric')} error={metricState.error?.message}>
        <ListGroup>
          <ListRow
            icon="flag-outline"
            title={metric?.label ?? t('progress.metrics.title')}
            hasChevron
            onPress={() => setIsPickerOpen(true)}
          />
        </ListGroup>
      </Field>
      <Field label={t('progress.goals.direction')}>
        <SegmentedControl
          accessibilityLabel={t('progress.goals.direction')}
          options={DIRECTION_OPTIONS}
          value={directionField.value}
          onChange={directionField.onChange}
        />
      </Field>
      <FormNumberField
        control={control}
        name="target"
        label={t('progress.goals.target')}
        variant="metricValue"
        placeholder="0"
        unit={metric?.unit}
      />
      {!metric?.isLevel && (
        <Field label={t('progress.goals.period')}>
          <SegmentedControl
            accessibilityLabel={t('progress.goals.period')}
            options={PERIOD_OPTIONS}
            value={periodField.value}
            onChange={periodField.onChange}
          />
        </Field>
      )}
      {canPause && (
        <ListGroup>
          <ListRow
            icon="pause-outline"
            title={t('progress.goals.paused')}
            subtitle={t('progress.goals.pausedHint')}
            control={
              <Switch
                accessibilityLabel={t('progress.goals.paused')}
                value={!activeField.value}
                onChange={(isPaused) => activeField.onChange(!isPaused)}
              />
            }
          />
        </ListGroup>
      )}
      {isPickerOpen && (
        <MetricPicker
          excludedKeys={EXCLUDED_METRIC_KEYS}
          onSelect={selectMetric}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
