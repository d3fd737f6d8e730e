import { on } from 'node:events';
import { getPickup } from '@flagfall/rules/geo.js';
import { SOCKET_PATH } from '@flagfall/rules/protocol.js';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { findVehicle, upsertVehicle } from '@flagfall/server/features/drivers/queries.js';
import { WebSocket } from 'ws';
import { createTokenClient } from '../apiClient.js';
import { RIVAL_LOGIN } from '../seed/network.js';

async function signInAsRival(apiUrl) {
  const credentials = { identifier: RIVAL_LOGIN.email, password: RIVAL_LOGIN.password };
  const session = await createTokenClient(apiUrl).post('/sessions', credentials);
  return { ...session, api: createTokenClient(apiUrl, session.token) };
}

/** Signs the rival driver in at the pickup of `trip`, and resolves once the rival has accepted it. */
export async function acceptAsRival(apiUrl, trip) {
  const { api, token } = await signInAsRival(apiUrl);
  const socket = new WebSocket(apiUrl + SOCKET_PATH, {
    headers: { Authorization: `Bearer ${token}` },
  });
  const frames = on(socket, 'message', { signal: AbortSignal.timeout(OFFER_DURATION_MS) });
  try {
    const { shift } = await api.post('/shifts');
    const { serverTime } = await api.get('/me');
    await api.post('/pings', { pings: [{ ...getPickup(trip), recordedAt: serverTime }] });
    for await (const [frame] of frames) {
      const { type, data } = JSON.parse(frame);
      if (type === 'offer.new') {
        socket.send(JSON.stringify({ type: 'offer.accept', data: { offerId: data.id } }));
      }
      if (type === 'trip.updated') break;
    }
    await api.post('/shifts/last-ride', { shiftId: shift.id, isLastRide: true });
  } catch (error) {
    await api.post('/shifts/end');
    throw new Error('The other driver was not offered the ride.', { cause: error });
  } finally {
    socket.close();
  }
}

/** Has the rival driver go online in the car of `driverId`, and then offline again. */
export async function takeOverCarAsRival({ apiUrl, db }, driverId) {
  const { api, driver: rival } = await signInAsRival(apiUrl);
  // Through the API, a new vehicle would send the rival back to review.
  await upsertVehicle(db, rival.id, await findVehicle(db, driverId));
  try {
    await api.post('/shifts');
    await api.post('/shifts/end');
  } finally {
    await upsertVehicle(db, rival.id, RIVAL_LOGIN.vehicle);
  }
}
