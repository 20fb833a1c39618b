const { performance: nodePerformance } = require('node:perf_hooks');

// msw parses a request's URL for each handler, which is slow with Expo's polyfill.
globalThis.URL = require('node:url').URL;
globalThis.URLSearchParams = require('node:url').URLSearchParams;

// React Native's preset makes `performance.now` a mock, which stores each of React's many calls.
globalThis.performance.now = () => nodePerformance.now();

// Each file starts at the same local noon, so no result depends on the hour or the weekday.
jest.useFakeTimers({
  now: new Date('2027-01-08T12:00'),
  advanceTimers: 5,
  doNotFake: [
    'cancelAnimationFrame',
    'clearImmediate',
    'clearInterval',
    'clearTimeout',
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
    'requestAnimationFrame',
    'setImmediate',
    'setInterval',
    'setTimeout',
  ],
});

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ isLoaded: () => true, useFonts: () => [true, null] }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: process.env.TZ }],
  getLocales: () => [{ languageTag: 'en-GB' }],
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
