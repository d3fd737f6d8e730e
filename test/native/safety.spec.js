import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import { launchApp, runLocationTask, storeSession } from './support/releaseEntry.js';
import { createAssignedTrip, createSnapshot, START } from './support/snapshots.js';

test('the position is shared only once the Safety dialog has left the screen', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await storeSession(createSnapshot({ trip: createAssignedTrip() }));
  await launchApp();
  await runLocationTask(START);
  fireEvent.press(screen.getByRole('button', { name: 'Safety' }));

  fireEvent.press(screen.getByText('Share my position'));
  if (Platform.OS === 'ios') {
    expect(share).not.toHaveBeenCalled();
    fireEvent(screen.UNSAFE_getByProps({ 'aria-label': 'Safety', visible: false }), 'dismiss');
  }

  expect(screen.queryByText('Share my position')).toBeNull();
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(START.lat.toFixed(5)) });
});
