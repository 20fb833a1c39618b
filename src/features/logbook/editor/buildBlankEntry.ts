import type { Measurement } from '../../../api';
import { buildEntryFields, type Entry, type EntryKind, type Meal } from '../../../entries';
import type { WeightUnit } from '../../../lib';

export const BUILT_IN_METRIC_KEYS = { weight: 'weight', sleep: 'sleep_hours' };

const BLANK_MEAL: Meal = {
  name: '',
  grams: null,
  kcal: 0,
  proteinG: null,
  carbsG: null,
  fatG: null,
  barcode: null,
  estimated: false,
  items: [],
};

function buildBlankMeasurement(metricKey: string, unit: string): Measurement {
  return { metricKey, value: 0, unit, startedAt: null, endedAt: null };
}

export function buildBlankEntry(kind: EntryKind, units: WeightUnit): Entry {
  const fields = buildEntryFields('manual');
  switch (kind) {
    case 'workout':
      return { ...fields, kind, sets: [] };
    case 'meal':
      return { ...fields, kind, meal: BLANK_MEAL };
    case 'weight':
      return {
        ...fields,
        kind,
        measurement: buildBlankMeasurement(BUILT_IN_METRIC_KEYS.weight, units),
      };
    case 'sleep':
      return {
        ...fields,
        kind,
        measurement: buildBlankMeasurement(BUILT_IN_METRIC_KEYS.sleep, 'h'),
      };
    case 'habit':
      return { ...fields, kind, habit: { habitKey: '', done: true } };
    case 'custom':
      return { ...fields, kind, measurement: buildBlankMeasurement('', '') };
  }
}
