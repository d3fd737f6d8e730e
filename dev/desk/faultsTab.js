import { ActionButton, Choice, html, Section, sendRequest, usePolled, useState } from './shared.js';

const DELAY_OPTIONS = [
  [0, 'None'],
  [1000, '1 s'],
  [5000, '5 s'],
  [60_000, 'Time out'],
];
const ERROR_NAMES = {
  internal_error: 'Fault',
  unavailable: 'Unavailable',
  rate_limited: 'Rate limit',
  signed_out: 'Signed out',
};

const saveFault = (fault) => sendRequest('PUT', '/faults', fault);

function FaultRow({ call, delayMs, errorCode }) {
  const effects = [delayMs && `${delayMs / 1000} s delay`, ERROR_NAMES[errorCode]];
  return html`
    <div class="row">
      <code class="grow">${call}</code>
      <span class="muted">${effects.filter(Boolean).join(' · ')}</span>
      <${ActionButton} aria-label="Remove ${call}" action=${() => saveFault({ call })}>Remove<//>
    </div>
  `;
}

export function FaultsTab() {
  const { calls, faults } = usePolled('/faults') ?? {};
  const [callIndex, setCallIndex] = useState(0);
  if (!calls) return null;
  const call = calls[callIndex];
  const fault = faults.find((other) => other.call === call) ?? {
    call,
    delayMs: 0,
    errorCode: null,
  };
  return html`
    <${Section} title="Set a delay or an error">
      <label class="row">
        <span class="grow">Call</span>
        <select onChange=${({ target }) => setCallIndex(target.selectedIndex)}>
          ${calls.map((name) => html`<option>${name}</option>`)}
        </select>
      </label>
      <${Choice}
        label="Delay"
        options=${DELAY_OPTIONS}
        value=${fault.delayMs}
        onChange=${(delayMs) => saveFault({ ...fault, delayMs })}
      />
      <${Choice}
        label="Error"
        options=${[[null, 'None'], ...Object.entries(ERROR_NAMES)]}
        value=${fault.errorCode}
        onChange=${(errorCode) => saveFault({ ...fault, errorCode })}
      />
    <//>
    <${Section} title="In effect">
      ${faults.length === 0 && html`<p class="muted">Every call answers at once.</p>`}
      ${faults.map((other) => html`<${FaultRow} key=${other.call} ...${other} />`)}
    <//>
  `;
}
