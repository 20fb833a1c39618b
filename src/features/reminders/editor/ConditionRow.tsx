import { useState } from 'react';

import { type Reminder, useListGoalsQuery } from '../../../api';
import { ListRow, OptionSheet } from '../../../components';
import { t } from '../../../i18n';
import { uniqueBy } from '../../../lib';
import { describeCondition } from '../scheduleText';

interface ConditionRowProps {
  value: Reminder['condition'];
  onChange: (condition: Reminder['condition']) => void;
}

export function ConditionRow({ value, onChange }: ConditionRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const goalConditions = (useListGoalsQuery().data?.results ?? [])
    .filter(({ active }) => active)
    .map(({ metricInfo }) => ({ metricKey: metricInfo.key, metricLabel: metricInfo.label }));
  const conditions = uniqueBy(goalConditions.concat(value ?? []), ({ metricKey }) => metricKey);
  const hint = t('reminders.editor.conditionHint');

  return (
    <>
      <ListRow
        variant="menu"
        icon="funnel-outline"
        title={t('reminders.editor.condition')}
        subtitle={value ? describeCondition(value) : t('reminders.editor.noCondition')}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('reminders.editor.condition')}
        subtitle={conditions.length > 0 ? hint : t('reminders.editor.noGoals')}
        options={[null, ...conditions].map((condition) => ({
          label: condition?.metricLabel ?? t('reminders.editor.noCondition'),
          isSelected: condition?.metricKey === value?.metricKey,
          onPress: () => onChange(condition),
        }))}
      />
    </>
  );
}
