import { LOGINS } from '@flagfall/dev/seed/network.js';

/** Resolves to dispatch's view of a test login. */
export async function findSeededDriver(stack, login = LOGINS.newcomer) {
  const { drivers } = await stack.dispatchApi.get('/dispatch/drivers');
  return drivers.find(({ phone }) => phone === login.phone);
}

export function chooseOption(app, name) {
  return app.page.getByRole('radio', { name, exact: true }).click();
}

/** Starts from Home. */
export async function openProfileRow(app, title) {
  await app.getButton('Profile').click();
  await app.getButton(title).click();
}

/** Starts from Profile. */
export async function signOut(app) {
  await app.getButton('Sign out').click();
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.getButton('Create account').waitFor();
}
