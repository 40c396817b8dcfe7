const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** `hostname` is that of a `URL`. Only such a host may be reached without TLS. */
export function isLoopbackHost(hostname: string): boolean {
  return LOOPBACK_HOSTNAMES.includes(hostname);
}
