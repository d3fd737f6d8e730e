import { MINUTE_MS } from '@flagfall/rules/time.js';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { emitSocketEvent, receiveFrame, serveResponses } from './support/nativeNetwork.js';
import {
  advanceTime,
  launchApp,
  launchHeadless,
  renderRootComponent,
  storeSession,
} from './support/releaseEntry.js';
import { createAssignedTrip, createSnapshot } from './support/snapshots.js';

test('the reason for a sign-out follows a change of language', async () => {
  await storeSession(createSnapshot());
  serveResponses({ '/me': createSnapshot() });
  const runtime = await launchHeadless();
  await Promise.all([runtime.deleteAccount(), advanceTime()]);
  renderRootComponent();
  await advanceTime();

  await act(() => runtime.chooseLanguage('es'));

  expect(screen.getByText('Recibimos tu solicitud para eliminar tu cuenta.')).toBeTruthy();
});

test('a message from dispatch stays on the trip’s screen', async () => {
  await storeSession(createSnapshot({ trip: createAssignedTrip() }));
  await launchApp();
  const message = { kind: 'trip_update', refId: null, title: 'Dispatch', body: 'Use gate 2' };

  act(() => {
    emitSocketEvent('websocketOpen');
    receiveFrame('notification.new', { id: 'notification-1', ...message });
  });
  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Dispatch. Use gate 2')).toBeTruthy();
});

test('More opens the inbox during a trip', async () => {
  await storeSession(createSnapshot({ trip: createAssignedTrip() }));
  await launchApp();
  fireEvent.press(screen.getByRole('button', { name: 'More' }));

  fireEvent.press(screen.getByText('Notifications'));
  await advanceTime();

  expect(screen.getByRole('heading', { name: 'Notifications' })).toBeTruthy();
});
