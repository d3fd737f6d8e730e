import { LOGINS } from '@flagfall/dev/seed/network.js';

/** Opens each screen by the row that has the text of its key, audits it and goes back. */
async function tourLinkedScreens(app, auditScreen, keysByScreenName) {
  for (const [screenName, key] of Object.entries(keysByScreenName)) {
    await app.tapRow(key);
    await auditScreen(screenName);
    await app.tap('common.back');
  }
}

export async function tourTabs(app, auditScreen) {
  const { t } = app;
  await app.signIn(LOGINS.experienced);
  await app.tapRow('home.goal.title');
  await auditScreen('daily-goal');
  await app.tap('common.cancel');

  await app.openTab(t('menu.tabs.earnings'));
  await auditScreen('earnings');
  await app.tapRow('earnings.balance.payable');
  await auditScreen('balance');
  await app.tapRow('earnings.transaction.cashCommission');
  await auditScreen('balance-lines');
  await app.tap('common.close');
  await app.tap('common.back');
  await tourLinkedScreens(app, auditScreen, { payouts: 'payouts.seeAll' });

  await app.openTab(t('menu.tabs.performance'));
  await auditScreen('performance');
  await app.openTab(t('menu.tabs.history'));
  await auditScreen('history');
  await tourLinkedScreens(app, auditScreen, { 'trip-detail': 'ride.outcomes.completed' });
  await app.tap('history.dates.label', { range: t('common.allDates') });
  await app.tap('history.dates.choose');
  await auditScreen('history-dates');
}

export async function tourProfile(app, auditScreen) {
  await app.signIn(LOGINS.experienced);
  await tourLinkedScreens(app, auditScreen, { inbox: 'menu.notifications' });
  await app.tap('home.menu');
  await auditScreen('menu');
  await app.tap('menu.profile');
  await auditScreen('profile');
  await tourLinkedScreens(app, auditScreen, {
    'personal-details': 'profile.details.title',
    vehicle: 'profile.vehicle.title',
    documents: 'menu.documents',
    'payout-method': 'payouts.method.title',
    'alert-settings': 'profile.alerts.title',
    'navigation-settings': 'profile.navigation.title',
    readiness: 'menu.readiness',
    password: 'common.password',
    'delete-account': 'profile.deletion.title',
  });
}
