import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { describeQuickReply } from '@flagfall/app/format/quickReplies.js';
import { setLanguage } from '@flagfall/rules/i18n/translate.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createOnlinePhone, offerTrip } from './support/phones.js';

const server = await startSharedTestServer();

// The server shares this process, and with it the current language.
afterEach(() => setLanguage('en'));

async function sendReplyFromSpanishPhone(t, passengerLanguage) {
  const { phone } = await createOnlinePhone(t, server, { languageTags: ['es-UY'] });
  const trip = await offerTrip(phone, { passengerLanguage });
  phone.session.offers.acceptOffer(phone.state.offer.id);
  await phone.waitForState((state) => state.trip);
  await phone.synchronize();
  phone.session.chat.sendQuickReply('onMyWay');
  await phone.waitForState(({ messages }) => messages[0].delivery === 'sent');
  return { phone, trip };
}

for (const [passengerLanguage, expectedBody] of [
  ['pt-BR', 'Estou a caminho'],
  ['de', 'On my way'],
  [undefined, 'Voy en camino'],
]) {
  test(`a Spanish driver’s quick reply goes out as "${expectedBody}" when passengerLanguage is ${passengerLanguage}`, async (t) => {
    const { trip } = await sendReplyFromSpanishPhone(t, passengerLanguage);
    const { messages } = await server.dispatchApi.get(`/dispatch/trips/${trip.id}/messages`);
    assert.equal(messages[0].body, expectedBody);
  });
}

test('the driver reads a sent quick reply in their own language, also after a restart', async (t) => {
  const { phone } = await sendReplyFromSpanishPhone(t, 'pt-BR');
  await phone.synchronize();
  await phone.restartApp();
  await phone.synchronize();
  assert.equal(describeQuickReply(phone.state.messages[0].quickReplyId), 'Voy en camino');
});
