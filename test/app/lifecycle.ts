import { format } from 'node:util';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCalendars, useLocales } from 'expo-localization';

// React's development build captures a stack trace for every element, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

const storageFunctions = Object.entries(AsyncStorage)
  .filter(([, value]) => jest.isMockFunction(value))
  .map(([name, mock]) => [name, mock.getMockImplementation()]);

let consoleMessages = [];

beforeEach(async () => {
  // Far from UTC, so that code which takes a UTC date for the local one fails.
  setTimeZone('Pacific/Auckland');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance', 'hrtime'] });
  jest.clearAllMocks();
  // A test injects storage faults with mockImplementation, which must not outlive it.
  for (const [name, implementation] of storageFunctions) AsyncStorage[name] = jest.fn(implementation);
  await AsyncStorage.clear();
  useLocales.mockReturnValue([{ languageCode: 'en' }]);
  useCalendars.mockReturnValue([{ firstWeekday: 1, uses24hourClock: false }]);

  // Any warning fails its test. A test that expects one replaces the implementation.
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...values) => consoleMessages.push(format(...values)));
  }
});

afterEach(() => {
  jest.clearAllTimers();
  expect(consoleMessages).toEqual([]);
});
