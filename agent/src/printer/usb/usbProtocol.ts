import { sleep } from '../../time/sleep';
import type { UsbChannel } from './usbBus';

const REQUEST_LENGTH = 32;
const GROUP_LENGTH = 6;
const HEADER_LENGTH = 8;
const READ_INTERVAL_MS = 10;

/** Every request that the agent can send. None changes the printer. */
const QUERIES = {
  status: { group: 'STATUS', name: '', pattern: /^(\d+)$/ },
  firmware: { group: 'INFO', name: 'FVER', pattern: / (\d+\.\d+)/ },
  serialNumber: { group: 'INFO', name: 'SERIAL_NUMBER', pattern: /^(.*)$/ },
  media: { group: 'INFO', name: 'MEDIA', pattern: /^.{4}(\d{3})/ },
  remaining: { group: 'INFO', name: 'MQTY', pattern: /^.{4}(\d{1,5})$/ },
  capacity: { group: 'INFO', name: 'MQTY_DEFAULT', pattern: /^.{4}(\d{1,5})$/ },
  offset: { group: 'INFO', name: 'MEDIA_OFFSET', pattern: /^.{4}(\d{1,5})$/ },
  lifeCount: { group: 'MNT_RD', name: 'COUNTER_LIFE', pattern: /^.{2}(\d{1,8})$/ },
};

export type QueryName = keyof typeof QUERIES;

/** A response is the payload's length in 8 digits, then the payload, padded after a CR. */
async function readResponse(channel: UsbChannel, signal: AbortSignal): Promise<string> {
  let received = '';
  for (;;) {
    signal.throwIfAborted();
    const chunk = await channel.read();
    if (chunk.length === 0) await sleep(READ_INTERVAL_MS, signal);
    received += chunk.toString('latin1');
    if (received.length < HEADER_LENGTH) continue;

    const header = received.slice(0, HEADER_LENGTH);
    if (!/^\d+$/.test(header))
      throw new Error(`header must be digits, received ${JSON.stringify(header)}`);
    if (received.length >= HEADER_LENGTH + Number(header)) {
      return received
        .slice(HEADER_LENGTH)
        .replace(/[\r\0].*/s, '')
        .trim();
    }
  }
}

/** Returns the value in the printer's response, without its prefix, or null if it has none. */
export async function sendQuery(
  channel: UsbChannel,
  queryName: QueryName,
  signal: AbortSignal,
): Promise<string | null> {
  const { group, name, pattern } = QUERIES[queryName];
  signal.throwIfAborted();
  await channel.write(
    Buffer.from(`\x1bP${group.padEnd(GROUP_LENGTH)}${name}`.padEnd(REQUEST_LENGTH)),
  );
  return pattern.exec(await readResponse(channel, signal))?.[1] ?? null;
}

/** Discards a response that arrived after its timeout, so that the next query gets its own. */
export async function discardInput(channel: UsbChannel, signal: AbortSignal): Promise<void> {
  do {
    await sleep(READ_INTERVAL_MS, signal);
  } while (!signal.aborted && (await channel.read()).length > 0);
}
