import { View } from 'react-native';

import { formatWeekday, WEEKDAY_INDEXES } from './scheduleText';
import { Row, Text, Touchable } from '../../components';
import { createThemedStyles, radius, sizes } from '../../theme';

interface WeekdayCircleProps {
  index: number;
  isSelected: boolean;
  size: 'small' | 'large';
}

function WeekdayCircle({ index, isSelected, size }: WeekdayCircleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, styles[size], isSelected && styles.selected]}>
      <Text
        variant={size === 'small' ? 'badge' : 'label'}
        color={isSelected ? 'onPrimary' : 'textSecondary'}
      >
        {formatWeekday(index, 'weekdayNarrow')}
      </Text>
    </View>
  );
}

export function WeekdayRow({ weekdays }: { weekdays: number[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {WEEKDAY_INDEXES.map((index) => (
        <WeekdayCircle
          key={index}
          index={index}
          isSelected={weekdays.includes(index)}
          size="small"
        />
      ))}
    </View>
  );
}

interface WeekdayPickerProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const styles = useStyles();
  const toggleWeekday = (toggledIndex: number) =>
    onChange(WEEKDAY_INDEXES.filter((index) => value.includes(index) !== (index === toggledIndex)));

  return (
    <Row gap="none" style={styles.picker}>
      {WEEKDAY_INDEXES.map((index) => (
        <Touchable
          key={index}
          role="checkbox"
          aria-checked={value.includes(index)}
          accessibilityLabel={formatWeekday(index, 'weekday')}
          onPress={() => toggleWeekday(index)}
          style={styles.target}
        >
          <WeekdayCircle index={index} isSelected={value.includes(index)} size="large" />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  // On a narrow phone, seven full touch targets extend into the page's margins.
  picker: {
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAY_INDEXES.length * sizes.touchTarget,
  },
  target: { flex: 1, minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surfaceInset,
  },
  small: { width: 28, height: 28 },
  large: { width: 34, height: 34 },
  selected: { backgroundColor: colors.primary },
}));
