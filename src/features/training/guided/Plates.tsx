import { View } from 'react-native';

import { Row, Text } from '../../../components';
import { t } from '../../../i18n';
import { groupBy, type WeightUnit } from '../../../lib';
import { createThemedStyles } from '../../../theme';
import { formatLoadNumber } from '../format';
import { calculatePlates, PLATE_LOADS } from '../progression/loads';

const MAX_PLATE_HEIGHT = 52;
const MIN_PLATE_HEIGHT = 12;
const MAX_DRAWN_COUNT = 8;
const MAX_LISTED_REPEATS = 2;

/** "20 + 20 + 1.25", "4 × 20 + 10" */
function formatPlates(plates: number[]): string {
  return [...groupBy(plates, formatLoadNumber)]
    .flatMap(([label, { length }]) =>
      length > MAX_LISTED_REPEATS ? `${length} × ${label}` : Array(length).fill(label),
    )
    .join(' + ');
}

function getPlateSize(plate: number, unit: WeightUnit) {
  const scale = Math.sqrt(plate / Math.max(...PLATE_LOADS[unit]));
  return {
    width: 5 + 9 * scale,
    height: MIN_PLATE_HEIGHT + (MAX_PLATE_HEIGHT - MIN_PLATE_HEIGHT) * scale,
  };
}

/** One end of a barbell that is loaded to `load`. */
export function Plates({ load, unit }: { load: number; unit: WeightUnit }) {
  const styles = useStyles();
  const plates = calculatePlates(load, unit);

  return (
    <Row wrap justify="space-between">
      <Row aria-hidden gap="xxs" style={styles.barbell}>
        <View style={[styles.bar, styles.shaft]} />
        {plates?.slice(0, MAX_DRAWN_COUNT).map((plate, index) => (
          <View key={index} style={[styles.plate, getPlateSize(plate, unit)]} />
        ))}
        <View style={styles.bar} />
      </Row>
      <Text variant="caption" color="textSecondary">
        {plates?.length ? (
          <>
            {t('training.plates.eachSide')}{' '}
            <Text variant="captionStrong">{formatPlates(plates)}</Text>
          </>
        ) : (
          t(plates ? 'training.plates.emptyBar' : 'training.plates.noMatch')
        )}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  barbell: { height: MAX_PLATE_HEIGHT },
  bar: {
    width: 18,
    height: 8,
    borderRadius: 3,
    backgroundColor: colors.textSecondary,
    opacity: 0.45,
  },
  shaft: { width: 34 },
  plate: { borderRadius: 4, backgroundColor: colors.brand },
}));
