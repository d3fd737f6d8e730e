import { MINUTE_MS } from '@flagfall/rules/time.js';
import { acknowledgeAlarm } from '../support/alarms.js';
import { expect, test } from './support/fixtures.js';
import { createScreenAuditor } from './support/screenAudit.js';

test.use({ viewport: { width: 320, height: 568 } });

test('an alarm from Home, off shift, shows as sent and then as seen', async ({
  app,
  page,
  stack,
}) => {
  const auditScreen = createScreenAuditor(page);
  await app.signIn();

  await app.getButton('Safety').click();
  await app.getButton(/Send silent alarm/).click();
  await expect(app.getText('No answer from dispatch yet')).toBeVisible();
  await auditScreen('alarm-sent');

  const { alarms } = await stack.dispatchApi.get('/dispatch/alarms');
  await acknowledgeAlarm(stack, alarms[0]);
  await expect(app.getText('Dispatch saw your alarm')).toBeVisible();
  await auditScreen('alarm-seen');
});

test('Safety on Home stays clear of the panel below three warnings', async ({
  app,
  page,
  stack,
}) => {
  stack.gateway.updateDevice({ locationPermission: 'whileInUse' });
  await page.clock.install();
  await app.signIn();
  await app.goOnline();
  stack.gateway.updateDevice({ hasGps: false, signal: 'off' });
  await expect(app.getText('No connection')).toBeVisible();
  await expect(async () => {
    await app.advanceTime(MINUTE_MS);
    expect(await app.getText('No GPS signal').isVisible()).toBe(true);
  }).toPass();

  await app.getButton('Safety').click();

  await expect(app.getButton(/Send silent alarm/)).toBeVisible();
});

test('an alarm from the summary shows as unsent until the server answers', async ({
  app,
  page,
}) => {
  const auditScreen = createScreenAuditor(page);
  await app.signIn();
  await app.goOnline();
  await app.startRide();
  await app.completeEarly();
  await auditScreen('summary-safety');
  await page.route('**/sos', () => {});

  await app.getButton('Safety').click();
  await app.getButton(/Send silent alarm/).click();

  await expect(app.getText('Alarm not sent yet')).toBeVisible();
  await auditScreen('alarm-unsent');
});
