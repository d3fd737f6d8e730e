import { randomInt } from 'node:crypto';

export function generateDigits(length) {
  return String(randomInt(10 ** length)).padStart(length, '0');
}
