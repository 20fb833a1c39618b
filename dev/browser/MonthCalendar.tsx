import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  format,
  getISODay,
  isSameDay,
  isSameMonth,
  setDate,
} from 'date-fns';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton, Row, Text, Touchable } from '../../src/components';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { createThemedStyles, radius, sizes } from '../../src/theme';

const DAYS_PER_WEEK = 7;
const WEEK_COUNT = 6;

/** Returns six weeks from the Monday that starts the month of `date`, at the time of `date`. */
function listGridDates(date: Date): Date[] {
  const firstOfMonth = setDate(date, 1);
  return Array.from({ length: WEEK_COUNT * DAYS_PER_WEEK }, (_, index) =>
    addDays(firstOfMonth, index + 1 - getISODay(firstOfMonth)),
  );
}

export function MonthCalendar({ value, onChange, minimumDate, maximumDate }: DateTimePickerProps) {
  const styles = useStyles();
  const [month, setMonth] = useState(value);
  const dates = listGridDates(month);
  const isOutOfRange = (date: Date) =>
    differenceInCalendarDays(date, minimumDate ?? date) < 0 ||
    differenceInCalendarDays(date, maximumDate ?? date) > 0;

  return (
    <>
      <Row>
        <Text variant="subheading" fill>
          {format(month, 'MMMM yyyy')}
        </Text>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous month"
          onPress={() => setMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next month"
          onPress={() => setMonth(addMonths(month, 1))}
        />
      </Row>
      <Row wrap gap="none" style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map((date) => (
          <View key={date.getDay()} style={styles.cell}>
            <Text variant="overline" color="textSecondary">
              {format(date, 'EEEEE')}
            </Text>
          </View>
        ))}
        {dates.map((date) => {
          const isSelected = isSameDay(date, value);
          const color = isSameMonth(date, month) ? 'textPrimary' : 'textSecondary';
          return (
            <Touchable
              key={date.getTime()}
              accessibilityLabel={format(date, 'd MMMM yyyy')}
              aria-selected={isSelected}
              isDisabled={isOutOfRange(date)}
              onPress={() => onChange(date)}
              style={[styles.cell, isSelected && styles.selected]}
            >
              <Text variant="bodyMedium" color={isSelected ? 'onPrimary' : color}>
                {date.getDate()}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // In a narrow window, the grid extends into the page margins to keep each day a full target.
  grid: { alignSelf: 'center', width: '100%', minWidth: DAYS_PER_WEEK * sizes.touchTarget },
  cell: {
    width: `${100 / DAYS_PER_WEEK}%`,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { borderRadius: radius.field, backgroundColor: colors.primary },
}));
