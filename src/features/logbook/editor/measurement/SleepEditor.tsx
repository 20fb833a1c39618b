import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { MeasurementCard } from './MeasurementCard';
import {
  applySleepValues,
  getSleepHours,
  getSleepPeriod,
  moveSleepPeriod,
  sleepFormSchema,
  type SleepPeriod,
} from './sleepForm';
import { Field, ListGroup, ListRow, Switch } from '../../../../components';
import { selectSleepEntries, type SleepEntry } from '../../../../entries';
import { t } from '../../../../i18n';
import { formatDecimalInput } from '../../../../lib';
import { DateTimeRow } from '../../../../services/DateTimeRow';
import { useAppSelector } from '../../../../store/hooks';
import { useEditedEntry } from '../EditedEntryContext';
import type { EditorProps } from '../editorProps';
import { EntryForm } from '../EntryForm';
import { useFormField } from '../useFormField';

interface SleepPeriodFieldsProps {
  period: SleepPeriod | null;
  onChange: (period: SleepPeriod | null) => void;
}

function SleepPeriodFields({ period, onChange }: SleepPeriodFieldsProps) {
  const { localDate } = useEditedEntry();
  const defaultPeriod = { startedAt: `${localDate}T23:00`, endedAt: `${localDate}T07:00` };
  const changeTimes = (times: SleepPeriod) => onChange(moveSleepPeriod(times, localDate));

  return (
    <ListGroup>
      <ListRow
        variant="menu"
        icon="time-outline"
        title={t('logbook.sleep.times')}
        control={
          <Switch
            accessibilityLabel={t('logbook.sleep.times')}
            value={period !== null}
            onChange={(isOn) => (isOn ? changeTimes(defaultPeriod) : onChange(null))}
          />
        }
      />
      {period && (
        <DateTimeRow
          mode="time"
          icon="bed-outline"
          label={t('logbook.sleep.bedTime')}
          value={new Date(period.startedAt)}
          onChange={(time) => changeTimes({ ...period, startedAt: time.toISOString() })}
        />
      )}
      {period && (
        <DateTimeRow
          mode="time"
          icon="sunny-outline"
          label={t('logbook.sleep.wakeTime')}
          value={new Date(period.endedAt)}
          onChange={(time) => changeTimes({ ...period, endedAt: time.toISOString() })}
        />
      )}
    </ListGroup>
  );
}

export function SleepEditor(props: EditorProps<SleepEntry>) {
  const history = useAppSelector(selectSleepEntries);
  const isNew = props.mode === 'new';
  const form = useForm({
    resolver: zodResolver(sleepFormSchema),
    defaultValues: {
      hours: isNew ? '' : formatDecimalInput(props.entry.measurement.value),
      period: getSleepPeriod(props.entry),
    },
  });
  const hoursField = useFormField(form, 'hours');
  const periodField = useFormField(form, 'period');

  function handlePeriodChange(period: SleepPeriod | null) {
    periodField.onChange(period);
    if (period) hoursField.onChange(formatDecimalInput(getSleepHours(period)));
  }

  return (
    <EntryForm {...props} form={form} applyValues={applySleepValues}>
      <MeasurementCard
        {...hoursField}
        label={t('logbook.sleep.hours')}
        unit={t('logbook.units.hours')}
        autoFocus={isNew}
        history={history}
      />
      <Field hint={t('logbook.sleep.hint')}>
        <SleepPeriodFields period={periodField.value} onChange={handlePeriodChange} />
      </Field>
    </EntryForm>
  );
}
