import { randomBytes, randomUUID, scryptSync } from 'node:crypto';

import { getImageKey, PIN_HASH_BYTES, type BoothConfig } from '@boothline/domain';

import type { AgentDependencies } from '../dependencies';
import { createPairedBooth } from './testBooth';

export const SETUP_URL = 'http://127.0.0.1:27615/';
export const SHUTDOWN_PIN = '1234';
export const STAFF_PIN = '987654';
export const WRONG_PIN = '0000';

function hashPin(pin: string) {
  const salt = randomBytes(16);
  const hash = scryptSync(pin, salt, PIN_HASH_BYTES, { N: 16_384, r: 8, p: 1 });
  return { salt: salt.toString('base64'), hash: hash.toString('base64') };
}

export const PIN_CONFIG = {
  shutdownPinHash: hashPin(SHUTDOWN_PIN),
  staffPinHash: hashPin(STAFF_PIN),
};

export function createRemoteImage(imageId: string) {
  return { key: getImageKey('org1', 'lock', imageId), url: `https://example.com/${imageId}` };
}

/** A paired booth that has received `config`, with helpers for its display model. */
export async function createConfiguredBooth(
  config: Partial<BoothConfig> = {},
  overrides: Partial<AgentDependencies> = {},
) {
  const booth = await createPairedBooth(overrides);
  const getDisplay = () => booth.agent.createDisplayModel(SETUP_URL);

  /** Changes the server's config and delivers a `lockRefresh`, whose ID it returns. */
  async function changeConfig(changes: Partial<BoothConfig>) {
    const commandId = randomUUID();
    Object.assign(booth.server.config, changes);
    await booth.sendCommand(commandId, 'lockRefresh');
    return commandId;
  }

  /** Enforces the lock with one event, whose times are relative to now. */
  function scheduleEvent(startsInMs: number, endsInMs: number) {
    const [startsAt, endsAt] = [startsInMs, endsInMs].map((ms) => booth.server.getTime(ms));
    const event = { id: 'event1', name: 'Gala', startsAt, endsAt, timeZone: 'Europe/London' };
    return changeConfig({ lockEnforced: true, events: [event] });
  }

  await changeConfig(config);
  return Object.assign(booth, {
    changeConfig,
    scheduleEvent,
    getDisplay,
    getContent: () => getDisplay().getContent(),
    getState: () => booth.agent.getStatus().state,
    submitPin: async (pin: string) => (await getDisplay().submitPin(pin)).type,
    findResult: (commandId: string) => booth.server.results.find(({ id }) => id === commandId),
    getImageFileNames: () => [...booth.storage.files.keys()].filter((name) => /\.jpg$/.test(name)),
    /** Reboots the PC with no network from then on. */
    rebootOffline(whileOff?: () => void) {
      booth.server.disconnect();
      return booth.reboot(whileOff);
    },
  });
}
