import { PSEUDO_LANGUAGE } from '@flagfall/dev/pseudoLanguage.js';
import { LOGINS } from '@flagfall/dev/seed/network.js';
import { expect, test } from './support/fixtures.js';
import { chooseOption, openProfileRow } from './support/profileActions.js';
import { createScreenAuditor } from './support/screenAudit.js';

test.describe('on a phone in Spanish', () => {
  test.use({ locale: 'es-UY', viewport: { width: 320, height: 568 } });

  test('Welcome opens in Spanish, and a choice there reaches field errors', async ({
    app,
    page,
  }) => {
    const auditScreen = createScreenAuditor(page);
    await app.open();
    await expect(app.getButton('Crear cuenta')).toBeVisible();
    await auditScreen('welcome-es');

    await app.getButton('Idioma: Español').click();
    await auditScreen('language-es');
    await chooseOption(app, 'Português');
    await app.getButton('Entrar').click();
    await app.getButton('Esqueceu a senha?').click();

    await expect(app.getText('Digite seu celular ou e-mail.')).toBeVisible();
    await auditScreen('sign-in-pt');
  });
});

test('a choice in Profile keeps the screen, and reaches the screens behind it', async ({
  app,
  page,
}) => {
  await app.signIn(LOGINS.experienced);
  await app.openTab('Earnings');
  await app.openTab('Home');
  await openProfileRow(app, 'Language English');

  await chooseOption(app, 'Español');
  await app.getButton('Volver').click();
  await app.openTab('Ganancias');

  await expect(
    page
      .getByText(/\$\s\d+\.\d{3}/)
      .filter({ visible: true })
      .first(),
  ).toBeVisible();
  await expect(page.getByText(/\$\d/)).toHaveCount(0);
});

test.describe('in the pseudo-language', () => {
  test.use({ locale: PSEUDO_LANGUAGE });

  test('Welcome has no plain word but the brand', async ({ app, page }) => {
    await app.open();
    await expect(app.getButton('Šíğñ íñ')).toBeVisible();
    expect((await page.locator('#root').innerText()).match(/[a-z]+/gi)).toEqual(['Flagfall']);
  });
});
