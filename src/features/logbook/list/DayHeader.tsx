import { useUnits } from '../../../api';
import { SectionHeader } from '../../../components';
import { calculateVolume, type Entry, sumNutrients } from '../../../entries';
import { t } from '../../../i18n';
import { formatQuantity, joinDetails, type LocalDate, type WeightUnit } from '../../../lib';
import { describeProtein } from '../summary/describeEntry';
import { formatDayName } from '../summary/formatting';

interface DayHeaderProps {
  localDate: LocalDate;
  today: LocalDate;
  entries: Entry[];
}

/** Totals the meals among `entries` or, when there are none, the lifting. */
function describeTotals(entries: Entry[], units: WeightUnit): string | undefined {
  const meals = entries.flatMap((entry) => (entry.kind === 'meal' ? [entry.meal] : []));
  if (meals.length > 0) {
    const { kcal, proteinG } = sumNutrients(meals);
    return joinDetails(
      formatQuantity(kcal, t('logbook.units.kcal'), 0),
      proteinG > 0 && describeProtein(proteinG),
    );
  }
  const sets = entries.flatMap((entry) => (entry.kind === 'workout' ? entry.sets : []));
  const volume = calculateVolume(sets, units);
  if (volume === 0) return undefined;
  return t('logbook.summary.volume', { volume: formatQuantity(volume, units, 0) });
}

export function DayHeader({ localDate, today, entries }: DayHeaderProps) {
  const units = useUnits();

  return (
    <SectionHeader
      variant="list"
      title={formatDayName(localDate, today)}
      detail={describeTotals(entries, units)}
    />
  );
}
