import { setMaxListeners } from 'node:events';

import { SECOND_MS, type BoothState } from '@boothline/domain';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';

import { createDisplayModel } from './createDisplayModel';
import type { AgentDependencies } from './dependencies';
import type { DisplayModel } from './display/displayModel';
import type { Guestbook } from './guestbook/guestbook';
import type { LocationTracker } from './location/locationTracker';
import { openBoothServices } from './openBoothServices';
import { PAIRING_STORE, type Pairing } from './pairingStore';
import { PowerSequence } from './power/powerSequence';
import { requestPairing, type PairingInput } from './requestPairing';
import { Connection, type ConnectionStatus } from './session/connection';
import { runSession } from './session/runSession';
import type { SessionContext } from './session/sessionContext';
import { StatusReporter } from './session/statusReporter';
import { createSetupAccess, type SetupAccess } from './setup/setupAccess';
import { openStore } from './storage/store';
import type { ClipQueue } from './uploads/clipQueue';
import { getUploadOverview, type UploadOverview } from './uploads/openUploadServices';
import type { TemplateController } from './templates/templateController';

/** How long a customer's shutdown waits for a network that may not be there. */
export const SHUTDOWN_ANNOUNCEMENT_TIMEOUT_MS = 2 * SECOND_MS;

interface Session {
  connection: Connection;
  reporter: StatusReporter;
  controller: AbortController;
}

export type UnpairedReason = 'neverPaired' | 'revoked' | 'stateCorrupt';

export interface AgentStatus {
  connection: ConnectionStatus | UnpairedReason;
  /** The latest pairing, even if revoked. */
  pairing: Omit<Pairing, 'agentToken'> | null;
  state: BoothState;
}

export interface Agent {
  readonly location: Pick<LocationTracker, 'getStatus' | 'setManualCoordinates'>;
  readonly guestbook: Pick<Guestbook, 'getStatus' | 'saveSettings'>;
  readonly setupAccess: SetupAccess;
  readonly templates: Pick<TemplateController, 'getReport'>;
  /** Null without `clipDirectory`. */
  readonly clips: ClipQueue | null;
  getUploadOverview(): UploadOverview;
  /** `directories` are absolute and normalized. They need not exist yet. */
  setOutputDirectories(directories: string[]): Promise<void>;
  /** `setupUrl` is the page that the staff PIN opens. */
  createDisplayModel(setupUrl: string): DisplayModel;
  /** Replaces any earlier pairing and returns the booth's ID. Rejects with a `ServerError`. */
  pair(input: PairingInput): Promise<string>;
  getStatus(): AgentStatus;
  /** Ends all requests and timers without telling the server. The booth software keeps running. */
  stop(): Promise<void>;
}

/** Creates the agent, which connects at once if `storage` holds a pairing. */
export async function createAgent(dependencies: AgentDependencies): Promise<Agent> {
  const { createServerClient, logger } = dependencies;
  const agentController = new AbortController();
  // Each service and timer subscribes, which exceeds the default limit of 10.
  setMaxListeners(0, agentController.signal);
  const pairingStore = await openStore(PAIRING_STORE, dependencies);
  const services = await openBoothServices(dependencies, agentController.signal);
  const { booth, journal, location } = services;
  const power = new PowerSequence(
    { ...dependencies, booth, signal: agentController.signal },
    announceShutdown,
  );
  const enqueuePairing = pLimit(1);
  let session: Session | null = null;

  const logSaveFailure = (error: unknown): void => logger.error('Saving the pairing failed', error);

  async function announceShutdown(): Promise<void> {
    if (!session) return;
    const heartbeat = session.reporter.sendHeartbeat();
    await pTimeout(heartbeat, { milliseconds: SHUTDOWN_ANNOUNCEMENT_TIMEOUT_MS });
  }

  function endSession(): void {
    session?.controller.abort();
    session = null;
  }

  function revokePairing(): void {
    endSession();
    pairingStore.update({ isRevoked: true }).catch(logSaveFailure);
    void services.clearOrganizationData();
  }

  /** Saves `pairing` with the next session number, then connects. A full disk does not stop it. */
  async function startSession(pairing: Pairing): Promise<void> {
    const sessionNumber = pairingStore.get().sessionCount + 1;
    await pairingStore
      .update({ pairing, isRevoked: false, idempotencySeed: null, sessionCount: sessionNumber })
      .catch(logSaveFailure);
    if (agentController.signal.aborted) return;

    const { serverUrl, agentToken, boothId } = pairing;
    services.pairingPeriods.setBooth(boothId);
    services.stats.setBooth(boothId);
    const controller = new AbortController();
    const { signal } = controller;
    setMaxListeners(0, signal);
    const client = createServerClient({ serverUrl, agentToken, signal });
    const connection = new Connection({ client, signal, logger, onRevoked: revokePairing });
    const context: SessionContext = {
      ...dependencies,
      ...services,
      boothId,
      sessionNumber,
      connection,
      client,
      downloadImage: (url) => client.downloadImage(url),
      downloadTemplateFile: (url) => client.downloadTemplateFile(url),
      signal,
    };
    session = { connection, controller, reporter: new StatusReporter(context) };
    // A rejection is a defect. It is left unhandled, so that the supervisor restarts the agent.
    void runSession(context, session.reporter);
  }

  async function pairBooth(input: PairingInput): Promise<string> {
    const pairing = await requestPairing(input, pairingStore, dependencies, agentController.signal);
    endSession();
    booth.setStopped(false);
    await services.clearOrganizationData();
    await journal.clearRecords().catch(logSaveFailure);
    await startSession(pairing);
    return pairing.boothId;
  }

  function getConnectionStatus(): AgentStatus['connection'] {
    const { pairing, isRevoked } = pairingStore.get();
    if (!pairing) return pairingStore.wasCorrupt ? 'stateCorrupt' : 'neverPaired';
    return isRevoked ? 'revoked' : (session?.connection.getStatus() ?? 'connecting');
  }

  const saved = pairingStore.get();
  if (saved.pairing && !saved.isRevoked) await startSession(saved.pairing);
  else await services.clearOrganizationData();

  return {
    location,
    guestbook: services.guestbook,
    setupAccess: createSetupAccess(services),
    templates: services.templates,
    createDisplayModel: (setupUrl) => createDisplayModel({ ...services, power, setupUrl, logger }),
    clips: services.clips,
    getUploadOverview: () => getUploadOverview(services),
    setOutputDirectories: (directories) => services.outputDirectories.setDirectories(directories),
    pair: (input) => enqueuePairing(() => pairBooth(input)),
    getStatus() {
      const { pairing } = pairingStore.get();
      return {
        connection: getConnectionStatus(),
        pairing: pairing && {
          serverUrl: pairing.serverUrl,
          boothId: pairing.boothId,
          name: pairing.name,
        },
        state: booth.getState(),
      };
    },
    async stop() {
      agentController.abort();
      endSession();
      booth.close();
      await services.outputDirectories.stop();
      await Promise.all([pairingStore.flush(), services.flushStores()]);
    },
  };
}
