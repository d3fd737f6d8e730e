import { BillRow } from './billRow.js';
import {
  ActionButton,
  Choice,
  formatAmount,
  html,
  Section,
  sendRequest,
  usePolled,
  useState,
} from './shared.js';

const PAYOUT_STATE_OPTIONS = Object.entries({
  processing: 'Processing',
  paid: 'Paid',
  failed: 'Failed',
});
const RATING_OPTIONS = [1, 2, 3, 4, 5].map((stars) => [stars, `${stars} ★`]);
const BONUS_AMOUNT = 50_000;

function ListSection({ title, path, listName, emptyText, renderItem }) {
  const items = usePolled(path)?.[listName] ?? [];
  return html`<${Section} title=${title}
    >${items.length === 0 ? html`<p class="muted">${emptyText}</p>` : items.map(renderItem)}<//
  >`;
}

function renderPayout({ id, amount, holderName, accountRef, state }) {
  const label = `${formatAmount(amount)} to ${holderName ?? 'a deleted driver'} ${accountRef ?? ''}`;
  const setState = (newState) =>
    sendRequest('PATCH', `/dispatch/payouts/${id}`, { state: newState });
  return html`<${Choice}
    key=${id}
    label=${label}
    options=${PAYOUT_STATE_OPTIONS}
    value=${state}
    onChange=${setState}
  />`;
}

function renderRating({ id, passengerName, finalFare, ratingByPassenger }) {
  const setRating = (rating) => sendRequest('POST', `/dispatch/trips/${id}/rating`, { rating });
  const label = `${passengerName ?? 'Passenger'} · ${formatAmount(finalFare)}`;
  return html`<${Choice}
    key=${id}
    label=${label}
    options=${RATING_OPTIONS}
    value=${ratingByPassenger}
    onChange=${setRating}
  />`;
}

function renderBalance({ id, fullName, balance }) {
  const bonus = { type: 'bonus', amount: BONUS_AMOUNT, note: 'Thank you for driving' };
  const reversal = { type: 'bonus', amount: -BONUS_AMOUNT, note: 'Posted by mistake' };
  const repayment = { type: 'adjustment', amount: -balance, note: 'Commission repaid' };
  const postEntry = (entry) =>
    sendRequest('POST', `/dispatch/drivers/${id}/entries`, {
      ...entry,
      reference: crypto.randomUUID(),
    });
  return html`
    <div class="row" key=${id}>
      <span class="grow">${fullName} · ${formatAmount(balance)}</span>
      ${balance < 0 && html`<${ActionButton} action=${() => postEntry(repayment)}>Record repayment<//>`}
      <${ActionButton} action=${() => postEntry(bonus)}
        >Add a ${formatAmount(BONUS_AMOUNT)} bonus<//
      >
      <${ActionButton} action=${() => postEntry(reversal)}>Take one back<//>
    </div>
  `;
}

function FlagRow({ flag }) {
  const [answer, setAnswer] = useState('Thanks. We checked the trip, and the fare is right.');
  return html`
    <p>${flag.note ?? flag.reason.replace('_', ' ')}</p>
    <div class="row">
      <input
        class="grow"
        aria-label="Answer"
        value=${answer}
        onInput=${({ target }) => setAnswer(target.value)}
      />
      <${ActionButton}
        action=${() => sendRequest('PATCH', `/dispatch/flags/${flag.id}`, { answer })}
        >Answer<//
      >
    </div>
  `;
}

export function MoneyTab() {
  return html`
    <${ListSection}
      title="Bills"
      path="/dispatch/trips?limit=5"
      listName="trips"
      emptyText="No trips."
      renderItem=${(trip) => html`<${BillRow} key=${trip.id} trip=${trip} />`}
    />
    <${ListSection}
      title="Payouts"
      path="/dispatch/payouts?limit=3"
      listName="payouts"
      emptyText="None requested."
      renderItem=${renderPayout}
    />
    <${ListSection}
      title="Ratings"
      path="/dispatch/trips?status=completed&limit=3"
      listName="trips"
      emptyText="No completed trips."
      renderItem=${renderRating}
    />
    <${ListSection}
      title="Flagged trips"
      path="/dispatch/flags"
      listName="flags"
      emptyText="Nothing to review."
      renderItem=${(flag) => html`<${FlagRow} key=${flag.id} flag=${flag} />`}
    />
    <${ListSection}
      title="Balances"
      path="/dispatch/drivers?status=approved"
      listName="drivers"
      emptyText="No approved drivers."
      renderItem=${renderBalance}
    />
  `;
}
