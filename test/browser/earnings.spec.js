import { readFile } from 'node:fs/promises';
import { LOGINS, TEST_PASSWORD } from '@flagfall/dev/seed/network.js';
import { parseStatement, postEntry, setPayoutState } from '../support/money.js';
import { expect, test } from './support/fixtures.js';
import { chooseOption, findSeededDriver } from './support/profileActions.js';

async function openEarningsWithBalance(app, amount) {
  await postEntry(app.stack, await findSeededDriver(app.stack), { amount });
  await app.signIn();
  await app.openTab('Earnings');
}

async function openSeededEarnings(app) {
  await app.signIn(LOGINS.experienced);
  await app.openTab('Earnings');
}

async function findRequestedPayout(stack) {
  return (await stack.dispatchApi.get('/dispatch/payouts?state=requested')).payouts[0];
}

test('acceptance 9: a balance of 400 disables Request payout and shows the minimum', async ({
  app,
}) => {
  await openEarningsWithBalance(app, 40_000);

  await expect(app.getButton(/^Payout balance/)).toContainText('$400');
  await expect(app.getButton('Request payout')).toBeDisabled();
  await expect(app.getText('The minimum payout is $500.')).toBeVisible();
});

test('a first payout goes to the saved account, and its state changes live', async ({
  app,
  stack,
}) => {
  await openEarningsWithBalance(app, 60_000);
  await app.getButton('Add payout method').click();
  await app.getField('Account number or IBAN').fill('0012-3456 7788');
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.getButton('Save').click();
  await expect(app.getButton('Bank •••• 7788')).toBeVisible();

  await app.getButton('Request payout').click();
  await app.getButton('Confirm payout').click();

  await expect(app.getText(/^Requested$/)).toBeVisible();
  const payout = await findRequestedPayout(stack);
  expect(payout).toMatchObject({ amount: 60_000, accountRef: '001234567788' });
  await setPayoutState(stack, payout, 'processing');
  await expect(app.getText(/^Processing$/)).toBeVisible();
  await setPayoutState(stack, payout, 'paid', 'TR-20418');
  await expect(app.getText(/^Paid$/)).toBeVisible();
  await expect(app.getText('Reference TR-20418')).toBeVisible();
});

async function confirmPayoutAndLoseResponse(app) {
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await app.getButton('Request payout').click();
  await app.page.route('**/api/payouts', (route) =>
    route.request().method() === 'POST' ? dropResponse(route) : route.fallback(),
  );
  await app.getButton('Confirm payout').click();
}

test('a payout whose response was lost shows with the new balance', async ({ app }) => {
  await openSeededEarnings(app);

  await confirmPayoutAndLoseResponse(app);

  await expect(app.getText(/^Requested$/)).toBeVisible();
  await expect(app.getButton(/^Payout balance/)).toContainText('$0');
});

test('a failed payout that the phone never heard of does not stand in for the next one', async ({
  app,
  page,
  stack,
}) => {
  await openSeededEarnings(app);
  await expect(app.getButton('Request payout')).toBeEnabled();
  await page.route('**/api/earnings?*', (route) => route.abort());
  await confirmPayoutAndLoseResponse(app);
  await expect(page.getByRole('dialog').getByText('Check your signal')).toBeVisible();
  await setPayoutState(stack, await findRequestedPayout(stack), 'failed');
  await page.unrouteAll({ behavior: 'wait' });

  await app.getButton('Confirm payout').click();

  await expect(app.getText(/^Requested$/)).toBeVisible();
});

test('a tap on a day of the chart shows its amount above its bar', async ({ app, page }) => {
  await openSeededEarnings(app);
  const days = page.getByRole('radiogroup', { name: 'Daily earnings' });
  await app.getButton('Previous week').click();
  await expect(app.getButton('Next week')).toBeEnabled();
  await expect(app.getButton('Share the statement')).toBeEnabled();
  const day = days.getByRole('radio', { name: /: \$[1-9]/ }).nth(1);
  const [amount] = (await day.getAttribute('aria-label')).match(/\$[\d,.]*\d/);

  await day.click();

  await expect(day).toBeChecked();
  const getCenterX = (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);
  const label = days.locator('..').getByText(amount, { exact: true });
  await expect.poll(() => getCenterX(label)).toBeCloseTo(await getCenterX(day), -1);
});

test('a week that fails to load leaves the balance in place, and Retry loads it', async ({
  app,
  page,
}) => {
  await openSeededEarnings(app);
  await page.route(/offset=1/, (route) => route.abort());

  await app.getButton('Previous week').click();

  await expect(app.getText('We couldn’t load this week.')).toBeVisible();
  await expect(app.getButton('Request payout')).toBeVisible();
  await page.unrouteAll();
  await app.getButton('Retry').click();
  await expect(page.getByRole('radiogroup', { name: 'Daily earnings' })).toBeVisible();
});

test('the statement of the chosen period is shared as a CSV file', async ({ app, page }) => {
  await openEarningsWithBalance(app, 12_345);
  await chooseOption(app, 'This month');

  const downloadEvent = page.waitForEvent('download');
  await app.getButton('Share the statement').click();

  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^flagfall-statement-\d{4}-\d\d-01-to-.+\.csv$/);
  expect(parseStatement(await readFile(await download.path(), 'utf8'))).toMatchObject([
    { description: 'Opening balance', balance: '0.00' },
    { description: 'Bonus', amount: '123.45' },
    { description: 'Closing balance', balance: '123.45' },
  ]);
});

test('Home’s chip, the daily goal and Today show the same earnings', async ({
  app,
  page,
  stack,
}) => {
  await app.signIn();
  await app.getButton(/^Daily goal/).click();
  await app.getField('Amount in UYU').fill('2.000');
  await app.getButton('Save goal').click();

  await postEntry(stack, await findSeededDriver(stack), { amount: 12_345 });

  await expect(app.getText('$123.45 of $2,000')).toBeVisible();
  await app.getButton(/\$123\.45 today/).click();
  await expect(page.locator('body')).toContainText('Today$123.45after $0 commission');
});
