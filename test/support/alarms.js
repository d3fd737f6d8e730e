import { randomUUID } from 'node:crypto';

export async function raiseAlarm(server, driver, fields) {
  const body = { actionId: randomUUID(), at: server.clock.now(), ...fields };
  return (await driver.api.post('/sos', body)).alarm;
}

export async function listAlarms(server, driver, state = 'open') {
  const params = { state, limit: 100 };
  const { alarms } = await server.dispatchApi.get('/dispatch/alarms', { params });
  return alarms.filter(({ driverId }) => driverId === driver.id);
}

export async function acknowledgeAlarm(server, { id }) {
  return (await server.dispatchApi.post(`/dispatch/alarms/${id}/acknowledge`)).alarm;
}
