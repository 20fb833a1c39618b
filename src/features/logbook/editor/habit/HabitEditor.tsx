import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { HabitStreakCard } from './HabitStreakCard';
import { Card, ListGroup, ListRow, Switch } from '../../../../components';
import type { HabitEntry } from '../../../../entries';
import { t } from '../../../../i18n';
import { useAppSelector } from '../../../../store/hooks';
import { formatKey, normalizeKey } from '../../summary/formatting';
import { selectHabitKeys } from '../../summary/habitStreaks';
import type { EditorProps } from '../editorProps';
import { EntryForm } from '../EntryForm';
import { NameField } from '../NameField';
import { useFormField } from '../useFormField';

/** These equal the keys that the coach logs under, so both ways of logging share one streak. */
const EXAMPLE_KEYS = ['meditation', 'stretching', 'creatine'] as const;

const habitFormSchema = z.object({
  name: z.string().trim().min(1, t('logbook.habit.nameRequired')),
  done: z.boolean(),
});

function applyHabitValues(
  entry: HabitEntry,
  { name, done }: z.infer<typeof habitFormSchema>,
): HabitEntry {
  return { ...entry, habit: { habitKey: normalizeKey(name), done } };
}

export function HabitEditor(props: EditorProps<HabitEntry>) {
  const { habitKey, done } = props.entry.habit;
  const habitKeys = useAppSelector(selectHabitKeys);
  const form = useForm({
    resolver: zodResolver(habitFormSchema),
    defaultValues: { name: formatKey(habitKey), done },
  });
  const nameField = useFormField(form, 'name');
  const doneField = useFormField(form, 'done');
  const examples = EXAMPLE_KEYS.map((key) => t(`logbook.habit.examples.${key}`));

  return (
    <EntryForm {...props} form={form} applyValues={applyHabitValues}>
      <HabitStreakCard habitKey={normalizeKey(nameField.value)} isDone={doneField.value} />
      <Card>
        <NameField
          {...nameField}
          label={t('logbook.habit.name')}
          placeholder={t('logbook.habit.placeholder')}
          suggestions={habitKeys.length > 0 ? habitKeys.map(formatKey) : examples}
        />
      </Card>
      <ListGroup>
        <ListRow
          variant="menu"
          icon="checkmark-circle-outline"
          title={t('logbook.habit.done')}
          control={
            <Switch
              accessibilityLabel={t('logbook.habit.done')}
              value={doneField.value}
              onChange={doneField.onChange}
            />
          }
        />
      </ListGroup>
    </EntryForm>
  );
}
