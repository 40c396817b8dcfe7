import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import {
  BoothActivity,
  createAgent,
  createFileStorage,
  createHttpServerClient,
  createStatusFileSource,
  startDisplay,
  TEMPLATE_DIRECTORY_NAME,
  uptimeClock,
  type ActivityEvent,
  type Agent,
  type AgentDependencies,
  type Coordinates,
  type Display,
  type PowerAction,
} from '@boothline/agent';
import { systemClock, type BoothState, type Clock, type PrinterReport } from '@boothline/domain';

import { FakeBoothSoftware } from './fakeBoothSoftware';
import { FakeDisplayWindow } from './fakeDisplayWindow';
import { FakeNetwork } from './fakeNetwork';
import { FakePowerControl } from './fakePowerControl';
import { FakePrinterSource } from './fakePrinterSource';
import { runGuestSession, type GuestSessionOptions } from './guestSession';
import { withIntervalPolling } from './intervalPolling';
import { silentLogger } from './silentLogger';

const DEFAULT_FREE_DISK_BYTES = 180e9;
const DEFAULT_REBOOT_DURATION_MS = 5000;
/** Like a real PC, the booth stays on after accepting a Shutdown, while the agent reports it. */
const SHUTDOWN_DELAY_MS = 2000;
/** A simulated booth serves no setup page. */
const SETUP_URL = 'about:blank';

export interface SimulatedBoothOptions {
  /** The URL of the `handleAgentRequest` function. */
  serverUrl: string;
  /** The booth resumes a pairing that it finds here. */
  stateDirectory: string;
  os?: string;
  printer?: PrinterReport | null;
  /** Reads this Hot Folder Print status file with the real source, instead of `printer`. */
  statusFilePath?: string;
  location?: Coordinates;
  isSoftwareRunning?: boolean;
  freeDiskBytes?: number;
  rebootDurationMs?: number;
  /** Polls at this fixed interval instead of holding a long poll. */
  pollIntervalMs?: number;
  /** The output of `buildDisplayPage`. Without it, the booth starts no display server. */
  displayPageDirectory?: string;
  wallClock?: Clock;
  monotonicClock?: Clock;
}

export interface SimulatedBoothSnapshot {
  /** Null before pairing and after the server has revoked the token. */
  boothId: string | null;
  /** Empty before pairing. */
  name: string;
  state: BoothState;
  isPoweredOn: boolean;
  isNetworkConnected: boolean;
  printer: PrinterReport | null;
}

export interface SimulatedBooth {
  /** The watched directory, in which the simulated software saves its photos. */
  readonly outputDirectory: string;
  /** Plays one guest's triggers and saves their photo. Returns the photo's path. */
  runGuestSession(options?: GuestSessionOptions): Promise<string>;
  /** Holds `overlay.png`, `sheet.png` and `template.json` once a template has arrived. */
  readonly templateDirectory: string;
  /** Returns the booth's ID. Rejects with a `ServerError`, which has the protocol's `code`. */
  pair(code: string, name: string): Promise<string>;
  getSnapshot(): SimulatedBoothSnapshot;
  /** Null without `displayPageDirectory` or power. Each boot has a new URL. */
  getDisplayUrl(): string | null;
  /** Reports what a guest does, as the booth software would. */
  emitActivity(event: ActivityEvent): void;
  setPrinter(report: PrinterReport | null): void;
  /** Launches or closes the software at the booth, without a command. */
  setSoftwareRunning(isRunning: boolean): void;
  /** Ends the software as a crash does, so that the agent relaunches it. */
  crashSoftware(): void;
  /** Makes Start fail with `text`. */
  setLaunchError(text: string | null): void;
  setNetworkConnected(isConnected: boolean): void;
  powerOn(): Promise<void>;
  /** Cuts the power without telling the server. */
  powerOff(): Promise<void>;
  /** Ends the simulation, leaving no request, timer or write in progress. */
  stop(): Promise<void>;
}

async function openDisplay(agent: Agent, pageDirectory?: string): Promise<Display | null> {
  if (!pageDirectory) return null;
  // A simulated booth has no setup page on which to switch the guestbook on.
  await agent.guestbook.saveSettings({ ...agent.guestbook.getStatus().settings, isEnabled: true });
  return startDisplay({
    model: agent.createDisplayModel(SETUP_URL),
    window: new FakeDisplayWindow(),
    pageDirectory,
    openUrl: () => undefined,
    logger: silentLogger,
  });
}

/** Runs the real agent on a simulated PC. */
export async function createSimulatedBooth(
  options: SimulatedBoothOptions,
): Promise<SimulatedBooth> {
  const { serverUrl, pollIntervalMs, rebootDurationMs = DEFAULT_REBOOT_DURATION_MS } = options;
  const software = new FakeBoothSoftware();
  const activity = new BoothActivity();
  const { wallClock = systemClock, monotonicClock = uptimeClock } = options;
  const system = { wallClock, monotonicClock, logger: silentLogger };
  const simulationController = new AbortController();
  const { signal } = simulationController;
  const fakePrinterSource = new FakePrinterSource(options.printer);
  const statusFileSource = options.statusFilePath
    ? await createStatusFileSource(options.statusFilePath, { ...system, signal })
    : null;
  const powerControl = new FakePowerControl(performPowerAction);
  const network = new FakeNetwork();
  const createClient = network.wrapClientFactory(createHttpServerClient);
  const templateDirectory = path.join(options.stateDirectory, TEMPLATE_DIRECTORY_NAME);
  const dependencies: AgentDependencies = {
    os: options.os ?? 'Windows 11 Pro',
    software,
    powerControl,
    printerSource: statusFileSource ?? fakePrinterSource,
    readLocation: async () => options.location ?? null,
    readFreeDiskBytes: async () => options.freeDiskBytes ?? DEFAULT_FREE_DISK_BYTES,
    activity,
    createServerClient: pollIntervalMs
      ? withIntervalPolling(createClient, pollIntervalMs)
      : createClient,
    storage: await createFileStorage(options.stateDirectory),
    clipDirectory: path.join(options.stateDirectory, 'clips'),
    templateDirectory: await createFileStorage(templateDirectory),
    ...system,
  };

  software.setRunning(options.isSoftwareRunning ?? false);
  let agent: Agent = await createAgent(dependencies);
  const outputDirectory = path.join(options.stateDirectory, 'output');
  await mkdir(outputDirectory, { recursive: true });
  await agent.setOutputDirectories([outputDirectory]);
  let display = await openDisplay(agent, options.displayPageDirectory);
  let isPoweredOn = true;
  let powerTimer: NodeJS.Timeout | undefined;
  let lastTransition = Promise.resolve();

  /** Cancels any scheduled power action. Transitions run in call order. */
  function setPower(shouldBeOn: boolean): Promise<void> {
    clearTimeout(powerTimer);
    lastTransition = lastTransition.then(async () => {
      if (shouldBeOn === isPoweredOn) return;
      if (shouldBeOn) {
        powerControl.simulateBoot();
        agent = await createAgent(dependencies);
        display = await openDisplay(agent, options.displayPageDirectory);
      } else {
        await display?.stop();
        display = null;
        await agent.stop();
        software.setRunning(false);
      }
      isPoweredOn = shouldBeOn;
    });
    return lastTransition;
  }

  function performPowerAction(action: PowerAction): void {
    if (action === 'shutdown') {
      powerTimer = setTimeout(() => void setPower(false), SHUTDOWN_DELAY_MS);
    } else {
      void setPower(false);
      powerTimer = setTimeout(() => void setPower(true), rebootDurationMs);
    }
  }

  return {
    templateDirectory,
    outputDirectory,
    runGuestSession: (session) =>
      runGuestSession({ activity, outputDirectory, wallClock }, session),
    pair: (code, name) => agent.pair({ serverUrl, code, name }),
    getSnapshot() {
      const { connection, pairing, state } = agent.getStatus();
      return {
        boothId: connection === 'revoked' ? null : (pairing?.boothId ?? null),
        name: pairing?.name ?? '',
        state: isPoweredOn ? state : 'offline',
        isPoweredOn,
        isNetworkConnected: network.isConnected(),
        printer: statusFileSource?.getPrinter()?.report ?? fakePrinterSource.getReport(),
      };
    },
    getDisplayUrl: () => display?.url ?? null,
    emitActivity: (event) => activity.emitEvent(event),
    setPrinter: (report) => fakePrinterSource.setReport(report),
    setSoftwareRunning: (isRunning) => software.setRunning(isRunning && isPoweredOn),
    crashSoftware: () => software.setRunning(false, 'crash'),
    setLaunchError(text) {
      software.launchError = text;
    },
    setNetworkConnected: (isConnected) => network.setConnected(isConnected),
    async powerOn() {
      // A booth that is still shutting down completes that first.
      if (agent.getStatus().state === 'offline') await setPower(false);
      await setPower(true);
    },
    powerOff: () => setPower(false),
    stop() {
      simulationController.abort();
      return setPower(false);
    },
  };
}
