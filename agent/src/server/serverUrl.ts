import { BlockList, isIP } from 'node:net';

import { z } from 'zod';

import { ServerError } from './serverError';

const LOCAL_ADDRESSES = new BlockList();
LOCAL_ADDRESSES.addSubnet('127.0.0.0', 8);
LOCAL_ADDRESSES.addSubnet('10.0.0.0', 8);
LOCAL_ADDRESSES.addSubnet('172.16.0.0', 12);
LOCAL_ADDRESSES.addSubnet('192.168.0.0', 16);
LOCAL_ADDRESSES.addAddress('::1', 'ipv6');
LOCAL_ADDRESSES.addSubnet('fc00::', 7, 'ipv6');

const INVALID_URL_TEXT = 'Enter the whole server address, starting with https://.';
const INSECURE_URL_TEXT = 'Use an https:// address. Plain http:// works only on a local network.';

/** Host names other than `localhost` are never local, since DNS can resolve them to anything. */
function isLocalHost(hostname: string): boolean {
  const address = hostname.replace(/^\[|\]$/g, '');
  const ipVersion = isIP(address);
  if (ipVersion === 0) return hostname === 'localhost';
  return LOCAL_ADDRESSES.check(address, ipVersion === 4 ? 'ipv4' : 'ipv6');
}

/** The URL of the `handleAgentRequest` function. Yields it without a trailing slash. */
export const serverUrlSchema = z
  .string()
  .trim()
  .pipe(z.url({ protocol: /^https?$/, error: INVALID_URL_TEXT }))
  .transform((input) => new URL(input))
  .refine((url) => url.protocol === 'https:' || isLocalHost(url.hostname), INSECURE_URL_TEXT)
  .transform((url) => url.origin + url.pathname.replace(/\/+$/, ''));

/** Returns a URL from the server without its query, which may hold a signature. */
export function requireSecureUrl(url: string): string {
  const unsignedUrl = serverUrlSchema.safeParse(url).data;
  if (!unsignedUrl) throw new ServerError('unexpectedResponse', 'url must be HTTPS or local');
  return unsignedUrl;
}
