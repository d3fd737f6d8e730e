import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLocalAddress } from '@flagfall/server/infrastructure/ipAddresses.js';
import sql from 'sql-template-tag';
import { startSharedTestServer } from '../support/testServer.js';

const [defaultServer, directServer] = await Promise.all(
  [undefined, 0].map((trustedProxyCount) =>
    startSharedTestServer({ settings: { trustedProxyCount } }),
  ),
);

/** Exhausts the sign-in limit under one X-Forwarded-For, and reports if the other is refused. */
async function isLimitShared(server, [firstHeader, secondHeader]) {
  const trySignIn = (header) =>
    server.publicApi
      .post('/sessions', {}, { headers: { 'X-Forwarded-For': header } })
      .catch((refusal) => refusal);
  await server.db.execute(sql`delete from rate_limits`);
  await trySignIn(firstHeader);
  await server.db.execute(sql`update rate_limits set points = 1000000`);
  return (await trySignIn(secondHeader)).code === 'rate_limited';
}

for (const [description, headers, isExpectedShared] of [
  ['two IPv4 clients', ['192.0.2.1', '192.0.2.2'], false],
  ['two IPv6 networks', ['2001:db8:0:1::1', '2001:db8:0:2::1'], false],
  ['two IPv4-mapped clients', ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], false],
  ['two addresses of one /64', ['2001:db8:0:1::1', '2001:DB8:0:1:ffff:1:2:3'], true],
  ['two ports of one client', ['192.0.2.1:50001', '[::ffff:192.0.2.1]:50002'], true],
  ['two addresses that one client claims', ['192.0.2.1, 10.0.0.9', '192.0.2.2, 10.0.0.9'], true],
]) {
  const outcome = isExpectedShared ? 'share a limit' : 'have their own limits';
  test(`behind a local proxy, by default ${description} ${outcome}`, async () => {
    assert.equal(await isLimitShared(defaultServer, headers), isExpectedShared);
  });
}

test('TRUST_PROXY=0 ignores X-Forwarded-For', async () => {
  assert.equal(await isLimitShared(directServer, ['192.0.2.1', '192.0.2.2']), true);
});

test('only loopback and private addresses count as a local proxy', () => {
  const localAddresses = ['127.0.0.1', '::1', '::ffff:172.17.0.1', 'fd00::1'];
  const addresses = [...localAddresses, '192.0.2.1', '100.64.0.1', '2001:db8::1', undefined];

  assert.deepEqual(addresses.filter(isLocalAddress), localAddresses);
});
