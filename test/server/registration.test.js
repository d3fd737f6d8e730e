import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { createCity, createProfile, registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';

const server = await startSharedTestServer();

async function listCityDrivers(city) {
  return (await server.dispatchApi.get('/dispatch/drivers', { params: { city } })).drivers;
}

test('a registration is pending review with three submitted documents', async () => {
  const { api } = await registerDriver(server);

  const { driver, documents } = await api.get('/me');

  assert.equal(driver.status, 'pending_review');
  assert.deepEqual(
    documents.map(({ type, state }) => `${type} ${state}`),
    ['licence submitted', 'registration submitted', 'photo submitted'],
  );
});

test('"+91 098765 43210" and "+919876543210" are one account', async () => {
  const city = await createCity(server, { country: 'IN' });

  await registerDriver(server, { city, phone: '+91 098765 43210' });
  await registerDriver(server, { city, phone: '+919876543210' });

  const phones = (await listCityDrivers(city)).map(({ phone }) => phone);
  assert.deepEqual(phones, ['+919876543210']);
});

test('a number without a country code is read in the city’s country', async () => {
  const city = await createCity(server, { country: 'NG' });

  const { api } = await registerDriver(server, { city, phone: '0802 123 4567' });

  assert.equal((await api.get('/me')).driver.phone, '+2348021234567');
});

test('the plate "ka-01 ab-1234" is stored as KA01AB1234', async () => {
  const vehicle = { ...createProfile().vehicle, plate: 'ka-01 ab-1234' };

  const { api } = await registerDriver(server, { vehicle });

  assert.equal((await api.get('/me')).vehicle.plate, 'KA01AB1234');
});

test('several drivers can register without an email', async () => {
  const city = await createCity(server);

  await registerDriver(server, { city, email: '' });
  await registerDriver(server, { city, email: undefined });

  const emails = (await listCityDrivers(city)).map(({ email }) => email);
  assert.deepEqual(emails, [null, null]);
});

test('a refusal names every invalid field', async () => {
  const vehicle = { ...createProfile().vehicle, year: 1985 };

  await assert.rejects(registerDriver(server, { password: 'short', vehicle }), {
    status: 400,
    details: {
      fields: {
        password: 'Use 8 characters or more.',
        'vehicle.year': 'Enter a year from 1990 to 2027.',
      },
    },
  });
});

test('an unknown city is refused', async () => {
  await assert.rejects(registerDriver(server, { city: 'atlantis' }), {
    details: { fields: { city: 'We don’t operate in that city.' } },
  });
});

test('a repeated registration signs in to the first account', async () => {
  const first = await registerDriver(server);

  const second = await registerDriver(server, first.profile);

  assert.equal((await second.api.get('/me')).driver.id, first.id);
});

test('concurrent copies of a registration make one account', async () => {
  const profile = createProfile({ city: await createCity(server) });

  await Promise.all([1, 2, 3, 4].map(() => registerDriver(server, profile)));

  assert.equal((await listCityDrivers(profile.city)).length, 1);
});

test('a repeated registration with another password leaves the first one signed in', async () => {
  const { id, api, profile } = await registerDriver(server);

  await assert.rejects(registerDriver(server, { ...profile, password: 'another password' }), {
    details: { fields: { phone: 'This phone number already has an account. Sign in instead.' } },
  });
  assert.equal((await api.get('/me')).driver.id, id);
});

test('an email that differs only in case is taken', async () => {
  const { profile } = await registerDriver(server);

  await assert.rejects(registerDriver(server, { email: ` ${profile.email.toUpperCase()}` }), {
    details: { fields: { email: 'This email already has an account. Sign in instead.' } },
  });
});

test('a database failure on the last document leaves no account', async (context) => {
  const city = await createCity(server);
  await server.db.execute(
    sql`alter table documents add constraint no_photo check (type <> 'photo') not valid`,
  );
  context.after(() => server.db.execute(sql`alter table documents drop constraint no_photo`));

  await assert.rejects(registerDriver(server, { city }), { status: 500 });

  assert.deepEqual(await listCityDrivers(city), []);
});

test('the password is stored as an argon2id hash', async () => {
  const { id } = await registerDriver(server);

  const row = await server.db.queryRow(sql`select password_hash from drivers where id = ${id}`);

  assert.match(row.passwordHash, /^\$argon2id\$/);
});
