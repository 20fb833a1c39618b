import { createLiveActivity, createWidget } from 'expo-widgets';
import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';

import { skipUnchangedTimelines } from './homeWidgets';
import * as iosServices from './widgetServices';
import { listWidgetCases } from '../../dev/testing/homeWidgetBuilders';

jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn(), createWidget: jest.fn() }));
jest.mock('./storage', () => ({
  storage: jest.requireActual('../../dev/fakes/memoryStorage').createMemoryStorage(),
}));

const [signedOutCase, unassignedCase] = listWidgetCases();

describe('on iOS', () => {
  const state = { url: 'chalkline://workout', rest: { startedAtMs: 0, endsAtMs: 90_000 } };

  function setUpLiveActivity({ instances = [], appState = 'active' } = {}) {
    const factory = { getInstances: () => instances, start: jest.fn() };
    jest.mocked(createLiveActivity).mockReturnValue(factory);
    AppState.currentState = appState;
    return { factory, service: iosServices.createLiveActivityService() };
  }

  test('starts a live activity that goes stale when the rest ends', async () => {
    const { factory, service } = setUpLiveActivity();

    await service.show(state);

    expect(factory.start).toHaveBeenCalledWith(
      expect.objectContaining(state),
      state.url,
      new Date(90_000),
    );
  });

  test('updates the activity from before a restart', async () => {
    const activity = { update: jest.fn() };
    const { factory, service } = setUpLiveActivity({ instances: [activity] });

    await service.show(state);

    expect(activity.update).toHaveBeenCalledTimes(1);
    expect(factory.start).not.toHaveBeenCalled();
  });

  test('starts no activity in the background', async () => {
    const { factory, service } = setUpLiveActivity({ appState: 'background' });

    await service.show(state);

    expect(factory.start).not.toHaveBeenCalled();
  });

  test('reports no error when live activities are turned off', async () => {
    const { factory, service } = setUpLiveActivity();
    factory.start.mockImplementation(() => {
      throw Object.assign(new Error(), { code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED' });
    });

    await expect(service.show(state)).resolves.toBeUndefined();
  });

  test('removes an ended activity from the lock screen at once', async () => {
    const activity = { end: jest.fn() };

    await setUpLiveActivity({ instances: [activity] }).service.end();

    expect(activity.end).toHaveBeenCalledWith('immediate');
  });

  test('reloads a widget only when its timeline changes', async () => {
    const widget = { updateTimeline: jest.fn() };
    jest.mocked(createWidget).mockReturnValue(widget);
    const service = skipUnchangedTimelines(iosServices.createHomeWidgetService());

    for (const { props } of [signedOutCase, signedOutCase, unassignedCase]) {
      await service.updateTimeline('ChartWidget1', [{ startsAtMs: 0, props }]);
    }

    expect(widget.updateTimeline).toHaveBeenCalledTimes(2);
  });
});

describe('on Android', () => {
  const nativeModule = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
  let service;
  let runWidgetTask;

  // The library chooses its native module when it is first imported.
  beforeAll(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    NativeModules.AndroidWidget = nativeModule;
    jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_key, getTask) => {
      runWidgetTask = getTask();
    });
    service = jest.requireActual('./widgetServices.android').createHomeWidgetService();
  });
  afterEach(() => jest.useRealTimers());

  const getDrawnTree = () => nativeModule.drawWidgetById.mock.lastCall[0].light;

  describe.each([0, 160, 340])('a widget %i wide', (width) => {
    test.each(listWidgetCases())('shows and links its content: $state', async ({ props, text }) => {
      nativeModule.getWidgetInfo.mockResolvedValue([{ widgetId: 1, width, height: 160 }]);

      await service.updateTimeline('ChartWidget1', [{ startsAtMs: 0, props }]);

      expect(JSON.stringify(getDrawnTree())).toContain(`"text":"${text}"`);
      expect(JSON.stringify(getDrawnTree())).not.toMatch(/NaN|undefined|null/);
      expect(getDrawnTree().props.clickActionData).toEqual({ uri: props.url });
    });
  });

  test('the periodic update draws the entry whose time has come', async () => {
    jest.useFakeTimers({ now: 0 });
    nativeModule.getWidgetInfo.mockResolvedValue([]);
    await service.updateTimeline('TodayWidget', [
      { startsAtMs: 0, props: signedOutCase.props },
      { startsAtMs: 1_000, props: unassignedCase.props },
    ]);

    jest.setSystemTime(1_000);
    await runWidgetTask({
      widgetAction: 'WIDGET_UPDATE',
      widgetName: 'TodayWidget',
      width: 160,
      height: 160,
    });

    expect(JSON.stringify(getDrawnTree())).toContain(unassignedCase.text);
  });
});
