import { findVehicle, upsertVehicle } from '@flagfall/server/features/drivers/queries.js';
import { createTokenClient } from '../apiClient.js';
import { RIVAL_LOGIN } from '../seed/network.js';

/** Has the rival driver go online in the car of `driverId`, and then offline again. */
export async function takeOverCarAsRival({ apiUrl, db }, driverId) {
  const credentials = { identifier: RIVAL_LOGIN.email, password: RIVAL_LOGIN.password };
  const { token, driver: rival } = await createTokenClient(apiUrl).post('/sessions', credentials);
  const api = createTokenClient(apiUrl, token);
  // Through the API, a new vehicle would send the rival back to review.
  await upsertVehicle(db, rival.id, await findVehicle(db, driverId));
  try {
    await api.post('/shifts');
    await api.post('/shifts/end');
  } finally {
    await upsertVehicle(db, rival.id, RIVAL_LOGIN.vehicle);
  }
}
