// The development API has public logins and keys, so it is never put on a public address unasked.
const PRIVATE_ADDRESS_PATTERN = /^(10\.|172\.(1[6-9]|2\d|3[01])\.|192\.168\.)/;

/** Picks, from `os.networkInterfaces()`, `configuredAddress` or the only private IPv4 address. */
export function selectLanAddress(interfaces, configuredAddress) {
  const addresses = Object.values(interfaces)
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
  const candidates = addresses.filter((address) =>
    configuredAddress ? address === configuredAddress : PRIVATE_ADDRESS_PATTERN.test(address),
  );
  if (candidates.length === 1) return candidates[0];
  throw new Error(
    `Set DEV_HOST in .env to this computer's address on the phone's network. It has ${addresses.join(', ')}.`,
  );
}
