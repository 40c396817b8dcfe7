import os from 'node:os';

/** Container bridges and VPNs seldom use 192.168.0.0/16, so it is the best guess for Wi-Fi. */
const PREFERRED_PREFIX = '192.168.';

/** Returns this computer's IPv4 address on the local network, or undefined if it has none. */
export function findLanAddress(
  interfaces: NodeJS.Dict<os.NetworkInterfaceInfo[]> = os.networkInterfaces(),
): string | undefined {
  const addresses = Object.values(interfaces)
    .flatMap((assignments) => assignments ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.find((address) => address.startsWith(PREFERRED_PREFIX)) ?? addresses[0];
}
