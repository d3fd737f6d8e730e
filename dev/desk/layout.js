import { html, render, useState } from './shared.js';

const MIN_PHONE_FRAME_WIDTH = 900;

function Desk({ title, description, tabs }) {
  const [tabName, setTabName] = useState(Object.keys(tabs)[0]);
  return html`
    <main>
      <header>
        <h1>${title}</h1>
        <p class="muted">${description}</p>
      </header>
      <nav class="row">
        ${Object.keys(tabs).map((name) => html`<button aria-pressed=${name === tabName} onClick=${() => setTabName(name)}>${name}</button>`)}
      </nav>
      <${tabs[tabName]} />
    </main>
  `;
}

/** Renders `page`, which is {title, description, tabs}, beside the app in a phone frame. */
export function renderDesk(page) {
  const hasRoomForPhone = window.innerWidth >= MIN_PHONE_FRAME_WIDTH;
  render(
    html`${hasRoomForPhone && html`<iframe class="phone" title="Flagfall" src="/?notch" allow="camera; autoplay" />`}<${Desk}
        ...${page}
      />`,
    document.body,
  );
}
