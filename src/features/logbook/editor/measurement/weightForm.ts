import { z } from 'zod';

import { BODY_WEIGHT_KG_BOUNDS, type Bounds, type WeightEntry } from '../../../../entries';
import { t } from '../../../../i18n';
import {
  convertWeight,
  formatDecimalInput,
  formatQuantity,
  parseDecimal,
  WEIGHT_UNITS,
  type WeightUnit,
} from '../../../../lib';
import { getBodyWeight } from '../../summary/describeEntry';
import { getLoadFractionDigits } from '../../summary/describeSets';
import { findNumberError } from '../numberSchemas';

export function getBodyWeightBounds(unit: WeightUnit): Bounds {
  return {
    minimum: convertWeight(BODY_WEIGHT_KG_BOUNDS.minimum, 'kg', unit),
    maximum: convertWeight(BODY_WEIGHT_KG_BOUNDS.maximum, 'kg', unit),
  };
}

export const weightFormSchema = z
  .object({ value: z.string(), unit: z.enum(WEIGHT_UNITS) })
  .superRefine(({ value, unit }, context) => {
    const message = findNumberError(value, {
      label: t('logbook.kinds.weight'),
      bounds: getBodyWeightBounds(unit),
      formatBound: (bound) => formatQuantity(bound, unit, 0),
    });
    if (message) context.addIssue({ code: 'custom', path: ['value'], message });
  });

export function formatWeightInput({ measurement }: WeightEntry, unit: WeightUnit): string {
  return formatDecimalInput(
    getBodyWeight(measurement, unit),
    getLoadFractionDigits(measurement.unit, unit),
  );
}

export function applyWeightValues(
  entry: WeightEntry,
  { value, unit }: z.infer<typeof weightFormSchema>,
): WeightEntry {
  // An unedited field shows a rounded conversion, which must not replace the stored value.
  if (value === formatWeightInput(entry, unit)) return entry;
  return { ...entry, measurement: { ...entry.measurement, value: parseDecimal(value) ?? 0, unit } };
}
