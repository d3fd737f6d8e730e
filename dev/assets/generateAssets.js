// Writes the icons, the splash image and the offer sounds to app/assets. Run with `npm run assets`.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { FLAG_MARK } from '@flagfall/app/constants/mark.js';
import { colors } from '@flagfall/app/constants/theme.js';
import sharp from 'sharp';

// The lowest standard rate, and five times the highest note's frequency.
const SAMPLE_RATE_HZ = 8000;
const CHIME_DURATION_S = 1.6;
// iOS plays a notification's sound once, so that file holds the repetitions.
const NOTIFICATION_CHIME_COUNT = 6;
const CHIME_NOTES = [
  { startS: 0, frequencyHz: 784 },
  { startS: 0.16, frequencyHz: 1047 },
  { startS: 0.32, frequencyHz: 1319 },
  { startS: 0.56, frequencyHz: 1568 },
];

function getOutputPath(fileName) {
  return fileURLToPath(new URL(`../../app/assets/${fileName}`, import.meta.url));
}

function writeIcon(fileName, { size, scale, color = colors.onAmber, background = '' }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 40 40">
    ${background}
    <g transform="translate(20 20) scale(${scale}) translate(-20 -20) ${FLAG_MARK.transform}">
      <path d="${FLAG_MARK.outline}" fill="none" stroke="${color}" stroke-width="${FLAG_MARK.strokeWidth}"
        stroke-linecap="round" stroke-linejoin="round"/>
      <path d="${FLAG_MARK.chequers}" fill="${color}"/>
    </g></svg>`;
  return sharp(Buffer.from(svg)).png().toFile(getOutputPath(fileName));
}

function getChimeSample(timeS) {
  return CHIME_NOTES.filter(({ startS }) => timeS >= startS).reduce(
    (sum, { startS, frequencyHz }) => {
      const ageS = timeS - startS;
      const envelope = Math.min(1, ageS * 200) * Math.exp(-6 * ageS);
      return sum + 0.6 * envelope * Math.sin(2 * Math.PI * frequencyHz * ageS);
    },
    0,
  );
}

/** Encodes `chimeCount` chimes as a mono 16-bit PCM WAV file. */
function encodeChimes(chimeCount) {
  const samples = Int16Array.from(
    { length: SAMPLE_RATE_HZ * CHIME_DURATION_S * chimeCount },
    (_, index) => 32_767 * getChimeSample((index / SAMPLE_RATE_HZ) % CHIME_DURATION_S),
  );
  const toBytes = (typedArray) => Buffer.from(typedArray.buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    toBytes(Uint32Array.of(36 + samples.byteLength)),
    Buffer.from('WAVEfmt '),
    toBytes(Uint32Array.of(16)),
    toBytes(Uint16Array.of(1, 1)),
    toBytes(Uint32Array.of(SAMPLE_RATE_HZ, 2 * SAMPLE_RATE_HZ)),
    toBytes(Uint16Array.of(2, 16)),
    Buffer.from('data'),
    toBytes(Uint32Array.of(samples.byteLength)),
    toBytes(samples),
  ]);
}

const drawTile = (radius) => `<rect width="40" height="40" rx="${radius}" fill="${colors.amber}"/>`;
await writeIcon('icon.png', { size: 1024, scale: 1.05, background: drawTile(0) });
await writeIcon('adaptive-icon.png', { size: 1024, scale: 0.7 });
await writeIcon('splash.png', { size: 512, scale: 1, background: drawTile(11) });
await writeIcon('notification-icon.png', { size: 96, scale: 1.5, color: colors.text });
await writeFile(getOutputPath('offer.wav'), encodeChimes(1));
await writeFile(getOutputPath('offer_notification.wav'), encodeChimes(NOTIFICATION_CHIME_COUNT));
