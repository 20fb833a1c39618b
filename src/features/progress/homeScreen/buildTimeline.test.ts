import { buildChartContent, buildNutritionContent } from './buildContent';
import { buildTimeline } from './buildTimeline';
import { buildWidgetData, listWidgetCases } from '../../../../dev/testing/homeWidgetBuilders';
import { buildChart } from '../../../../dev/testing/progressBuilders';
import { THEMES } from '../../../theme';

const COLORS = THEMES.dark.summaryColors;
const FRIDAY = '2027-01-08';
const TOTALS = { kcal: 1150, proteinG: 200, carbsG: 0, fatG: 0 };

/** Returns the content of a chart from `startDate` to Friday, as shown on `date`. */
function buildContent(
  type,
  valuesByDate,
  { startDate = '2027-01-02', date = FRIDAY, interval = 'day', goal = null } = {},
) {
  const chart = buildChart({ type, metricKeys: ['protein_g'], range: '7d', aggregation: 'avg' });
  const points = Object.entries(valuesByDate).map(([pointDate, value]) => ({
    date: pointDate,
    value,
    isGoalMet: goal && value >= goal,
  }));
  const series = [{ ...chart.series[0], points, goal }];
  return buildChartContent(
    { ...chart, startDate, endDate: FRIDAY, interval, series },
    date,
    COLORS,
  );
}

describe('today', () => {
  test('shows each total against its target, with progress capped at full', () => {
    const { calories, macros } = buildNutritionContent(TOTALS, { kcal: 2300, proteinG: 160 });

    expect(calories).toMatchObject({ value: '1,150', unit: 'of 2,300 kcal', progress: 0.5 });
    expect(macros[0]).toEqual({ label: 'Protein', value: '200', unit: '/ 160 g', progress: 1 });
  });

  test('shows plain totals without targets', () => {
    const { calories } = buildNutritionContent(TOTALS, {});

    expect(calories).toMatchObject({ value: '1,150', unit: 'kcal today', progress: 0 });
  });

  test('rolls over at local midnight, also across a clock change', () => {
    const getNutrientTotals = (date) => ({ ...TOTALS, kcal: date === '2027-03-27' ? 900 : 0 });
    const data = { ...buildWidgetData(), getNutrientTotals };

    const entries = buildTimeline('TodayWidget', data, '2027-03-27').map(
      ({ startsAtMs, props }) => [new Date(startsAtMs).toISOString(), props.content.calories.value],
    );

    expect(entries).toEqual([
      ['2027-03-26T23:00:00.000Z', '900'],
      ['2027-03-27T23:00:00.000Z', '0'],
      ['2027-03-28T22:00:00.000Z', '0'],
    ]);
  });
});

describe('a chart', () => {
  test('of a stat has its value and change, and no plot', () => {
    expect(buildContent('stat', { [FRIDAY]: 80 })).toStrictEqual({
      type: 'metric',
      label: 'Protein',
      value: '80',
      unit: 'g',
      change: expect.stringMatching(/^↓ 2\sg$/),
      range: '7 days',
    });
  });

  test('with no points says that nothing is logged', () => {
    expect(buildContent('line', {})).toMatchObject({ type: 'message', title: 'Protein' });
  });

  test('places a line by date and stretches it over its own values', () => {
    const { plot } = buildContent('line', { '2027-01-05': 82, [FRIDAY]: 81 });

    expect(plot.lines[0].points).toEqual([
      { x: 0.5, y: 0.92 },
      { x: 1, y: 0.15 },
    ]);
  });

  test('has no bar on a day with no entry, and a short one for a logged zero', () => {
    const { plot } = buildContent('bar', { [FRIDAY]: 0 });

    expect(plot.bars.map(({ y }) => y)).toEqual([0, 0, 0, 0, 0, 0, 0.03]);
  });

  test('dims only the bars that miss the goal', () => {
    const { plot } = buildContent('bar', { '2027-01-07': 100, [FRIDAY]: 160 }, { goal: 160 });

    expect(plot.bars.slice(-2).map(({ color }) => color)).toEqual([
      `${COLORS.brand}4d`,
      `${COLORS.brand}ff`,
    ]);
  });

  test('keeps a weekly bar whose Monday precedes the range', () => {
    const { plot } = buildContent(
      'bar',
      { '2026-10-05': 5 },
      { startDate: '2026-10-11', interval: 'week' },
    );

    expect(plot.bars[0].y).toBe(0.98);
  });

  test.each([
    ['a week', '2027-01-02', 1, 7],
    ['a month', '2026-12-10', 5, 7],
    ['a year', '2026-01-09', 7, 20],
  ])('lays out a heatmap of %s', (_range, startDate, rowCount, columnCount) => {
    const { cellColors } = buildContent('heatmap', { [FRIDAY]: 1 }, { startDate }).plot;

    expect(cellColors.map((row) => row.length)).toEqual(Array(rowCount).fill(columnCount));
  });

  test('moves its bars along on the next day', () => {
    const { plot } = buildContent(
      'bar',
      { '2027-01-02': 500, [FRIDAY]: 100 },
      { date: '2027-01-09' },
    );

    expect(plot.labels.join('')).toBe('SMTWTFS');
    expect(plot.bars.map(({ y }) => y)).toEqual([0, 0, 0, 0, 0, 0.98, 0]);
  });

  test('dates its headline value on a later day', () => {
    const { range } = buildContent('stat', { [FRIDAY]: 80 }, { date: '2027-01-09' });

    expect(range).toBe('7 days to 8 Jan');
  });
});

test.each(listWidgetCases())('props are a valid property list: $state', ({ props }) => {
  const json = JSON.stringify(props, (_key, value) => value ?? null);

  expect(json).not.toContain('null');
});
