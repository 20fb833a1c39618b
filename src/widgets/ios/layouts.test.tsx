import * as components from '@expo/ui/swift-ui';
import * as modifiers from '@expo/ui/swift-ui/modifiers';
import { runInNewContext } from 'node:vm';

import { HomeWidget } from './HomeWidget';
import { WorkoutActivity } from './WorkoutActivity';
import { listWidgetCases } from '../../../dev/testing/homeWidgetBuilders';
import { THEMES } from '../../theme';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: (_moduleName, viewName) => viewName,
}));

function createNode(type, props) {
  return typeof type === 'function' ? type(props) : { type, props };
}

/** Evaluates a layout's source as the widget extension does: without its module's scope. */
function renderLayout(source, props, environment = {}) {
  const jsxRuntime = { _jsx: createNode, _jsxs: createNode };
  const layout = runInNewContext(`(${source})`, { ...components, ...modifiers, ...jsxRuntime });
  return layout(JSON.parse(JSON.stringify(props)), environment);
}

function findProps(node, type) {
  if (!node?.props) return [];
  const descendants = [node.props.children]
    .flat(Infinity)
    .flatMap((child) => findProps(child, type));
  return node.type === type ? [node.props, ...descendants] : descendants;
}

function listTexts(node) {
  return findProps(node, 'TextView').map(({ text }) => text);
}

describe.each(['systemSmall', 'systemMedium'])('a %s widget', (widgetFamily) => {
  test.each(listWidgetCases())('shows and links its content: $state', ({ props, text }) => {
    const root = renderLayout(HomeWidget, props, { widgetFamily });

    expect(listTexts(root)).toContain(text);
    expect(root.props.modifiers).toContainEqual({ $type: 'widgetURL', url: props.url });
  });
});

test('a widget with no props shows a placeholder', () => {
  expect(renderLayout(HomeWidget, {}).type).toBe('ImageView');
});

describe('the live activity', () => {
  const restingProps = {
    colors: THEMES.dark.summaryColors,
    exerciseName: 'Bench press',
    detail: 'Set 3 of 3 · 102.5 kg × 5',
    startedAtMs: 1_000,
    progress: 0.25,
    rest: { startedAtMs: 10_000, endsAtMs: 100_000 },
  };

  function findTimer(node) {
    return findProps(node, 'TextView').find(({ timerInterval }) => timerInterval);
  }

  test.each(['banner', 'expandedBottom'])('names the exercise and set in %s', (region) => {
    const texts = listTexts(renderLayout(WorkoutActivity, restingProps)[region]);

    expect(texts).toEqual(expect.arrayContaining(['Bench press', 'Set 3 of 3 · 102.5 kg × 5']));
  });

  test.each(['banner', 'expandedBottom', 'compactTrailing'])(
    'counts a rest down in %s',
    (region) => {
      expect(findTimer(renderLayout(WorkoutActivity, restingProps)[region])).toMatchObject({
        countsDown: true,
        timerInterval: { lower: 10_000, upper: 100_000 },
      });
    },
  );

  test.each([
    ['during a set', { ...restingProps, rest: null }, {}],
    ['when a rest ends while the app is suspended', restingProps, { isStale: true }],
  ])('shows the workout’s time and progress %s', (_description, props, environment) => {
    const { banner } = renderLayout(WorkoutActivity, props, environment);

    expect(findTimer(banner)).toMatchObject({ countsDown: false, timerInterval: { lower: 1_000 } });
    expect(findProps(banner, 'ProgressView')).toMatchObject([{ value: 0.25 }]);
  });
});
