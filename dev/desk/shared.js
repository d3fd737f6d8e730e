import { html, useEffect, useState } from './vendor/htm/standalone.module.js';

export { html, render, useState } from './vendor/htm/standalone.module.js';

const POLL_INTERVAL_MS = 1000;
const changes = new EventTarget();

/** Calls the gateway's /dev`path`. Paths under /dispatch reach the real dispatch API. */
export async function sendRequest(method, path, body) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(`/dev${path}`, { method, headers, body: JSON.stringify(body) });
  const result = await response.json();
  if (!response.ok) throw new Error(result.error.message);
  if (method !== 'GET') changes.dispatchEvent(new Event('change'));
  return result;
}

/** Returns the latest answer of GET `path`, or null before the first one. */
export function usePolled(path) {
  const [data, setData] = useState(null);
  useEffect(() => {
    // A failed poll keeps the previous answer.
    const poll = () => sendRequest('GET', path).then(setData, () => {});
    poll();
    const timer = setInterval(poll, POLL_INTERVAL_MS);
    changes.addEventListener('change', poll);
    return () => {
      clearInterval(timer);
      changes.removeEventListener('change', poll);
    };
  }, [path]);
  return data;
}

export function formatAmount(minorUnits) {
  return `$${(minorUnits / 100).toFixed(2)}`;
}

export function Section({ title, children }) {
  return html`<section aria-label=${title}>
    <h2>${title}</h2>
    ${children}
  </section>`;
}

/** A button that runs `action`, and shows its progress and its error. */
export function ActionButton({ action, disabled, children, ...props }) {
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction() {
    setIsRunning(true);
    await action().then(() => setError(null), setError);
    setIsRunning(false);
  }

  return html`
    <button disabled=${disabled || isRunning} onClick=${runAction} ...${props}>${children}</button>
    ${error && html`<span class="error" role="alert">${error.message}</span>`}
  `;
}

/** `options` is a list of [value, text]. */
export function Choice({ label, options, value, onChange }) {
  return html`
    <div class="row" role="group" aria-label=${label}>
      <span class="grow">${label}</span>
      ${options.map(([option, text]) => html`<${ActionButton} aria-pressed=${option === value} action=${() => onChange(option)}>${text}<//>`)}
    </div>
  `;
}
