import assert from 'node:assert/strict';
import { test } from 'node:test';
import { phraseAnnouncement, phraseMessage, phraseOffer } from '@flagfall/app/format/speech.js';
import { renderInLanguage } from '@flagfall/rules/i18n/translate.js';

const CITY = { currencyDecimals: 2 };
const ANNOUNCEMENT = { kind: 'next', turn: { maneuver: 'left', name: 'Durazno' }, distanceM: 100 };

for (const [language, expected] of [
  ['es', 'En 100 metros: Gira a la izquierda en Durazno.'],
  ['pt', 'Em 100 metros: Vire à esquerda em Durazno.'],
]) {
  test(`a turn is spoken in ${language}`, () => {
    const spoken = renderInLanguage(language, () => phraseAnnouncement(ANNOUNCEMENT));
    assert.equal(spoken, expected);
  });
}

for (const [language, expected] of [
  ['en', 'New ride. The fare is 1284.5. The pickup is 1.5 kilometres away.'],
  ['es', 'Nuevo viaje. La tarifa es 1284,5. El origen está a 1,5 kilómetros.'],
  ['pt', 'Nova corrida. A tarifa é 1284,5. O embarque fica a 1,5 quilômetro.'],
]) {
  test(`an offer in ${language} has that language’s decimals, and no thousands separator`, () => {
    const spoken = renderInLanguage(language, () =>
      phraseOffer({ estFare: 128_450 }, { distanceKm: 1.5 }, CITY),
    );
    assert.equal(spoken, expected);
  });
}

test('a message that contains catalogue syntax is spoken as written', () => {
  const body = '{{name}} $t(common.back) $& <b>';
  assert.equal(phraseMessage({ passengerName: 'Ana Ruiz' }, { body }), `Ana says: ${body}`);
});
