import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';
import { serveResponses } from './support/nativeNetwork.js';
import { advanceTime, launchApp, storeSession } from './support/releaseEntry.js';
import { createSnapshot } from './support/snapshots.js';

async function launchWithSnapshot(changes) {
  await storeSession(createSnapshot(changes));
  await launchApp();
  await advanceTime();
}

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(1500);
}

/** Android has the switch in its quick settings, and iOS in the Settings app. */
async function setLocationSwitch(isEnabled) {
  Location.hasServicesEnabledAsync.mockResolvedValue(isEnabled);
  const emittedType = Platform.OS === 'android' ? 'focus' : 'change';
  act(() => {
    for (const [type, listener] of AppState.addEventListener.mock.calls) {
      if (type === emittedType) listener('active');
    }
  });
  await advanceTime();
}

test('a driver cannot go online while location services are disabled', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.enableNetworkProviderAsync.mockRejectedValue(new Error('Declined'));
  await launchWithSnapshot({ shift: null });
  const requests = serveResponses({});

  await pressElement(screen.getByRole('switch', { name: 'Online' }));
  if (Platform.OS === 'android') await pressElement(screen.getByText('Continue'));

  expect(screen.getByText(/Location is switched off/)).toBeTruthy();
  expect(requests.filter(({ path }) => path.startsWith('/shifts'))).toEqual([]);
});

test('Home says that the Location switch was turned off during a shift', async () => {
  await launchWithSnapshot();
  await setLocationSwitch(false);
  expect(screen.getByText('No offers until you switch Location on')).toBeTruthy();
});

test('updates restart within 5 s of the Location switch being turned on', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  await launchWithSnapshot();
  Location.startLocationUpdatesAsync.mockClear();

  await setLocationSwitch(true);
  await advanceTime(5000);

  expect(Location.startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('Home shows the disclosure before the prompt for "Always"', async () => {
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted: false });
    await launchWithSnapshot();

    await pressElement(screen.getByText('Continue'));
    expect(screen.getByText(/even when the app is closed or not in use/)).toBeTruthy();
    expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();

    await pressElement(screen.getAllByText('Continue').at(-1));
    expect(Location.requestBackgroundPermissionsAsync).toHaveBeenCalled();
  });
} else {
  test.each([true, false])('with "Always" %s, Home warns that offers stop', async (granted) => {
    Location.getBackgroundPermissionsAsync.mockResolvedValue({ granted });
    await launchWithSnapshot();
    expect(screen.getByText(/Offers stop when the app is closed.*swipe/)).toBeTruthy();

    await pressElement(screen.getByText('OK'));

    expect(screen.queryByText(/Offers stop/)).toBeNull();
  });
}
