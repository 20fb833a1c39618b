import { z } from 'zod';

import { t } from '../../../i18n';
import { formatDecimalInput, formatNumber, parseDecimal } from '../../../lib';
import { type Figures, mapFigures } from '../meals/mealItems';

const MAX_FIGURE = 20_000;

function isValidFigure(text: string): boolean {
  const value = parseDecimal(text);
  return value === null ? text.trim() === '' : value >= 0 && value <= MAX_FIGURE;
}

const figureText = z.string().refine(isValidFigure, {
  error: () => t('foods.form.invalidNumber', { maximum: formatNumber(MAX_FIGURE) }),
});

/** The rules of every form that takes a food's weight and nutrients as text. */
export const figuresSchema = z.object({
  ...mapFigures(() => figureText),
  kcal: figureText.refine((text) => text.trim(), { error: () => t('foods.form.kcalRequired') }),
});

export const nameSchema = z
  .string()
  .refine((text) => text.trim(), { error: () => t('foods.form.nameRequired') });

export function formatFigures(figures: Figures): Figures<string> {
  return mapFigures((name) => formatDecimalInput(figures[name], name === 'kcal' ? 0 : 1));
}

/** Parses `texts`. A field that still shows its `previous` value keeps that value unrounded. */
export function parseFigures(texts: Figures<string>, previous: Figures): Figures {
  const previousTexts = formatFigures(previous);
  return mapFigures((name) =>
    texts[name] === previousTexts[name] ? previous[name] : parseDecimal(texts[name]),
  );
}
