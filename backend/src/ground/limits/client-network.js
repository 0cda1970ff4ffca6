import ipaddr from 'ipaddr.js';
import { fromRequest } from '../contract/arguments.js';

/** What limits count by: an IPv4 address, or an IPv6 /64. */
export function networkOf(address = '') {
  // Some proxies append the client's port, which changes at each connection.
  const bare = address.replace(/^\[(.+)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!ipaddr.isValid(bare)) return 'unknown';
  const parsed = ipaddr.process(bare);
  if (parsed.kind() === 'ipv4') return parsed.toString();
  return parsed.parts.slice(0, 4).join(':');
}

export const clientNetwork = fromRequest((request) => networkOf(request.ip));
