import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import type { AppContext } from './context';

const IPV6_NETWORK_PART_COUNT = 4;

/**
 * Returns the client's IP address for rate limiting. X-Forwarded-For counts only from
 * TRUSTED_PROXIES. An IPv6 address is cut to its /64 network, since one subscriber holds all of it.
 */
export function getClientAddress(c: AppContext): string {
  const text = proxyAddress(c.env.incoming, c.var.settings.TRUSTED_PROXIES);
  if (!ipaddr.isValid(text)) return 'unknown';

  const address = ipaddr.process(text);
  return address instanceof ipaddr.IPv6
    ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':')
    : address.toString();
}
