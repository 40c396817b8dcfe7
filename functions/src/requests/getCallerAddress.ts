import type { Request } from 'express';
import { IPv6 } from 'ipaddr.js';

/**
 * Returns the network address that rate limits count. Google's front end appends the peer to
 * `X-Forwarded-For`; earlier entries, and therefore `request.ip`, are client-supplied.
 */
export function getCallerAddress({ headers }: Pick<Request, 'headers'>): string {
  const forwardedFor = String(headers['x-forwarded-for'] ?? '');
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  if (!IPv6.isValid(address)) return address;

  const ipv6Address = IPv6.parse(address);
  if (ipv6Address.isIPv4MappedAddress()) return ipv6Address.toIPv4Address().toString();
  // One subscriber controls a whole /64 prefix.
  return `${ipv6Address.toNormalizedString().split(':', 4).join(':')}::/64`;
}
