import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';
import { FakeNetworkService } from '../../dev/fakes/FakeNetworkService';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

const EVENT: Sentry.ErrorEvent = {
  type: undefined,
  exception: { values: [{ type: 'TypeError', value: 'weight 81.4 is invalid' }] },
  extra: { note: 'weight 81.4' },
};

function startReporter() {
  const network = new FakeNetworkService();
  createCrashReporter('https://key@sentry.invalid/1', network);
  const beforeSend = jest.mocked(Sentry.init).mock.lastCall?.[0].beforeSend;
  return { network, prepareEvent: () => beforeSend?.(EVENT, {}) };
}

beforeEach(() => jest.clearAllMocks());

test('stays off without a DSN', () => {
  createCrashReporter(undefined, new FakeNetworkService());

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('sends an error’s type without its text', () => {
  const report = JSON.stringify(startReporter().prepareEvent());

  expect(report).toContain('TypeError');
  expect(report).not.toContain('81.4');
});

test('drops a report while offline', () => {
  const { network, prepareEvent } = startReporter();

  network.setOnline(false);

  expect(prepareEvent()).toBeNull();
});
