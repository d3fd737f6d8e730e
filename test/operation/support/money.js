import { randomUUID } from 'node:crypto';

export const ACCOUNT_REF = '0012345678';

export async function postBonus(server, driver, amount) {
  const bonus = { reference: randomUUID(), type: 'bonus', amount };
  return (await server.dispatchApi.post(`/dispatch/drivers/${driver.id}/entries`, bonus)).entry;
}

export function savePayoutMethod({ api, profile }) {
  const method = { holderName: profile.fullName, kind: 'bank', accountRef: ACCOUNT_REF };
  return api.put('/payout-method', { ...method, password: profile.password });
}

export async function requestPayout(server, driver, amount) {
  await postBonus(server, driver, amount);
  await savePayoutMethod(driver);
  return (await driver.api.post('/payouts', { actionId: randomUUID() })).payout;
}
