import { createRuntime } from '@flagfall/app/sync/runtime.js';
import { toEpochMs } from '@flagfall/rules/time.js';
import { createStraightTrack, ORIGIN } from '../../support/tracks.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createDevice, createTestPlatform } from './testPlatform.js';

/** Runs the app's real sync layer, with no screens, on a simulated device. */
export class TestPhone {
  device = createDevice();
  /** The message of every notice shown so far. */
  notices = [];
  position = ORIGIN;
  #killController;

  constructor(server, network) {
    this.server = server;
    this.network = network;
  }

  get session() {
    return this.runtime.store.getState().session;
  }

  get state() {
    return this.session.store.getState();
  }

  get actions() {
    return { ...this.session.tripActions, ...this.session.shiftActions };
  }

  async launchApp() {
    this.#killController = new AbortController();
    const { device, network, server } = this;
    const killSignal = this.#killController.signal;
    this.runtime = createRuntime(
      createTestPlatform({ device, network, clock: server.clock, killSignal }),
    );
    this.runtime.store.subscribe(({ notice }, previousState) => {
      const isShown = notice && notice !== previousState.notice && !killSignal.aborted;
      if (isShown) this.notices.push(notice.message);
    });
    await this.runtime.ready;
  }

  /** Loses every write that has not yet reached the storage. */
  killApp() {
    this.#killController.abort();
    this.session?.stop();
  }

  restartApp() {
    this.killApp();
    return this.launchApp();
  }

  async signIn({ profile }) {
    const credentials = { identifier: profile.phone, password: profile.password };
    await this.runtime.signIn(await this.runtime.publicApi.post('/sessions', credentials));
  }

  setForeground(isForeground) {
    this.device.isForeground = isForeground;
    this.device.appStateListeners.forEach((listener) => listener(isForeground));
  }

  /** Runs the location task with a fix for each {lat, lng, recordedAt}, in the server's time. */
  deliverFixes(points) {
    this.network.deliverHeartbeat();
    const toFix = ({ recordedAt, ...point }) => ({
      ...point,
      timestamp: toEpochMs(recordedAt) + (this.device.receiverErrorMs ?? this.device.clockErrorMs),
    });
    return this.runtime.receiveFixes(points.map(toFix));
  }

  deliverCurrentFix() {
    return this.deliverFixes([{ ...this.position, recordedAt: this.server.clock.now() }]);
  }

  /** Drives east, by default 10 km in 20 minutes. Batches of fixes keep the request count low. */
  async driveEast({ batchSize = 60, ...options } = {}) {
    const { clock } = this.server;
    const track = createStraightTrack({ from: this.position, startTime: clock.now(), ...options });
    for (let index = 1; index < track.length; index += batchSize) {
      const points = track.slice(index, index + batchSize);
      const { lat, lng, recordedAt } = points.at(-1);
      this.position = { lat, lng };
      clock.setTime(recordedAt);
      await this.deliverFixes(points);
    }
  }

  waitForState(isExpected) {
    return waitUntil(() => isExpected(this.state));
  }

  /** Turns the signal on, and resolves once the outbox is sent and the state is refreshed. */
  async synchronize() {
    this.network.setSignal(true);
    await this.waitForState((state) => state.connection === 'connected');
    await this.session.actionQueue.flushOutbox();
    await this.session.refreshState();
  }

  listSentPings() {
    return this.network.requests.flatMap(({ path, body }) => (path === '/pings' ? body.pings : []));
  }

  listOutboxKeys() {
    return [...this.device.storage.values.keys()].filter((key) => key.includes('/outbox/'));
  }
}
