import { expect, jest, test } from '@jest/globals';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { location } from '../../app/device/location.js';

async function executeTask(body, handleFixes) {
  location.setFixHandler(handleFixes);
  const [, taskExecutor] = defineTask.mock.lastCall;
  await taskExecutor(body);
}

test.each([
  [{ granted: false, status: 'undetermined' }, false, 'undetermined'],
  [{ granted: false, status: 'denied' }, false, 'denied'],
  [{ granted: true, android: { accuracy: 'coarse' } }, true, 'denied'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, true, 'denied'],
  [{ granted: true, android: { accuracy: 'fine' } }, false, 'whileInUse'],
  [{ granted: true, ios: { accuracy: 'full' } }, true, 'always'],
])('foreground %j with background %j is %s', async (foreground, granted, expected) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(foreground);
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted });
  expect(await location.getPermission()).toBe(expected);
});

test('updates run as a foreground service, every 5 s, also while parked', async () => {
  await location.startUpdates();
  expect(Location.startLocationUpdatesAsync.mock.lastCall[1]).toMatchObject({
    foregroundService: { notificationTitle: expect.any(String) },
    timeInterval: 5000,
    pausesUpdatesAutomatically: false,
  });
});

test('updates have no distance filter on either platform', async () => {
  await location.startUpdates();
  const [, options] = Location.startLocationUpdatesAsync.mock.lastCall;
  expect(options.accuracy).toBe(Location.Accuracy.BestForNavigation);
  expect(options).not.toHaveProperty('distanceInterval');
});

test('stopping updates that are not running succeeds', async () => {
  Location.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));
  await expect(location.stopUpdates()).resolves.toBeUndefined();
});

test('the current fix is null when the receiver has none', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location unavailable'));
  expect(await location.getCurrentFix()).toBeNull();
});

test('a task error does not reach the fix handler', async () => {
  const handleFixes = jest.fn();
  const body = { data: null, error: { message: 'Location unknown' } };
  await Promise.all([executeTask(body, handleFixes), jest.runAllTimersAsync()]);
  expect(handleFixes).not.toHaveBeenCalled();
});

test('the task finishes only after a timer that the handler has set has fired', async () => {
  const events = [];
  const setTimer = () => setTimeout(() => events.push('timer fired'), 0);
  executeTask({ data: { locations: [] } }, setTimer).then(() => events.push('task finished'));
  await jest.runAllTimersAsync();
  expect(events).toEqual(['timer fired', 'task finished']);
});

test('a fix keeps Android’s mark for a mock provider', async () => {
  const handleFixes = jest.fn();
  const body = { data: { locations: [{ coords: { latitude: 1, longitude: 2 }, mocked: true }] } };
  await Promise.all([executeTask(body, handleFixes), jest.runAllTimersAsync()]);
  expect(handleFixes).toHaveBeenCalledWith([expect.objectContaining({ isMocked: true })]);
});

test('starting updates rejects while location services are disabled', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await expect(location.startUpdates()).rejects.toThrow('Location services are disabled');
});
