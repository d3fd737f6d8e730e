// The gateway holds the simulated phone's state, so that the desk can change it from any window.

let lastKnownState = {};

/** A phone's sensors work without a network, so this falls back to the last state that it read. */
export async function readDevice() {
  lastKnownState = await fetch('/dev/device', { cache: 'no-store' })
    .then((response) => response.json())
    .catch(() => lastKnownState);
  return lastKnownState;
}

export function updateDevice(changes) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch('/dev/device', { method: 'PATCH', headers, body: JSON.stringify(changes) });
}
