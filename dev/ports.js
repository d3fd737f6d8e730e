import { once } from 'node:events';
import { createServer } from 'node:net';
import { LOOPBACK_HOST } from './settings.js';

/** Returns `port` if it can be bound, or any free port for 0. */
export async function probePort(port, host = LOOPBACK_HOST) {
  const server = createServer().listen(port, host);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

/** Returns the port in the environment variable `name`, or `defaultPort`, if it is free. */
export function requireFreePort(name, defaultPort, host) {
  const port = Number(process.env[name] || defaultPort);
  return probePort(port, host).catch((error) => {
    throw new Error(
      `Port ${port} is taken (${error.code}).\nStop the program that uses it, or set ${name} in .env to another port.`,
    );
  });
}
