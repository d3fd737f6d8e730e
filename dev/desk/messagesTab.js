import { html, Section, usePolled } from './shared.js';

export function MessagesTab() {
  const messages = usePolled('/state')?.messages ?? [];
  return html`
    <${Section} title="Sent by the server">
      ${messages.length === 0 && html`<p class="muted">One-time codes appear here.</p>`}
      ${messages.map(
        ({ channel, to, text }) =>
          html`<div>
            <p class="muted">${channel === 'sms' ? 'SMS' : 'Mail'} to ${to}</p>
            <p>${text}</p>
          </div>`,
      )}
    <//>
  `;
}
