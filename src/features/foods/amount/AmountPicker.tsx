import { StyleSheet } from 'react-native';

import { Chip, ChipRow, Column, SectionHeader, Stepper, Text } from '../../../components';
import { t } from '../../../i18n';
import { uniqueBy } from '../../../lib';
import { formatPortion, formatWeighedPortion } from '../meals/formatting';
import { GRAM_UNIT, type Portion, REFERENCE_PORTION, resizePortion } from '../meals/portions';

const METRIC_UNITS = [GRAM_UNIT, 'ml'];
const METRIC_RANGE = { step: 10, min: 0.1, max: 5_000 };
const HOUSEHOLD_RANGE = { step: 0.5, min: 0.1, max: 99 };
const MAX_HOUSEHOLD_CHIP_COUNT = 6;

interface AmountPickerProps {
  value: Portion;
  onChange: (portion: Portion) => void;
  /** The household portions on offer, the usual one first. */
  portions: Portion[];
}

function listChoices(portions: Portion[], isWeighed: boolean): Portion[] {
  const household = uniqueBy(portions, ({ unit }) => unit)
    .filter(({ unit }) => unit !== GRAM_UNIT)
    .slice(0, MAX_HOUSEHOLD_CHIP_COUNT);
  const doubled = household.map((portion) => resizePortion(portion, portion.quantity * 2));
  return [
    ...household,
    ...(household.length === 1 ? doubled : []),
    ...(isWeighed ? [REFERENCE_PORTION] : []),
  ];
}

export function AmountPicker({ value, onChange, portions }: AmountPickerProps) {
  const isMetric = METRIC_UNITS.includes(value.unit);
  return (
    <>
      <SectionHeader title={t('foods.amount.title')} />
      <Column style={styles.stepper}>
        <Stepper
          // A change of unit discards any text that is still being typed.
          key={value.unit}
          label={t('foods.amount.title')}
          size="large"
          value={value.quantity}
          unit={isMetric ? value.unit : undefined}
          onChange={(quantity) => onChange(resizePortion(value, quantity))}
          {...(isMetric ? METRIC_RANGE : HOUSEHOLD_RANGE)}
        />
        {!isMetric && (
          <Text variant="caption" color="textSecondary" align="center">
            {formatWeighedPortion(value)}
          </Text>
        )}
      </Column>
      <ChipRow variant="center">
        {listChoices(portions, value.grams !== null).map((portion, index) => (
          <Chip
            key={formatPortion(portion)}
            label={index === 0 ? formatWeighedPortion(portion) : formatPortion(portion)}
            isSelected={portion.unit === value.unit && portion.quantity === value.quantity}
            onPress={() => onChange(portion)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { alignSelf: 'center', width: '100%', maxWidth: 280 },
});
