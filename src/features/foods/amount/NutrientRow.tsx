import { Column, MetricValue, Row } from '../../../components';
import { type NutrientName } from '../../../entries';
import { t } from '../../../i18n';
import { formatNumber, MISSING_VALUE } from '../../../lib';
import { NUTRIENT_NAMES } from '../meals/mealItems';

const MAX_FRACTIONAL_VALUE = 10;

function formatNutrient(value: number | null): string {
  return value === null ? MISSING_VALUE : formatNumber(value, value < MAX_FRACTIONAL_VALUE ? 1 : 0);
}

export function NutrientRow({ nutrients }: { nutrients: Record<NutrientName, number | null> }) {
  return (
    <Row wrap gap="xs" justify="space-around">
      {NUTRIENT_NAMES.map((name) => (
        <Column key={name} accessible>
          <MetricValue
            value={formatNutrient(nutrients[name])}
            unit={name === 'kcal' || nutrients[name] === null ? undefined : t('foods.grams')}
            label={t(`foods.nutrients.${name}`)}
            align="center"
          />
        </Column>
      ))}
    </Row>
  );
}
