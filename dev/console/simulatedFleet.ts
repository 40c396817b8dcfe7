import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  createSimulatedBooth,
  type SimulatedBooth,
  type SimulatedBoothOptions,
  type SimulatedBoothSnapshot,
} from '../booths/simulatedBooth';
import { applyPrint } from '../seed/demoBooths';
import { applyControls, type BoothControls } from './boothControls';

export type BoothSetup = Pick<
  SimulatedBoothOptions,
  'os' | 'printer' | 'location' | 'isSoftwareRunning' | 'freeDiskBytes'
>;

export interface FleetBoothSnapshot extends SimulatedBoothSnapshot {
  isSoftwareRunning: boolean;
  isLaunchFailing: boolean;
  /** Null without power, or if the fleet has no `displayPageDirectory`. */
  displayUrl: string | null;
}

export interface SimulatedFleet {
  /** Omits the booths whose token the server has revoked. */
  listBooths(): FleetBoothSnapshot[];
  /** Returns the new booth's ID. Rejects with a `ServerError` if the code is refused. */
  pairBooth(code: string, name: string, setup: BoothSetup): Promise<string>;
  /** Returns null if no simulated booth has `boothId`. */
  updateBooth(boothId: string, controls: BoothControls): Promise<FleetBoothSnapshot | null>;
  /** Returns the photo's path, or null if no simulated booth with power has `boothId`. */
  runGuestSession(boothId: string): Promise<string | null>;
  /** Stops every booth and saves the fleet for the next `openSimulatedFleet`. */
  stop(): Promise<void>;
}

/** An entry of `fleet.json`. The agent keeps its own state in `directoryName`. */
interface BoothRecord {
  directoryName: string;
  setup: BoothSetup;
  controls: BoothControls;
}

interface FleetEntry extends BoothRecord {
  booth: SimulatedBooth;
}

function getSnapshot({ booth, controls }: FleetEntry): FleetBoothSnapshot {
  const snapshot = booth.getSnapshot();
  return {
    ...snapshot,
    isSoftwareRunning: snapshot.state === 'running',
    isLaunchFailing: controls.isLaunchFailing ?? false,
    displayUrl: booth.getDisplayUrl(),
  };
}

function getRecord(entry: FleetEntry): BoothRecord {
  const { printer, isSoftwareRunning, isPoweredOn, isNetworkConnected, isLaunchFailing } =
    getSnapshot(entry);
  return {
    directoryName: entry.directoryName,
    setup: { ...entry.setup, printer, isSoftwareRunning },
    controls: { isPoweredOn, isNetworkConnected, isLaunchFailing },
  };
}

/** Starts the simulated booths saved in `stateDirectory`. `serverUrl` is the agent endpoint. */
export async function openSimulatedFleet(
  serverUrl: string,
  stateDirectory: string,
  displayPageDirectory?: string,
): Promise<SimulatedFleet> {
  const fleetPath = path.join(stateDirectory, 'fleet.json');
  const entries: FleetEntry[] = [];
  const getPairedEntries = (): FleetEntry[] =>
    entries.filter(({ booth }) => booth.getSnapshot().boothId !== null);
  const findEntry = (boothId: string): FleetEntry | undefined =>
    entries.findLast(({ booth }) => booth.getSnapshot().boothId === boothId);

  async function startBooth(record: BoothRecord): Promise<FleetEntry> {
    const booth = await createSimulatedBooth({
      ...record.setup,
      serverUrl,
      displayPageDirectory,
      stateDirectory: path.join(stateDirectory, record.directoryName),
    });
    await applyControls(booth, record.controls);
    return { ...record, booth };
  }

  await mkdir(stateDirectory, { recursive: true });
  if (existsSync(fleetPath)) {
    const records: BoothRecord[] = JSON.parse(await readFile(fleetPath, 'utf8'));
    for (const record of records) entries.push(await startBooth(record));
  }

  return {
    listBooths: () => getPairedEntries().map(getSnapshot),

    async pairBooth(code, name, setup) {
      const entry = await startBooth({ directoryName: randomUUID(), setup, controls: {} });
      try {
        const boothId = await entry.booth.pair(code, name);
        entries.push(entry);
        return boothId;
      } catch (error) {
        await entry.booth.stop();
        await rm(path.join(stateDirectory, entry.directoryName), { recursive: true });
        throw error;
      }
    },

    async updateBooth(boothId, controls) {
      const entry = findEntry(boothId);
      if (!entry) return null;
      entry.controls = { ...entry.controls, ...controls };
      await applyControls(entry.booth, controls);
      return getSnapshot(entry);
    },

    async runGuestSession(boothId) {
      const booth = findEntry(boothId)?.booth;
      if (!booth?.getSnapshot().isPoweredOn) return null;
      const { printer } = booth.getSnapshot();
      const canPrint = printer !== null && printer.error === null && printer.remainingPrints !== 0;
      if (canPrint) booth.setPrinter(applyPrint(printer));
      return booth.runGuestSession({ copies: canPrint ? 1 : 0 });
    },

    async stop() {
      const records = getPairedEntries().map(getRecord);
      await Promise.all(entries.map(({ booth }) => booth.stop()));
      await writeFile(fleetPath, JSON.stringify(records, null, 2));
    },
  };
}
