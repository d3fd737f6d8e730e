import ipaddr from 'ipaddr.js';

const LOCAL_RANGES = ['loopback', 'private', 'uniqueLocal'];
// URLs bracket an IPv6 address, and some proxies add the client's port.
const DECORATED_ADDRESS_PATTERN = /^\[(?<ipv6>.+)\](:\d+)?$|^(?<ipv4>[\d.]+):\d+$/;

/** Returns null if `text` is not an IP address. An IPv4-mapped address becomes IPv4. */
function parseAddress(text = '') {
  const bareText = text.replace(DECORATED_ADDRESS_PATTERN, '$<ipv6>$<ipv4>');
  return ipaddr.isValid(bareText) ? ipaddr.process(bareText) : null;
}

export function isLoopbackHost(host) {
  return host.toLowerCase() === 'localhost' || parseAddress(host)?.range() === 'loopback';
}

/** True for an address on this machine or on a private network. */
export function isLocalAddress(text) {
  return LOCAL_RANGES.includes(parseAddress(text)?.range());
}

/** Returns what a rate limit counts by: an IPv4 address, or the /64 that one IPv6 client holds. */
export function getAddressLimitKey(text) {
  const address = parseAddress(text);
  return address?.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : String(address);
}
