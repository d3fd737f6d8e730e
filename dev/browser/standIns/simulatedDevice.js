// The gateway holds the simulated phone's state, so that the desk can change it from any window.

let lastKnownState = {};

/** A phone's sensors work without a network, so this falls back to the last state that it read. */
export async function readDevice() {
  lastKnownState = await fetch('/dev/device', { cache: 'no-store' })
    .then((response) => response.json())
    .catch(() => lastKnownState);
  return lastKnownState;
}

function sendJson(method, path, body) {
  const headers = { 'Content-Type': 'application/json' };
  return fetch(path, { method, headers, body: JSON.stringify(body) });
}

export function updateDevice(changes) {
  return sendJson('PATCH', '/dev/device', changes);
}

export function driveCarTo(destination) {
  // The car stays parked if the browser itself is offline.
  return sendJson('PUT', '/dev/car/destination', destination).catch(() => {});
}
