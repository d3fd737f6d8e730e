import { ActionButton, formatAmount, html, sendRequest, useState } from './shared.js';

const TIP = 2000;
const FIELD_OPTIONS = Object.entries({
  finalFare: 'Fare',
  waitingFee: 'Waiting fee',
  toll: 'Toll',
  cancellationFee: 'Cancellation fee',
  tip: 'Tip',
  cashKept: 'Cash kept',
});

function toCorrection(field, amountText) {
  if (!/^\d+(\.\d\d?)?$/.test(amountText)) throw new Error('Enter an amount such as 42.50.');
  const amount = Math.round(Number(amountText) * 100);
  return field === 'toll' ? { extras: [{ kind: 'toll', amount }] } : { [field]: amount };
}

function describeTrip(trip) {
  const payment = trip.isReportedUnpaid ? 'reported unpaid' : trip.paymentMethod;
  const state = trip.status === 'completed' ? payment : trip.status.replace('_', ' ');
  return `${trip.passengerName ?? 'Passenger'} · ${formatAmount(trip.amountDue ?? trip.estFare)} · ${state}`;
}

function BillForm({ trip }) {
  const [form, setForm] = useState({ field: 'finalFare', amount: '', note: '' });
  const bindInput = (name) => ({
    value: form[name],
    onInput: ({ target }) => setForm({ ...form, [name]: target.value }),
  });
  const correctBill = (amounts) =>
    sendRequest('PATCH', `/dispatch/trips/${trip.id}/bill`, {
      ...amounts,
      note: form.note || null,
    });
  const setAmount = async () => correctBill(toCorrection(form.field, form.amount.trim()));
  const writeOff = () => correctBill({ finalFare: 0 });
  return html`
    <div class="row">
      <select aria-label="Line" ...${bindInput('field')}>
        ${FIELD_OPTIONS.map(([field, text]) => html`<option value=${field}>${text}</option>`)}
      </select>
      <input aria-label="Amount" placeholder="Amount" size="7" ...${bindInput('amount')} />
      <input class="grow" aria-label="Reason" placeholder="Reason" ...${bindInput('note')} />
      <${ActionButton} action=${setAmount}>Set<//>
      <${ActionButton} disabled=${!trip.finalFare} action=${writeOff}>Write off<//>
    </div>
  `;
}

/** A trip with what dispatch can do about its money. */
export function BillRow({ trip }) {
  const [isOpen, setIsOpen] = useState(false);
  const renderAction = (title, action, body) =>
    html`<${ActionButton}
      action=${() => sendRequest('POST', `/dispatch/trips/${trip.id}/${action}`, body)}
      >${title}<//
    >`;
  const sendTip = () => sendRequest('PATCH', `/dispatch/trips/${trip.id}/bill`, { tip: TIP });
  const isUnbooked = trip.status === 'cancelled' && trip.meteredFare !== null;
  return html`
    <div class="row" role="group" aria-label=${describeTrip(trip)}>
      <span class="grow">${describeTrip(trip)}</span>
      ${trip.status === 'in_progress' && renderAction('End as dispatch', 'complete')}
      ${isUnbooked && renderAction(`Book ${formatAmount(trip.meteredFare)}`, 'complete')}
      ${trip.isReportedUnpaid && trip.amountDue > 0 && ['network', 'driver'].map((receivedBy) => renderAction(`Paid to the ${receivedBy}`, 'payment', { receivedBy }))}
      ${trip.status === 'completed' && html`<${ActionButton} action=${sendTip}>Tip ${formatAmount(TIP)}<//>`}
      <button
        aria-expanded=${isOpen}
        disabled=${trip.amountDue === null || !trip.driverId}
        onClick=${() => setIsOpen(!isOpen)}
      >
        Change
      </button>
    </div>
    ${isOpen && html`<${BillForm} trip=${trip} />`}
  `;
}
