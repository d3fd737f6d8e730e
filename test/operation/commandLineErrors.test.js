import assert from 'node:assert/strict';
import { after, suite, test } from 'node:test';
import { createCity } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { runDispatch } from './support/commandLine.js';
import { startTcpServer } from './support/tcpProxy.js';

const server = await startSharedTestServer();
const cityId = await createCity(server);
const resettingServer = await startTcpServer((socket) => socket.resetAndDestroy());
after(resettingServer.stop);

const FAILURES = [
  {
    name: 'a refused field',
    commandLine: `cities set ${cityId} --time-zone Montevideo`,
    expectedExitCode: 1,
    expectedMessage: /\(invalid_input\)\n {2}timeZone: Expected a zone/,
  },
  {
    name: 'a wrong key',
    environment: { DISPATCH_API_KEY: 'wrong' },
    expectedExitCode: 1,
    expectedMessage: /not the dispatch API key/,
  },
  {
    name: 'a missing key',
    environment: { DISPATCH_API_KEY: '' },
    expectedExitCode: 2,
    expectedMessage: /DISPATCH_API_KEY is not set/,
  },
  {
    name: 'a malformed id',
    commandLine: 'trips show 42',
    expectedExitCode: 2,
    expectedMessage: /Expected a UUID/,
  },
  {
    name: 'an amount that may be grouped',
    commandLine: `cities set ${cityId} --minimum 1.000`,
    expectedExitCode: 2,
    expectedMessage: /"1\.000" is not an amount in UYU/,
  },
  {
    name: 'a change of currency without new rates',
    commandLine: `cities set ${cityId} --currency JPY`,
    expectedExitCode: 2,
    expectedMessage: /needs .*--base, --per-km, --per-min, --minimum/,
  },
  {
    name: 'an unreachable server',
    environment: { DISPATCH_API_URL: `http://${resettingServer.host}` },
    expectedExitCode: 3,
    expectedMessage: /does not answer at http:\/\/127\.0\.0\.1/,
  },
];

suite('the command line', { concurrency: 2 }, () => {
  for (const { name, commandLine = 'trips list', environment, ...failure } of FAILURES) {
    test(`explains ${name} and exits with ${failure.expectedExitCode}`, async () => {
      const { stderr, ...result } = await runDispatch(server, commandLine, environment);

      assert.match(stderr, failure.expectedMessage);
      assert.deepEqual(result, { exitCode: failure.expectedExitCode, stdout: '' });
    });
  }
});
