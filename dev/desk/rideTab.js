import {
  ActionButton,
  Choice,
  formatAmount,
  html,
  Section,
  sendRequest,
  usePolled,
} from './shared.js';

const OPEN_STATUS_NAMES = {
  requested: 'Looking for a driver',
  assigned: 'Driver on the way',
  arrived: 'Driver at the pickup',
  in_progress: 'On the trip',
};
const FIXED_FARE_BOOKING = { paymentMethod: 'cash', fixedFare: 15_000 };
const ON_OFF = [
  [true, 'On'],
  [false, 'Off'],
];

const runCommand = (name, body) => sendRequest('POST', `/commands/${name}`, body);

function OpenRide({ trip, offers }) {
  const isRematched = trip.status === 'requested' && trip.reference.includes('#');
  const isOnOffer = isRematched || offers.some(({ response }) => response === 'pending');
  const cancelRide = () =>
    sendRequest('POST', `/dispatch/trips/${trip.id}/cancel`, { cancelledBy: 'passenger' });
  return html`
    <div class="row">
      <div class="grow">
        <b>${isRematched ? 'Looking for another driver' : OPEN_STATUS_NAMES[trip.status]}</b>
        <p>${trip.passengerName} · ${formatAmount(trip.estFare)} · ${trip.paymentMethod}</p>
        <p class="muted">${trip.pickupAddress} to ${trip.dropAddress}</p>
      </div>
      <div>
        <h2>Passenger’s PIN</h2>
        <p class="pin">${trip.pin}</p>
      </div>
    </div>
    <div class="row">
      <${ActionButton} disabled=${trip.status === 'in_progress'} action=${cancelRide}
        >Cancel as the passenger<//
      >
      <${ActionButton} disabled=${!isOnOffer} action=${() => runCommand('giveToRival')}
        >Let another driver take it<//
      >
      <${ActionButton}
        disabled=${trip.status !== 'assigned'}
        action=${() => runCommand('parkAwayFromPickup')}
        >Park 270 m from the pickup<//
      >
      <${ActionButton}
        disabled=${trip.status === 'in_progress'}
        action=${() => runCommand('moveStop', { stop: 'pickup' })}
        >Move the pickup<//
      >
      <${ActionButton} action=${() => runCommand('moveStop', { stop: 'drop' })}
        >Move the drop-off<//
      >
    </div>
  `;
}

function BookingButtons() {
  return html`
    <p class="muted">No ride right now. Go online in the app to get one, or book it yourself.</p>
    <div class="row">
      <${ActionButton} action=${() => runCommand('book', { paymentMethod: 'cash' })}
        >Book a cash ride<//
      >
      <${ActionButton} action=${() => runCommand('book', { paymentMethod: 'online' })}
        >Book an online ride<//
      >
      <${ActionButton} action=${() => runCommand('bookInAdvance')}>Book ahead, with a note<//>
      <${ActionButton} action=${() => runCommand('book', FIXED_FARE_BOOKING)}>Book a fixed fare<//>
    </div>
  `;
}

function RematchChoice() {
  const city = usePolled('/cities')?.cities[0];
  return html`<${Choice}
    label="Rematch when the driver cancels"
    options=${ON_OFF}
    value=${city?.rematchOnCancel}
    onChange=${(rematchOnCancel) => runCommand('setRematching', { rematchOnCancel })}
  />`;
}

function PhoneControls({ pace }) {
  const device = usePolled('/device');
  const bindDevice = (key) => ({
    value: device?.[key],
    onChange: (value) => sendRequest('PATCH', '/device', { [key]: value }),
  });
  return html`
    <${Choice}
      label="Car"
      options=${Object.entries({ paused: 'Pause', normal: 'Drive', fast: 'Hurry' })}
      value=${pace}
      onChange=${(value) => runCommand('setPace', { pace: value })}
    />
    <${ActionButton} action=${() => runCommand('takeWrongTurn')}>Take a wrong turn<//>
    <${Choice}
      label="Signal"
      options=${Object.entries({ on: 'On', stalled: 'Stalled', off: 'Cut' })}
      ...${bindDevice('signal')}
    />
    <${Choice} label="GPS" options=${ON_OFF} ...${bindDevice('hasGps')} />
    <${Choice}
      label="Location permission"
      options=${Object.entries({ undetermined: 'Ask', always: 'Always', whileInUse: 'While in use', denied: 'Refused' })}
      ...${bindDevice('locationPermission')}
    />
    <${Choice}
      label="Notification permission"
      options=${Object.entries({ undetermined: 'Ask', granted: 'Allowed', denied: 'Refused' })}
      ...${bindDevice('alertPermission')}
    />
  `;
}

export function RideTab() {
  const state = usePolled('/state');
  if (!state) return null;
  const { logins, ride, isAutomatic, pace } = state;
  return html`
    <${Section} title="Test logins">
      <div>
        ${logins.map(({ email, description }) => html`<div class="row"><code class="grow">${email}</code><span class="muted">${description}</span></div>`)}
      </div>
      <p>The password is <code>${logins[0].password}</code></p>
    <//>
    <${Section} title="Ride">
      ${OPEN_STATUS_NAMES[ride?.trip.status] ? html`<${OpenRide} ...${ride} />` : html`<${BookingButtons} />`}
      <${Choice}
        label="Book rides automatically"
        options=${ON_OFF}
        value=${isAutomatic}
        onChange=${(value) => runCommand('setAutomatic', { isAutomatic: value })}
      />
      <${RematchChoice} />
    <//>
    <${Section} title="Car and phone"><${PhoneControls} pace=${pace} /><//>
  `;
}
