import type {
  Chart,
  ChartConfig,
  DashboardDetail,
  ExerciseSummary,
  Goal,
  Metric,
  WidgetDetail,
  WidgetInputRequest,
} from '../../src/api';
import { addLocalDays, createId, getToday } from '../../src/lib';

const PROTEIN: Metric = {
  key: 'protein_g',
  label: 'Protein',
  unit: 'g',
  decimals: 0,
  group: 'nutrition',
  entryKind: 'meal',
  subject: '',
  defaultAggregation: 'avg',
  isLevel: false,
  isDayCount: false,
};

export const METRICS: Metric[] = [
  PROTEIN,
  { ...PROTEIN, key: 'kcal', label: 'Calories', unit: 'kcal' },
  {
    ...PROTEIN,
    key: 'weight',
    label: 'Weight',
    unit: 'kg',
    decimals: 1,
    group: 'body',
    entryKind: 'weight',
    defaultAggregation: 'last',
    isLevel: true,
  },
];

const RANGE_DAY_COUNTS = { '7d': 7, '30d': 30, '90d': 90, '1y': 365 };

function getMetric(key: string): Metric {
  return METRICS.find((metric) => metric.key === key) ?? { ...PROTEIN, key };
}

export function buildChart({ type, metricKeys, range, aggregation }: ChartConfig): Chart {
  const metrics = metricKeys.map(getMetric);
  return {
    type,
    title: metrics.map((metric) => metric.label).join(', '),
    rangeLabel: `${RANGE_DAY_COUNTS[range]} days`,
    startDate: addLocalDays(getToday(), 1 - RANGE_DAY_COUNTS[range]),
    endDate: getToday(),
    interval: 'day',
    series: metrics.map((metric) => ({
      metric,
      aggregation,
      value: 80,
      valueUnit: metric.unit,
      change: { value: -2, unit: metric.unit, sentiment: 'neutral' },
      goal: null,
      points: [{ date: getToday(), value: 80, isGoalMet: null }],
      secondaryPoints: [],
    })),
  };
}

export function buildWidget(overrides: Partial<WidgetInputRequest> = {}): WidgetDetail {
  const config: ChartConfig = {
    type: 'line',
    metricKeys: ['weight'],
    range: '30d',
    aggregation: 'last',
    ...overrides,
  };
  return { id: createId(), ...config, chart: buildChart(config) };
}

export function buildDashboard(overrides: Partial<DashboardDetail> = {}): DashboardDetail {
  return { id: createId(), title: 'Overview', widgets: [], ...overrides };
}

export function buildGoal(
  { metric = 'protein_g', target = 160, ...overrides }: Partial<Goal> = {},
  progress: Partial<Goal['progress']> = {},
): Goal {
  const metricInfo = getMetric(metric);
  return {
    id: createId(),
    unit: metricInfo.unit,
    direction: 'atLeast',
    period: 'day',
    active: true,
    ...overrides,
    metric,
    target,
    metricInfo,
    progress: {
      target,
      current: null,
      remaining: null,
      fraction: 0,
      isMet: false,
      weeklyRate: null,
      projectedDate: null,
      metDayCount: 0,
      days: [],
      ...progress,
    },
  };
}

export function buildExerciseSummary(overrides: Partial<ExerciseSummary> = {}): ExerciseSummary {
  return {
    exercise: 'bench press',
    label: 'Bench press',
    unit: 'kg',
    estimatedOneRepMax: null,
    maxLoad: null,
    maxReps: null,
    maxDistanceM: null,
    maxDurationSec: null,
    lastDate: getToday(),
    isNew: false,
    isPlateau: false,
    ...overrides,
  };
}
