import { randomUUID } from 'node:crypto';
import { formatDate, formatDayHeading } from '@flagfall/app/format/dates.js';
import { CITY, LOGINS } from '@flagfall/dev/seed/network.js';
import { addLocalDays, toLocalDate } from '@flagfall/server/features/cities/calendar.js';
import { requestPayout } from '@flagfall/server/features/payouts/payouts.js';
import { postEntry, setPayoutState } from '../support/money.js';
import { expect, test } from './support/fixtures.js';
import { chooseOption, findSeededDriver } from './support/profileActions.js';

test.beforeEach(({ app }) => app.signIn(LOGINS.experienced));

/** Returns the calendar's label and the list's heading of an earlier day. */
function describeDay(stack, daysAgo) {
  const today = toLocalDate(stack.clock.now(), CITY);
  const date = addLocalDays(today, -daysAgo);
  return { label: formatDate(date, 'd MMMM yyyy'), heading: formatDayHeading(date, today) };
}

test('history is filtered by a chosen date and by status', async ({ app, page, stack }) => {
  const { label, heading } = describeDay(stack, 2);
  const dayCell = page.getByRole('checkbox', { name: label, exact: true });
  await app.openTab('History');
  await chooseOption(app, 'Cancelled');
  await expect(app.getButton(/^Cancelled/).first()).toBeVisible();
  await expect(app.getButton(/^Completed/)).toHaveCount(0);

  await chooseOption(app, 'All');
  await app.getButton('Dates: All dates').click();
  await app.getButton('Choose dates').click();
  await expect(app.getButton('Previous month')).toBeVisible();
  if (await dayCell.isHidden()) await app.getButton('Previous month').click();
  await dayCell.click();
  await app.getButton(/^Show \d/).click();

  await expect(page.getByRole('heading')).toHaveText(['History', heading]);
});

test('the calendar reopens on the chosen month, where a tap starts a new choice', async ({
  app,
  page,
}) => {
  const getDayCell = (day) => page.getByRole('checkbox', { name: new RegExp(`^${day} `) });
  await app.openTab('History');
  await app.getButton('Dates: All dates').click();
  await app.getButton('Choose dates').click();
  await app.getButton('Previous month').click();
  await getDayCell(10).click();
  await app.getButton(/^Show 10 /).click();

  await app.getButton(/^Dates: 10 /).click();
  await app.getButton('Choose dates').click();
  await expect(getDayCell(10)).toBeChecked();
  await getDayCell(20).click();

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['20']);
});

test('scrolling history loads the trips beyond the first page', async ({ app, page, stack }) => {
  await app.openTab('History');
  await app
    .getButton(/^Completed/)
    .first()
    .hover();
  // The list renders only the rows near the viewport, so scrolling can skip any one heading.
  const olderHeadings = Array.from(
    { length: 30 },
    (_, index) => describeDay(stack, 7 + index).heading,
  );
  const olderHeading = page.getByRole('heading', { name: new RegExp(olderHeadings.join('|')) });

  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    expect(await olderHeading.count()).toBeGreaterThan(0);
  }).toPass({ intervals: [100] });
});

test('a trip’s detail shows a reported problem, and then its answer', async ({ app, stack }) => {
  await app.openTab('History');
  await app
    .getButton(/^Completed/)
    .first()
    .click();
  await app.getButton('Report a problem').click();
  await app.getField('What happened?').fill('I paid a toll.');
  await app.getButton('Send report').click();
  await expect(app.getText('In review')).toBeVisible();

  const { flags } = await stack.dispatchApi.get('/dispatch/flags');
  await stack.dispatchApi.patch(`/dispatch/flags/${flags[0].id}`, { answer: 'Toll refunded.' });

  await expect(app.getText(/^Answered$/)).toBeVisible();
  await expect(app.getText(/^Toll refunded\.$/)).toBeVisible();
});

test('each alert in the inbox opens what it is about', async ({ app, page, stack }) => {
  const headingsByAlert = [
    [/\$7 bonus/, 'Balance'],
    [/Payout sent/, 'Payouts'],
    [/rated your trip/, 'Trip'],
    [/Driving licence needs another try/, 'Documents'],
  ];
  const driver = await findSeededDriver(stack, LOGINS.experienced);
  const { documents } = await stack.dispatchApi.get(`/dispatch/drivers/${driver.id}`);
  const licence = documents.find(({ type }) => type === 'licence');
  await app.getButton(/^Notifications/).click();
  await postEntry(stack, driver, { amount: 700 });
  const payout = await requestPayout(stack.server.context, driver.id, randomUUID());
  await setPayoutState(stack, payout, 'paid');
  await stack.dispatchApi.patch(`/dispatch/documents/${licence.id}`, {
    state: 'rejected',
    rejectReason: 'Blurred.',
  });

  for (const [alertName, heading] of headingsByAlert) {
    await app.getButton(alertName).first().click();
    await expect(page.getByRole('heading', { name: heading, exact: true })).toBeVisible();
    await app.getButton('Back').click();
  }
});

test('the inbox lists offers apart, and an accepted one opens its trip', async ({ app, page }) => {
  await app.getButton(/^Notifications/).click();
  await expect(app.getText(/rated your trip/)).toBeVisible();
  await expect(app.getButton(/^Ride offer/)).toHaveCount(0);

  await chooseOption(app, 'Offers');
  await app
    .getButton(/^Ride offer Accepted/)
    .first()
    .click();

  await expect(page.getByRole('heading', { name: 'Trip', exact: true })).toBeVisible();
});

test('reading alerts lowers the unread badge, and Mark all read clears it', async ({ app }) => {
  const inboxButton = app.getButton(/^Notifications/);
  const [unreadCount] = (await inboxButton.getAttribute('aria-label')).match(/\d+/);
  await inboxButton.click();
  await app
    .getButton(/Unread/)
    .first()
    .click();
  await expect(app.getText('You keep')).toBeVisible();
  await app.getButton('Back').click();
  await app.getButton('Back').click();
  await expect(inboxButton).toHaveAccessibleName(`Notifications, ${unreadCount - 1} unread`);

  await inboxButton.click();
  await app.getButton('Mark all read').click();
  await app.getButton('Back').click();

  await expect(inboxButton).toHaveAccessibleName('Notifications');
});
