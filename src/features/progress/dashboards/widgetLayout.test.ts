import { groupWidgetRows, insertWidget } from './widgetLayout';
import { buildWidget } from '../../../../dev/testing/progressBuilders';

const WIDGET_CONFIGS = {
  stat: { type: 'stat' },
  week: { type: 'bar', range: '7d' },
  month: { type: 'line', range: '30d' },
} as const;

test.each([
  { names: ['stat', 'stat', 'week'], expectedRowSizes: [1, 2] },
  { names: ['month', 'week', 'month', 'week'], expectedRowSizes: [1, 1, 1, 1] },
  { names: ['month', 'stat', 'stat', 'stat'], expectedRowSizes: [1, 2, 1] },
] as const)('groups $names into rows of $expectedRowSizes', ({ names, expectedRowSizes }) => {
  const rows = groupWidgetRows(
    names.map((name) => buildWidget(WIDGET_CONFIGS[name])),
    { fitsWeekPlot: true, fitsStat: true },
  );

  expect(rows.map((row) => row.length)).toEqual(expectedRowSizes);
});

test('gives each stat its own row when half a row is too narrow', () => {
  const widgets = [1, 2, 3].map(() => buildWidget(WIDGET_CONFIGS.stat));

  expect(groupWidgetRows(widgets, { fitsWeekPlot: true, fitsStat: false })).toHaveLength(3);
});

test.each([
  { id: 'c', index: 0, expectedIds: ['c', 'a', 'b'] },
  { id: 'a', index: 1, expectedIds: ['b', 'a', 'c'] },
  { id: 'd', index: 3, expectedIds: ['a', 'b', 'c', 'd'] },
])('puts widget $id at index $index', ({ id, index, expectedIds }) => {
  const widgets = ['a', 'b', 'c'].map((widgetId) => buildWidget({ id: widgetId }));

  expect(insertWidget(widgets, buildWidget({ id }), index).map((widget) => widget.id)).toEqual(
    expectedIds,
  );
});
