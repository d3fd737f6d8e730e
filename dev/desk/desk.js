import { MoneyTab } from './moneyTab.js';
import { MessagesTab, ReviewTab } from './reviewTab.js';
import { RideTab } from './rideTab.js';
import { html, render, useState } from './shared.js';

const MIN_PHONE_FRAME_WIDTH = 900;
const TABS = { Ride: RideTab, Review: ReviewTab, 'Mail and SMS': MessagesTab, Money: MoneyTab };

function Desk() {
  const [tabName, setTabName] = useState('Ride');
  return html`
    <main>
      <header>
        <h1>Dispatch desk</h1>
        <p class="muted">
          A development stand-in for the cab network, its passengers and the phone.
        </p>
      </header>
      <nav class="row">
        ${Object.keys(TABS).map((name) => html`<button aria-pressed=${name === tabName} onClick=${() => setTabName(name)}>${name}</button>`)}
      </nav>
      <${TABS[tabName]} />
    </main>
  `;
}

const hasRoomForPhone = window.innerWidth >= MIN_PHONE_FRAME_WIDTH;
render(
  html`${hasRoomForPhone && html`<iframe class="phone" title="Flagfall" src="/?notch" allow="camera; autoplay" />`}<${Desk} />`,
  document.body,
);
