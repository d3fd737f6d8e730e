import { renderInLanguage } from '@flagfall/rules/i18n/translate.js';
import { expect, jest, test } from '@jest/globals';
import { Linking, Platform } from 'react-native';
import { links } from '../../app/device/links.js';
import { speech } from '../../app/device/speech.js';

// Only the native module is replaced, so the JavaScript of expo-speech runs.
jest.mock('expo-speech/build/ExponentSpeech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  addListener: jest.fn(),
  removeAllListeners: jest.fn(),
  listenerCount: () => 0,
}));

const nativeSpeech = jest.requireMock('expo-speech/build/ExponentSpeech');
const STOP = { position: { lat: -34.9, lng: -56.19 }, address: 'Ellauri 650' };
const TYPED_STOP = { position: null, address: 'Bar & Café #2' };

test('a sentence reaches the native speech module with its language and its own audio session', () => {
  speech.speak('Turn left.');
  expect(nativeSpeech.speak).toHaveBeenCalledWith(expect.any(String), 'Turn left.', {
    language: 'en',
    useApplicationAudioSession: false,
  });
});

test('the voice speaks in the driver’s language', () => {
  renderInLanguage('pt', () => speech.speak('Vire à esquerda.'));
  const [, , options] = nativeSpeech.speak.mock.lastCall;
  expect(options.language).toBe('pt');
});

test('stopping the voice stops the native speech module', async () => {
  await speech.stop();
  expect(nativeSpeech.stop).toHaveBeenCalled();
});

test('Apple Maps is offered only on iOS', () => {
  expect(links.mapsAppIds.includes('apple')).toBe(Platform.OS === 'ios');
});

test.each([
  [
    'google',
    'https://www.google.com/maps/dir/?api=1&destination=-34.900000,-56.190000&travelmode=driving&dir_action=navigate',
  ],
  ['waze', 'https://waze.com/ul?ll=-34.900000,-56.190000&navigate=yes'],
  ['apple', 'https://maps.apple.com/?daddr=-34.900000,-56.190000&dirflg=d'],
  ['other', 'geo:0,0?q=-34.900000,-56.190000'],
])('the maps app "%s" is handed the stop’s coordinates', async (mapsAppId, expectedUrl) => {
  await links.openNavigation(mapsAppId, STOP);
  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test.each([
  ['google', 'destination'],
  ['waze', 'q'],
  ['apple', 'daddr'],
  ['other', 'q'],
])('the maps app "%s" is handed a typed address whole, as %s', async (mapsAppId, parameter) => {
  await links.openNavigation(mapsAppId, TYPED_STOP);
  const [url] = Linking.openURL.mock.lastCall;
  expect(new URL(url).searchParams.get(parameter)).toBe(TYPED_STOP.address);
});
