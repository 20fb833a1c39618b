import { z } from 'zod';

import { type Bounds, isWithinBounds } from '../../../entries';
import { t } from '../../../i18n';
import { formatNumber, parseDecimal } from '../../../lib';

export interface NumberRule {
  /** The field's name in its error messages. */
  label: string;
  bounds: Bounds;
  isInteger?: boolean;
  parse?: (text: string) => number | null;
  formatBound?: (value: number) => string;
  invalidMessage?: string;
}

/** Returns the user's message for the first part of `rule` that `text` breaks. */
export function findNumberError(text: string, rule: NumberRule): string | undefined {
  const { label, bounds, parse = parseDecimal, formatBound = formatNumber } = rule;
  const value = parse(text);
  if (value === null) return rule.invalidMessage ?? t('logbook.validation.number', { label });
  if (rule.isInteger && !Number.isInteger(value))
    return t('logbook.validation.wholeNumber', { label });
  if (isWithinBounds(value, bounds)) return undefined;
  const range = { minimum: formatBound(bounds.minimum), maximum: formatBound(bounds.maximum) };
  return t('logbook.validation.range', { label, ...range });
}

/** Validates the text of a numeric field. The output stays text, to compare with its default. */
export function buildNumberTextSchema(
  rule: NumberRule,
  { isOptional = false } = {},
): z.ZodType<string, string> {
  return z.string().superRefine((text, context) => {
    const message = isOptional && !text.trim() ? undefined : findNumberError(text, rule);
    if (message) context.addIssue({ code: 'custom', message });
  });
}
