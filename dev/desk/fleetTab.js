import { ActionButton, html, Section, sendRequest, usePolled, useState } from './shared.js';

function formatPosition({ lat, lng }) {
  return lat === null ? 'No position' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function AlarmRow({ alarm }) {
  const acknowledgeAlarm = () =>
    sendRequest('POST', `/dispatch/alarms/${alarm.id}/acknowledge`, {});
  return html`
    <div class="row">
      <div class="grow">
        <b>${alarm.driverName} · ${alarm.plate}</b>
        <p class="muted">${formatPosition(alarm)} · ${alarm.tripId ? 'On a trip' : 'No trip'}</p>
      </div>
      <${ActionButton} action=${acknowledgeAlarm}>Acknowledge<//>
    </div>
  `;
}

function CarRow({ car, message }) {
  const { driverId } = car;
  const sendMessage = () =>
    sendRequest('POST', `/dispatch/drivers/${driverId}/notifications`, { body: message });
  const takeOverCar = () => sendRequest('POST', '/commands/takeOverCar', { driverId });
  return html`
    <div>
      <b>${car.driverName} · ${car.plate}</b>
      <p class="muted">${formatPosition(car)} · ${car.tripId ? 'On a trip' : 'Idle'}</p>
    </div>
    <div class="row" role="group" aria-label=${car.driverName}>
      <${ActionButton} action=${sendMessage}>Send the message<//>
      <${ActionButton} action=${takeOverCar}>Let another driver take the car<//>
    </div>
  `;
}

export function FleetTab() {
  const [message, setMessage] = useState(
    'A passenger left a blue bag in your car. Please call us.',
  );
  const alarms = usePolled('/dispatch/alarms')?.alarms ?? [];
  const cars = usePolled('/dispatch/fleet')?.cars ?? [];
  return html`
    <${Section} title="Alarms">
      ${alarms.length === 0 && html`<p class="muted">Raise one in the app, under Safety.</p>`}
      ${alarms.map((alarm) => html`<${AlarmRow} key=${alarm.id} alarm=${alarm} />`)}
    <//>
    <${Section} title="Cars on shift">
      ${cars.length === 0 && html`<p class="muted">Go online in the app to appear here.</p>`}
      ${cars.map((car) => html`<${CarRow} key=${car.driverId} car=${car} message=${message} />`)}
    <//>
    <${Section} title="Message for a driver’s inbox">
      <input
        aria-label="Message"
        value=${message}
        onInput=${({ target }) => setMessage(target.value)}
      />
    <//>
  `;
}
