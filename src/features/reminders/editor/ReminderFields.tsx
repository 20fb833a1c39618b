import { type Control, useController } from 'react-hook-form';

import { ConditionRow } from './ConditionRow';
import { MAX_TEXT_LENGTH, type ReminderFormValues } from './reminderForm';
import { ScheduleFields } from './ScheduleFields';
import {
  Column,
  FormTextField,
  ListGroup,
  ListRow,
  SummaryCard,
  Switch,
  Text,
} from '../../../components';
import { t } from '../../../i18n';
import { describeSchedule, formatScheduleTime } from '../scheduleText';

export function ReminderFields({ control }: { control: Control<ReminderFormValues> }) {
  const { field: schedule, fieldState } = useController({ control, name: 'schedule' });
  const { field: adaptive } = useController({ control, name: 'adaptive' });
  const { field: condition } = useController({ control, name: 'condition' });

  return (
    <Column gap="card">
      <SummaryCard gap="xxs">
        <Text variant="display">{formatScheduleTime(schedule.value)}</Text>
        <Text variant="captionStrong" color="brandText">
          {describeSchedule(schedule.value)}
        </Text>
      </SummaryCard>
      <FormTextField
        control={control}
        name="text"
        label={t('reminders.editor.text')}
        placeholder={t('reminders.editor.textPlaceholder')}
        maxLength={MAX_TEXT_LENGTH}
        returnKeyType="done"
      />
      <ScheduleFields
        value={schedule.value}
        onChange={schedule.onChange}
        error={fieldState.error?.message}
      />
      <ListGroup>
        <ListRow
          variant="menu"
          icon="pulse-outline"
          title={t('reminders.adaptive')}
          subtitle={t('reminders.editor.adaptiveHint')}
          control={
            <Switch
              accessibilityLabel={t('reminders.adaptive')}
              value={adaptive.value}
              onChange={adaptive.onChange}
            />
          }
        />
        <ConditionRow value={condition.value} onChange={condition.onChange} />
      </ListGroup>
    </Column>
  );
}
