import { getLanguage, t } from '@flagfall/rules/i18n/translate.js';
import escapeHtml from 'escape-html';

const STYLES = `
  :root { color-scheme: dark; }
  body { max-width: 28rem; margin: 0 auto; padding: 1.25rem; background: #000; color: #fff;
         font: 1rem/1.5 system-ui, sans-serif; }
  header, a { color: #ffc107; font-weight: 700; }
  a { display: inline-block; padding: 0.625rem 0; }
  h1 { margin: 0.5rem 0; font-size: 1.75rem; line-height: 1.2; }
  h2 { margin: 2rem 0 0; font-size: 1.125rem; }
  p, ul { margin: 0.5rem 0; color: #a9b0b8; }
  ul { padding-left: 1.25rem; }
  label { display: block; margin: 1rem 0; font-weight: 600; }
  input, button, [role='alert'] { box-sizing: border-box; width: 100%; padding: 0.75rem;
                                  border: 0; border-radius: 0.625rem; font: inherit; }
  input { margin-top: 0.25rem; border: 1px solid #8b929a; background: #1a1a1a; font-weight: 400; }
  button { margin-top: 0.5rem; background: #ff6b5e; color: #000; font-weight: 700; }
  [role='alert'] { background: #331614; color: #ff6b5e; }`;

function renderConsequences() {
  return `
    <h2>${escapeHtml(t('messages.deletion.nextSteps'))}</h2>
    <ul>
      <li>${escapeHtml(t('messages.deletion.signOut'))}</li>
      <li>${escapeHtml(t('messages.deletion.erasedData'))}</li>
      <li>${escapeHtml(t('messages.deletion.keptData'))}</li>
    </ul>`;
}

function renderPage(title, content) {
  return `<!doctype html>
    <html lang="${getLanguage()}">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${escapeHtml(title)} · Flagfall</title>
    <style>${STYLES}</style>
    <header>Flagfall</header>
    <main><h1>${escapeHtml(title)}</h1>${content}</main>
    </html>`;
}

function renderSupportNumber({ name, supportPhone }) {
  const phone = escapeHtml(supportPhone);
  return `<li>${escapeHtml(name)}: <a href="tel:${phone}">${phone}</a></li>`;
}

function renderRefusal(refusal) {
  const { message, fields = {} } = refusal.toJSON();
  return `<p role="alert">${escapeHtml(Object.values(fields)[0] ?? message)}</p>`;
}

export function renderDeletionForm({ cities, identifier = '', refusal }) {
  const supportNumbers = cities.filter((city) => city.supportPhone).map(renderSupportNumber);
  return renderPage(
    t('messages.deletion.title'),
    `<p>${escapeHtml(t('messages.deletion.warning'))}</p>
    <form method="post">
      <label>${escapeHtml(t('messages.deletion.identifier'))}
        <input name="identifier" value="${escapeHtml(identifier)}" autocomplete="username"
               autocapitalize="none" required>
      </label>
      <label>${escapeHtml(t('common.password'))}
        <input name="password" type="password" autocomplete="current-password" required>
      </label>
      ${refusal ? renderRefusal(refusal) : ''}
      <button>${escapeHtml(t('messages.deletion.submit'))}</button>
    </form>
    ${renderConsequences()}
    <h2>${escapeHtml(t('messages.deletion.forgotPassword'))}</h2>
    <p>${escapeHtml(t('messages.deletion.callNetwork'))}</p>
    <ul>${supportNumbers.join('')}</ul>`,
  );
}

export function renderDeletionReceipt() {
  return renderPage(t('messages.deletion.received'), renderConsequences());
}
