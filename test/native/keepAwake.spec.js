import { expect, jest, test } from '@jest/globals';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { setScreenAwake } from '../../app/device/keepAwake.js';

jest.mock('expo-keep-awake');

test('the tag of an earlier activity is released before the screen is kept awake', async () => {
  const calls = [];
  deactivateKeepAwake.mockImplementationOnce(() => calls.push('deactivate'));
  activateKeepAwakeAsync.mockImplementationOnce(() => calls.push('activate'));
  await setScreenAwake(true);
  expect(calls).toEqual(['deactivate', 'activate']);
});

test('releasing the screen without an activity succeeds', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(new Error('The activity is no longer available'));
  await expect(setScreenAwake(false)).resolves.toBeUndefined();
});
