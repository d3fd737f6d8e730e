import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK_HOST } from '@flagfall/dev/settings.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP server on a free port. `stop` also destroys its connections. */
export async function startTcpServer(handleConnection) {
  const sockets = new Set();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => {});
    handleConnection(socket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const destroyConnections = () => sockets.forEach((socket) => socket.destroy());

  return {
    host: `${LOOPBACK_HOST}:${server.address().port}`,
    destroyConnections,
    stop() {
      server.close();
      destroyConnections();
    },
  };
}

/** Forwards connections to the host of `initialTargetUrl`. `url` is that URL through the proxy. */
export async function startTcpProxy(initialTargetUrl) {
  let target = new URL(initialTargetUrl);
  let isDown = false;

  const server = await startTcpServer((socket) => {
    if (isDown) return socket.resetAndDestroy();
    const port = target.port || DEFAULT_POSTGRES_PORT;
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    upstream.on('error', () => socket.destroy());
    socket.on('close', () => upstream.destroy());
    socket.pipe(upstream).pipe(socket);
  });
  const url = new URL(initialTargetUrl);
  url.host = server.host;

  return {
    url: url.href.replace(/\/$/, ''),
    stop: server.stop,
    destroyConnections: server.destroyConnections,
    setTarget: (targetUrl) => (target = new URL(targetUrl)),

    /** Cuts every connection, and resets new ones until `work` has finished. */
    async runDuringOutage(work) {
      isDown = true;
      server.destroyConnections();
      try {
        return await work();
      } finally {
        isDown = false;
      }
    },
  };
}
