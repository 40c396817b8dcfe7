import { systemClock } from '@boothline/domain';
import { onTestFinished, vi } from 'vitest';

import { FakeBoothSoftware } from '../../../dev/booths/fakeBoothSoftware';
import { FakePowerControl } from '../../../dev/booths/fakePowerControl';
import { FakePrinterSource } from '../../../dev/booths/fakePrinterSource';
import { silentLogger } from '../../../dev/booths/silentLogger';
import { BoothActivity } from '../activity/boothActivity';
import { createAgent } from '../createAgent';
import type { AgentDependencies } from '../dependencies';
import { FakeServer } from './fakeServer';
import { FakeStorage } from './fakeStorage';

export const PAIRING_INPUT = { serverUrl: 'https://example.com', code: 'K7M4QX', name: 'Mirror 1' };

/** Long enough for the agent to react, and shorter than any of its intervals. */
const REACTION_TIME_MS = 100;

export async function advanceTime(durationMs = REACTION_TIME_MS) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** An unpaired agent with every dependency faked, on fake timers. */
export async function createTestBooth(overrides: Partial<AgentDependencies> = {}) {
  if (!vi.isFakeTimers()) vi.useFakeTimers();
  const server = new FakeServer();
  const onPowerAction = vi.fn();
  const dependencies = {
    os: 'Windows 11 Pro',
    software: new FakeBoothSoftware(),
    powerControl: new FakePowerControl(onPowerAction),
    printerSource: new FakePrinterSource(),
    activity: new BoothActivity(),
    createServerClient: server.createClient,
    storage: new FakeStorage(),
    templateDirectory: new FakeStorage(),
    wallClock: systemClock,
    monotonicClock: { now: () => performance.now() },
    logger: silentLogger,
    ...overrides,
  };
  const booth = {
    ...dependencies,
    server,
    onPowerAction,
    agent: await createAgent(dependencies),
    async sendCommand(id: string, type: string, payload = {}) {
      server.deliverCommand(id, type, payload);
      await advanceTime();
    },
    /** Replaces the agent with a new one on the same storage, as after a crash. */
    async restartAgent(whileStopped = () => {}) {
      await booth.agent.stop();
      whileStopped();
      booth.agent = await createAgent(dependencies);
      await advanceTime();
    },
    reboot: (whileOff = () => {}) =>
      booth.restartAgent(() => {
        dependencies.software.setRunning(false);
        dependencies.powerControl.simulateBoot();
        whileOff();
      }),
  };
  onTestFinished(async () => {
    await booth.agent.stop();
    vi.useRealTimers();
  });
  return booth;
}

export async function createPairedBooth(overrides: Partial<AgentDependencies> = {}) {
  const booth = await createTestBooth(overrides);
  await booth.agent.pair(PAIRING_INPUT);
  await advanceTime();
  return booth;
}
