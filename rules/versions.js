/** Compares two versions of the form 1.10.0. */
export function isVersionBelow(version, minVersion) {
  const padNumbers = (text) => text.replace(/\d+/g, (digits) => digits.padStart(4, '0'));
  return padNumbers(version) < padNumbers(minVersion);
}
