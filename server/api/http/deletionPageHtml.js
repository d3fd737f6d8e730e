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

const CONSEQUENCES = `
  <h2>What happens next</h2>
  <ul>
    <li>You are signed out, and can’t sign in again.</li>
    <li>Your personal details, vehicle, documents, payout account, positions and chats are erased
      once your balance and reported problems are settled, or after 30 days. A payout that is on
      its way finishes first.</li>
    <li>The network keeps the times and amounts of your trips, shifts and payouts for its books,
      without your name.</li>
  </ul>`;

function renderPage(title, content) {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>${title} · Flagfall</title>
    <style>${STYLES}</style>
    <header>Flagfall</header>
    <main><h1>${title}</h1>${content}</main>
    </html>`;
}

function renderSupportNumber({ name, supportPhone }) {
  const phone = escapeHtml(supportPhone);
  return `<li>${escapeHtml(name)}: <a href="tel:${phone}">${phone}</a></li>`;
}

export function renderDeletionForm({ cities, identifier = '', errorMessage }) {
  const supportNumbers = cities.filter((city) => city.supportPhone).map(renderSupportNumber);
  return renderPage(
    'Delete your account',
    `<p>This can’t be undone. You don’t need the app for it.</p>
    <form method="post">
      <label>Phone number or email
        <input name="identifier" value="${escapeHtml(identifier)}" autocomplete="username"
               autocapitalize="none" required>
      </label>
      <label>Password
        <input name="password" type="password" autocomplete="current-password" required>
      </label>
      ${errorMessage ? `<p role="alert">${escapeHtml(errorMessage)}</p>` : ''}
      <button>Delete my account</button>
    </form>
    ${CONSEQUENCES}
    <h2>Forgot your password?</h2>
    <p>Call your network, and ask them to delete your account.</p>
    <ul>${supportNumbers.join('')}</ul>`,
  );
}

export function renderDeletionReceipt() {
  return renderPage('We’ve received your request', CONSEQUENCES);
}
