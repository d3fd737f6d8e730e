import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, launchApp, launchHeadless, storeSession } from './support/releaseEntry.js';
import { createSnapshot } from './support/snapshots.js';

test('a fatal error is stored before React Native ends the app', async () => {
  const { ErrorUtils } = globalThis;
  const endApp = jest.fn(() => AsyncStorage.getItem('v1/errorReports'));
  ErrorUtils.setGlobalHandler(endApp);
  await launchHeadless();

  ErrorUtils.getGlobalHandler()(new RangeError('Invalid time value'), true);
  await advanceTime();

  expect(JSON.parse(await endApp.mock.results[0].value)).toMatchObject([
    { source: 'uncaught', name: 'RangeError' },
  ]);
});

test('unreadable storage shows Reopen in place of the splash screen, and Reopen recovers', async () => {
  await storeSession(createSnapshot());
  const getItem = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockRejectedValue(new Error('database is locked'));
  await launchApp();
  AsyncStorage.getItem.mockImplementation(getItem);

  fireEvent.press(screen.getByRole('button', { name: 'Reopen' }));
  await advanceTime();

  expect(screen.getByRole('switch', { name: 'Online' })).toBeTruthy();
});
