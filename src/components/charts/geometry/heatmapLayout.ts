import { scaleQuantile } from 'd3-scale';

import type { LocalDate } from '../../../lib';
import { addLocalDays, countDaysBetween, formatDate, getWeekStart } from '../../../lib';
import type { AxisLabel, ChartSeries, DateRange, Position, TouchTarget } from '../types';
import { DAYS_PER_WEEK, listDates } from './dateAxis';

const INTENSITIES = [0.35, 0.55, 0.78, 1];
const MAX_MONTH_GRID_WEEKS = 6;
/** A year wraps into two bands, which keeps its cells large enough to read. */
const MAX_BAND_WEEKS = 27;
const MONTH_GRID_ROW_HEIGHT = 28;
const MAX_BAND_ROW_HEIGHT = 22;
const BAND_TOP_PADDING = 6;
const LABEL_HEIGHT = 20;
const WEEKDAY_LABEL_WIDTH = 18;
const WEEK_LABEL_WIDTH = 46;
const LABELED_WEEKDAY_INDEXES = [0, 2, 4];

/** `x` and `y` are the cell's center. `intensity` is 0 for a date with nothing logged. */
interface HeatmapCell extends TouchTarget {
  intensity: number;
}

interface Grid {
  columnWidth: number;
  rowHeight: number;
  height: number;
  labels: AxisLabel[];
  getCellCenter: (date: LocalDate) => Position;
}

interface HeatmapLayout extends Omit<Grid, 'getCellCenter'> {
  cells: HeatmapCell[];
}

function getCellIndexes(firstDate: LocalDate, date: LocalDate) {
  const dayIndex = countDaysBetween(firstDate, date);
  return {
    weekIndex: Math.floor(dayIndex / DAYS_PER_WEEK),
    weekdayIndex: dayIndex % DAYS_PER_WEEK,
  };
}

function buildRowLabel(text: string, { y }: Position): AxisLabel {
  return { text, x: 0, y, anchor: 'start' };
}

/** Lays out each week as a row, like a wall calendar. */
function buildMonthGrid(weekStarts: LocalDate[], firstDate: LocalDate, width: number): Grid {
  const columnWidth = Math.max(0, width - WEEK_LABEL_WIDTH) / DAYS_PER_WEEK;
  const getCellCenter = (date: LocalDate) => {
    const { weekIndex, weekdayIndex } = getCellIndexes(firstDate, date);
    return {
      x: WEEK_LABEL_WIDTH + (weekdayIndex + 0.5) * columnWidth,
      y: LABEL_HEIGHT + (weekIndex + 0.5) * MONTH_GRID_ROW_HEIGHT,
    };
  };
  const firstWeek = listDates({
    startDate: firstDate,
    endDate: addLocalDays(firstDate, DAYS_PER_WEEK - 1),
  });
  const weekdayLabels = firstWeek.map((date): AxisLabel => ({
    text: formatDate(date, 'weekdayNarrow'),
    x: getCellCenter(date).x,
    y: LABEL_HEIGHT / 2,
    anchor: 'middle',
  }));
  const weekLabels = weekStarts.map((date) =>
    buildRowLabel(formatDate(date, 'short'), getCellCenter(date)),
  );
  return {
    columnWidth,
    rowHeight: MONTH_GRID_ROW_HEIGHT,
    height: LABEL_HEIGHT + weekStarts.length * MONTH_GRID_ROW_HEIGHT,
    labels: [...weekdayLabels, ...weekLabels],
    getCellCenter,
  };
}

/** Lays out each week as a column, with month names below. */
function buildBandGrid(mondays: LocalDate[], firstDate: LocalDate, width: number): Grid {
  const bandCount = Math.ceil(mondays.length / MAX_BAND_WEEKS);
  const columnCount = Math.ceil(mondays.length / bandCount);
  const columnWidth = Math.max(0, width - WEEKDAY_LABEL_WIDTH) / columnCount;
  const rowHeight = Math.min(columnWidth, MAX_BAND_ROW_HEIGHT);
  const bandHeight = BAND_TOP_PADDING + rowHeight * DAYS_PER_WEEK + LABEL_HEIGHT;
  const getCellCenter = (date: LocalDate) => {
    const { weekIndex, weekdayIndex } = getCellIndexes(firstDate, date);
    const bandTop = Math.floor(weekIndex / columnCount) * bandHeight + BAND_TOP_PADDING;
    return {
      x: WEEKDAY_LABEL_WIDTH + ((weekIndex % columnCount) + 0.5) * columnWidth,
      y: bandTop + (weekdayIndex + 0.5) * rowHeight,
    };
  };

  const weekdayLabels = mondays
    .filter((_, weekIndex) => weekIndex % columnCount === 0)
    .flatMap((monday) => LABELED_WEEKDAY_INDEXES.map((index) => addLocalDays(monday, index)))
    .map((date) => buildRowLabel(formatDate(date, 'weekdayNarrow'), getCellCenter(date)));
  const monthLabels = mondays
    .map((monday) => addLocalDays(monday, DAYS_PER_WEEK - 1))
    .filter((sunday) => Number(sunday.slice(-2)) <= DAYS_PER_WEEK)
    .map((sunday): AxisLabel => {
      const { x, y } = getCellCenter(sunday);
      const isAtRightEdge = width - x < WEEKDAY_LABEL_WIDTH;
      return {
        text: formatDate(sunday, 'month'),
        x: isAtRightEdge ? width : x,
        y: y + (rowHeight + LABEL_HEIGHT) / 2,
        anchor: isAtRightEdge ? 'end' : 'middle',
      };
    });
  return {
    columnWidth,
    rowHeight,
    height: bandCount * bandHeight,
    labels: [...weekdayLabels, ...monthLabels],
    getCellCenter,
  };
}

function buildGrid(range: DateRange, width: number): Grid {
  if (countDaysBetween(range.startDate, range.endDate) < DAYS_PER_WEEK) {
    return buildMonthGrid([range.startDate], range.startDate, width);
  }
  const firstMonday = getWeekStart(range.startDate);
  const mondays = listDates({ startDate: firstMonday, endDate: range.endDate }, DAYS_PER_WEEK);
  return mondays.length <= MAX_MONTH_GRID_WEEKS
    ? buildMonthGrid(mondays, firstMonday, width)
    : buildBandGrid(mondays, firstMonday, width);
}

export function getIntensitiesByDate({
  points,
  secondaryPoints = [],
}: ChartSeries): Map<LocalDate, number> {
  const shadedPoints = (secondaryPoints.length > 0 ? secondaryPoints : points).filter(
    (point) => point.value !== 0,
  );
  const values = shadedPoints.map((point) => point.value);
  // Shading by rank keeps one outlier from giving every other day the same color.
  const getIntensity = scaleQuantile([...new Set(values)], INTENSITIES);
  return new Map(shadedPoints.map((point) => [point.date, getIntensity(point.value)]));
}

export function buildHeatmapLayout(
  range: DateRange,
  series: ChartSeries,
  width: number,
): HeatmapLayout {
  const { getCellCenter, ...grid } = buildGrid(range, width);
  const intensitiesByDate = getIntensitiesByDate(series);
  const cells = listDates(range).map((date) => ({
    date,
    ...getCellCenter(date),
    intensity: intensitiesByDate.get(date) ?? 0,
  }));
  return { ...grid, cells };
}
