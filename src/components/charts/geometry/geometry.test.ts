import fc from 'fast-check';

import { addLocalDays } from '../../../lib';
import { describeChart } from '../chartText';
import type { ChartData, ChartSeries } from '../types';
import { buildBarLayout } from './barLayout';
import { findNearestTarget } from './findNearestTarget';
import { buildHeatmapLayout } from './heatmapLayout';
import { buildLineLayout } from './lineLayout';
import { getValueTicks } from './valueAxis';

const START_DATE = '2026-06-01';
const SIZE = { width: 320, height: 120, variant: 'full' } as const;

/** Builds one point a day from START_DATE; a null is a day with no entry. */
function buildSeries(values: (number | null)[], overrides: Partial<ChartSeries> = {}): ChartSeries {
  const points = values.flatMap((value, index) =>
    value === null ? [] : [{ date: addLocalDays(START_DATE, index), value }],
  );
  return { label: 'Protein', unit: 'g', decimals: 0, isLevel: false, points, ...overrides };
}

function buildData(series: ChartSeries[], dayCount = 7): ChartData {
  return {
    startDate: START_DATE,
    endDate: addLocalDays(START_DATE, dayCount - 1),
    interval: 'day',
    series,
  };
}

function buildLine(series: ChartSeries) {
  return buildLineLayout(buildData([series]), SIZE).lines[0];
}

function countSubpaths(path = '') {
  return path.split('M').length - 1;
}

describe('getValueTicks', () => {
  test.each([
    { values: [81.2, 83.8], decimals: 1, expected: [81, 82.5, 84] },
    { values: [137, 151.7], decimals: 1, expected: [136, 144, 152] },
    { values: [0, 1], decimals: 0, expected: [0, 1, 2] },
    { values: [80, 80], decimals: 1, expected: [78, 80, 82] },
    { values: [-3, 4], decimals: 0, expected: [-3, 1, 5] },
    { values: [], decimals: 0, expected: [0, 1, 2] },
  ])('returns $expected for $values', ({ values, decimals, expected }) => {
    expect(getValueTicks(values, decimals)).toEqual(expected);
  });

  test('returns ascending ticks that enclose any values', () => {
    const tenths = fc.integer({ min: -100_000, max: 1_000_000 }).map((value) => value / 10);
    fc.assert(
      fc.property(fc.array(tenths, { minLength: 1 }), (values) => {
        const [low, middle, high] = getValueTicks(values, 1);
        return (
          low < middle && middle < high && values.every((value) => value >= low && value <= high)
        );
      }),
      { seed: 1 },
    );
  });
});

describe('buildLineLayout', () => {
  test.each([
    ['no points', []],
    ['one point', [150]],
    ['a flat series', [150, 150, 150]],
    ['365 points', Array.from({ length: 365 }, (_, index) => 100 + (index % 50))],
  ])('keeps %s inside the plot', (_name, values) => {
    const { plot, lines } = buildLineLayout(buildData([buildSeries(values)], 365), SIZE);

    const pointsInPlot = lines[0]?.points.filter(
      ({ x, y }) => x >= plot.left && x <= plot.right && y >= plot.top && y <= plot.bottom,
    );

    expect(pointsInPlot).toHaveLength(values.length);
  });

  test('breaks the line at a day with no entry', () => {
    expect(countSubpaths(buildLine(buildSeries([1, 2, null, 3, 4]))?.linePath)).toBe(2);
  });

  test('connects the readings of a level across days with no entry', () => {
    expect(
      countSubpaths(buildLine(buildSeries([1, 2, null, 3, 4], { isLevel: true }))?.linePath),
    ).toBe(1);
  });

  test('draws a point between two gaps as a dot', () => {
    expect(buildLine(buildSeries([1, 2, null, 3, null, 4, 5]))?.isolatedPoints).toHaveLength(1);
  });

  test('omits a distant goal rather than flattening a level', () => {
    expect(buildLine(buildSeries([84, 82], { isLevel: true, goal: 70 }))?.goalY).toBeNull();
  });

  test('gives a second unit its own axis', () => {
    const series = [buildSeries([100, 200]), buildSeries([80, 82], { unit: 'kg' })];

    const { valueLabels } = buildLineLayout(buildData(series), SIZE);

    expect(valueLabels.map((label) => label.text).join(' ')).toBe('100 160 220 80 81 82 g kg');
  });
});

describe('buildBarLayout', () => {
  test('measures bars from zero', () => {
    const { barSeries } = buildBarLayout(buildData([buildSeries([100, 200])]), SIZE);

    const [shortHeight = 0, tallHeight = 0] = barSeries[0]?.bars.map((bar) => bar.height) ?? [];

    expect(tallHeight / shortHeight).toBeCloseTo(2);
  });

  test('draws a logged zero but not a day with no entry', () => {
    const { barSeries } = buildBarLayout(buildData([buildSeries([0, null])]), SIZE);

    expect(barSeries[0]?.bars).toMatchObject([{ date: START_DATE, height: 2 }]);
  });

  test('keeps a goal above every bar inside the plot', () => {
    const { plot, barSeries } = buildBarLayout(buildData([buildSeries([20], { goal: 160 })]), SIZE);

    expect(barSeries[0]?.goalY).toBeGreaterThanOrEqual(plot.top);
  });
});

describe('buildHeatmapLayout', () => {
  test.each([7, 30, 90, 365])('gives each of %i days its own cell', (dayCount) => {
    const { cells } = buildHeatmapLayout(buildData([], dayCount), buildSeries([]), SIZE.width);

    expect(new Set(cells.map(({ x, y }) => `${x},${y}`)).size).toBe(dayCount);
  });

  test.each([
    { values: [5, null, 20], expected: [0.35, 0, 1] },
    { values: [1, 0, 1], expected: [1, 0, 1] },
  ])('shades $values as $expected', ({ values, expected }) => {
    const { cells } = buildHeatmapLayout(buildData([], 3), buildSeries(values), SIZE.width);

    expect(cells.map((cell) => cell.intensity)).toEqual(expected);
  });

  test('has a cell for the day on which Berlin changes its clocks', () => {
    const range = { startDate: '2027-03-27', endDate: '2027-03-29' };

    const { cells } = buildHeatmapLayout(range, buildSeries([]), SIZE.width);

    expect(cells.map((cell) => cell.date)).toEqual(['2027-03-27', '2027-03-28', '2027-03-29']);
    expect(new Set(cells.map((cell) => cell.x)).size).toBe(3);
  });
});

test.each([
  ['x', '2026-06-01'],
  ['xy', '2026-06-02'],
] as const)('findNearestTarget along %s selects %s', (axes, expectedDate) => {
  const targets = [
    { date: '2026-06-01', x: 10, y: 100 },
    { date: '2026-06-02', x: 30, y: 0 },
  ];

  expect(findNearestTarget(targets, { x: 12, y: 0 }, axes)?.date).toBe(expectedDate);
});

test.each([
  [[], /^Protein: nothing logged\.$/],
  [[150], /^Protein: 150 g on .*June.*\. Goal 160 g\.$/],
  [[150, 120, 170, 160], /from 150 g on .* to 160 g on .*\. Lowest 120 g, highest 170 g\./],
])('describeChart summarizes %j', (values, expectedSummary) => {
  expect(describeChart(buildData([buildSeries(values, { goal: 160 })]))).toMatch(expectedSummary);
});
