import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from '../database/connectionPool.js';
import { EVENT_CHANNEL } from './events.js';

const PROBE_INTERVAL_MS = 500;

/** Holds a LISTEN connection. Events are lost while it is down, so `onReconnect` must replay. */
export async function startEventListener(context, { onEvent, onReconnect }) {
  const { settings, logger, eventRecords } = context;
  const stopController = new AbortController();
  let client;
  let isDisconnected = false;

  function reportDisconnection(error) {
    if (!isDisconnected) logger.warn({ error }, 'event listener disconnected');
    isDisconnected = true;
  }

  function receiveNotification({ payload }) {
    const { driverId, type, id, recordKey } = JSON.parse(payload);
    onEvent({ driverId, type, id, record: eventRecords.takeRecord(recordKey) });
  }

  async function connect() {
    client = new pg.Client({
      connectionString: settings.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      query_timeout: CONNECT_TIMEOUT_MS,
    });
    client.on('error', reportDisconnection);
    client.on('notification', receiveNotification);
    await client.connect();
    await client.query(`listen ${EVENT_CHANNEL}`);
  }

  async function reconnect(probeError) {
    reportDisconnection(probeError);
    try {
      client.end();
      await connect();
      await onReconnect();
      isDisconnected = false;
      logger.info('event listener reconnected');
    } catch (error) {
      logger.debug({ error }, 'event listener failed to reconnect');
      // Makes the next probe fail, so that a failed replay is retried too.
      client.end();
    }
  }

  // A query also detects a connection that has stalled without closing.
  async function probeUntilStopped() {
    const { signal } = stopController;
    while (!signal.aborted) {
      await client.query('select 1').catch(reconnect);
      await sleep(PROBE_INTERVAL_MS, null, { signal }).catch(() => {});
    }
  }

  await connect();
  const probing = probeUntilStopped();
  return {
    async stop() {
      stopController.abort();
      await probing;
      await client.end();
    },
  };
}
