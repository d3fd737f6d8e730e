import { streetRouter } from '@flagfall/dev/streets/streetRouter.js';
import { toPosition } from '@flagfall/rules/geo.js';
import { createRoutePlan, getCoordinateAt } from '@flagfall/rules/guidance/routePlan.js';
import { buildGuidedRoute } from '@flagfall/rules/guidance/steps.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { expect, test } from './support/fixtures.js';
import { chooseOption, openProfileRow } from './support/profileActions.js';
import { createScreenAuditor } from './support/screenAudit.js';

const DROP_OFF = offsetPosition(ORIGIN, { eastM: 1200, northM: -500 });
const BOOKING = { dropLat: DROP_OFF.lat, dropLng: DROP_OFF.lng };

test.use({ hasStreetMap: true });

function planRoute() {
  const roadRoute = streetRouter.findRoute(ORIGIN, DROP_OFF, { includesSteps: true });
  return createRoutePlan(buildGuidedRoute(roadRoute, ORIGIN, DROP_OFF));
}

test('without signal the next turn is shown and spoken, until the car leaves the route', async ({
  app,
  page,
  stack,
}) => {
  const plan = planRoute();
  const [turn] = plan.turns;
  await app.signIn();
  await app.goOnline();
  await app.startRide(BOOKING);
  await expect(page.getByRole('heading', { name: turn.name })).toBeVisible();
  stack.gateway.updateDevice({ signal: 'off' });

  stack.car.setPosition(toPosition(getCoordinateAt(plan, turn.offsetM - 40)));
  await expect(app.getText(/^40 m$/)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('data-spoken', new RegExp(turn.name));

  stack.car.setPosition(offsetPosition(ORIGIN, { northM: 400 }));
  await expect(page.getByRole('heading', { name: 'Off the route' })).toBeVisible();
});

test('the guidance screens hold on a small phone, on the day map', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const auditScreen = createScreenAuditor(page);
  await app.signIn();
  await openProfileRow(app, 'Navigation');
  await chooseOption(app, 'Day');
  await auditScreen('navigation-settings');
  await app.getButton('Back').click();
  await app.getButton('Back').click();
  await app.goOnline();
  await expect(page.locator('.street-map')).toHaveAttribute('data-theme', 'day');
  await auditScreen('home-by-day');

  await app.startRide(BOOKING);
  await auditScreen('next-turn');
  await app.getButton('Mute the voice').click();
  await app.getButton('Show the whole route').click();
  await expect(app.getButton('Turn the voice on')).toBeVisible();
  await auditScreen('whole-route');
  await app.getButton('Open in external navigation').click();
  await auditScreen('maps-app-choice');
});
