import { useState } from 'react';

import { getStart, setFirstTime, setFrequency, setStartDate } from './reminderForm';
import type { ReminderSchedule } from '../../../api';
import {
  Column,
  Field,
  ListGroup,
  ListRow,
  OptionSheet,
  SegmentedControl,
} from '../../../components';
import { t } from '../../../i18n';
import { parseLocalDate, toLocalDate } from '../../../lib';
import { DateTimeRow } from '../../../services/DateTimeRow';
import { WeekdayPicker } from '../Weekdays';

type Frequency = ReminderSchedule['frequency'];

const COMMON_FREQUENCIES: Frequency[] = ['once', 'daily', 'weekly', 'monthly'];
const COMMON_INTERVALS = [1, 2, 3, 4, 6];

interface IntervalRowProps {
  frequency: Exclude<Frequency, 'once'>;
  value: number;
  onChange: (interval: number) => void;
}

function IntervalRow({ frequency, value, onChange }: IntervalRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const formatInterval = (count: number) => t(`reminders.schedule.${frequency}`, { count });

  return (
    <>
      <ListRow
        variant="menu"
        icon="repeat-outline"
        title={t('reminders.editor.interval')}
        detail={formatInterval(value)}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('reminders.editor.interval')}
        options={[...new Set([...COMMON_INTERVALS, value])].map((interval) => ({
          label: formatInterval(interval),
          isSelected: interval === value,
          onPress: () => onChange(interval),
        }))}
      />
    </>
  );
}

interface ScheduleFieldsProps {
  value: ReminderSchedule;
  onChange: (schedule: ReminderSchedule) => void;
  error?: string;
}

export function ScheduleFields({ value: schedule, onChange, error }: ScheduleFieldsProps) {
  const { endDate, frequency } = schedule;
  const start = getStart(schedule);
  const frequencyOptions = [...new Set([...COMMON_FREQUENCIES, frequency])].map((value) => ({
    value,
    label: t(`reminders.editor.frequencies.${value}`),
  }));

  return (
    <Field label={t('reminders.editor.repeat')} error={error}>
      <Column gap="gap">
        <SegmentedControl
          accessibilityLabel={t('reminders.editor.repeat')}
          options={frequencyOptions}
          value={frequency}
          onChange={(nextFrequency) => onChange(setFrequency(schedule, nextFrequency))}
        />
        {frequency === 'weekly' && (
          <WeekdayPicker
            value={schedule.weekdays}
            onChange={(weekdays) => onChange({ ...schedule, weekdays })}
          />
        )}
        <ListGroup>
          <DateTimeRow
            icon="time-outline"
            mode="time"
            label={t('reminders.editor.time')}
            value={start}
            onChange={(time) => onChange(setFirstTime(schedule, time))}
          />
          <DateTimeRow
            icon="calendar-outline"
            mode="date"
            label={t(frequency === 'once' ? 'reminders.editor.date' : 'reminders.editor.startDate')}
            value={start}
            onChange={(date) => onChange(setStartDate(schedule, date))}
          />
          {endDate && (
            <DateTimeRow
              icon="flag-outline"
              mode="date"
              label={t('reminders.editor.endDate')}
              value={parseLocalDate(endDate)}
              onChange={(date) => onChange({ ...schedule, endDate: toLocalDate(date) })}
            />
          )}
          {frequency !== 'once' && (
            <IntervalRow
              frequency={frequency}
              value={schedule.interval}
              onChange={(interval) => onChange({ ...schedule, interval })}
            />
          )}
        </ListGroup>
      </Column>
    </Field>
  );
}
