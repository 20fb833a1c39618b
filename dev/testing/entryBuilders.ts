import { subDays } from 'date-fns';

import type { Habit, Measurement } from '../../src/api';
import {
  buildEntryFields,
  type CustomEntry,
  type EntryFields,
  type HabitEntry,
  type Meal,
  type MealEntry,
  type WeightEntry,
  type WorkoutEntry,
  type WorkoutSet,
} from '../../src/entries';

type FieldOverrides = Partial<EntryFields> & { daysAgo?: number };

function buildFields({ daysAgo = 0, ...overrides }: FieldOverrides = {}): EntryFields {
  const occurredAt = subDays(overrides.occurredAt ?? Date.now(), daysAgo);
  return { ...buildEntryFields('manual', occurredAt), ...overrides };
}

function buildMeasurement(values: Pick<Measurement, 'metricKey' | 'value' | 'unit'>): Measurement {
  return { startedAt: null, endedAt: null, ...values };
}

export function buildWorkoutSet(overrides: Partial<WorkoutSet> = {}): WorkoutSet {
  return {
    exercise: 'bench press',
    setIndex: 0,
    setType: 'working',
    reps: 5,
    load: 100,
    loadUnit: 'kg',
    rpe: null,
    durationSec: null,
    distanceM: null,
    ...overrides,
  };
}

export function buildWorkoutEntry(
  sets: Partial<WorkoutSet>[] = [{}],
  fields?: FieldOverrides,
): WorkoutEntry {
  return {
    ...buildFields(fields),
    kind: 'workout',
    sets: sets.map((set, setIndex) => buildWorkoutSet({ setIndex, ...set })),
  };
}

export function buildMealEntry(meal?: Partial<Meal>, fields?: FieldOverrides): MealEntry {
  return {
    ...buildFields(fields),
    kind: 'meal',
    meal: {
      name: 'Chicken and rice',
      grams: 400,
      kcal: 640,
      proteinG: 52,
      carbsG: 70,
      fatG: 14,
      barcode: null,
      estimated: false,
      items: [],
      ...meal,
    },
  };
}

export function buildWeightEntry(
  values?: Partial<Measurement>,
  fields?: FieldOverrides,
): WeightEntry {
  const measurement = buildMeasurement({ metricKey: 'weight', value: 80, unit: 'kg', ...values });
  return { ...buildFields(fields), kind: 'weight', measurement };
}

export function buildCustomEntry(
  values?: Partial<Measurement>,
  fields?: FieldOverrides,
): CustomEntry {
  const measurement = buildMeasurement({ metricKey: 'waist', value: 84, unit: 'cm', ...values });
  return { ...buildFields(fields), kind: 'custom', measurement };
}

export function buildHabitEntry(habit?: Partial<Habit>, fields?: FieldOverrides): HabitEntry {
  return {
    ...buildFields(fields),
    kind: 'habit',
    habit: { habitKey: 'meditate', done: true, ...habit },
  };
}
