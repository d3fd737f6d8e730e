import { correctBill, recordPayment } from '../support/money.js';
import { expect, test } from './support/fixtures.js';
import { chooseOption } from './support/profileActions.js';
import { createScreenAuditor } from './support/screenAudit.js';

/** Resolves to a ride at the minimum fare of 60, whose summary is on screen. */
async function completeCashRide(app) {
  await app.signIn();
  await app.goOnline();
  const trip = await app.startRide();
  await app.completeEarly();
  await expect(app.getText('Syncing')).toBeHidden();
  return { trip };
}

async function reportUnpaidRide(app) {
  const ride = await completeCashRide(app);
  await app.getButton('Passenger didn’t pay').click();
  await app.getButton('Report as unpaid').click();
  await expect(app.getButton(/−\$12 today/)).toBeVisible();
  return ride;
}

test('the summary shows the whole bill, and what dispatch changed', async ({
  app,
  page,
  stack,
}) => {
  const auditScreen = createScreenAuditor(page);
  const ride = await completeCashRide(app);

  const extras = [{ kind: 'toll', amount: 4200 }];
  await correctBill(stack, ride, { waitingFee: 1200, extras, note: 'The bridge toll' });

  await expect(app.getButton('I collected $114')).toBeVisible();
  await expect(page.locator('body')).toContainText(
    'Passenger pays$114.00Commission, 20% of the fare−$12.00Toll that you paid−$42.00You keep$60.00',
  );
  await expect(app.getText(/^The bridge toll$/)).toBeVisible();
  await auditScreen('whole-bill');
});

test('an unpaid fare is a loss on the chart until the network is paid', async ({
  app,
  page,
  stack,
}) => {
  const auditScreen = createScreenAuditor(page);
  const ride = await reportUnpaidRide(app);
  await app.openTab('Earnings');
  await chooseOption(app, 'This week');
  await expect(page.getByRole('radio', { name: /: −\$12, 1 trip$/ })).toBeChecked();
  await auditScreen('earnings-loss');

  await recordPayment(stack, ride, { receivedBy: 'network' });

  await expect(page.getByRole('radio', { name: /: \$48, 1 trip$/ })).toBeChecked();
  await expect(app.getButton(/^Payout balance/)).toContainText('$48');
});

test('a late payment is recorded from the trip’s detail without signal', async ({
  app,
  page,
  stack,
}) => {
  const auditScreen = createScreenAuditor(page);
  await reportUnpaidRide(app);
  await app.openTab('History');
  await app.getText(/^Reported unpaid$/).click();
  await app.getButton('Record a late payment').click();
  await auditScreen('late-payment');
  stack.gateway.updateDevice({ signal: 'off' });

  await app.getButton('I collected $60').click();

  await expect(app.getText('Cash collected')).toBeVisible();
  await expect(app.getButton('Record a late payment')).toBeHidden();
});
