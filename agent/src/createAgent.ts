import type { BoothState } from '@boothline/domain';
import pLimit from 'p-limit';

import { BOOTH_STORE, BoothController } from './boothController';
import { COMMAND_STORE, CommandJournal } from './commands/commandJournal';
import type { AgentDependencies } from './dependencies';
import { LOCATION_STORE, LocationTracker } from './location/locationTracker';
import { PAIRING_STORE, type Pairing } from './pairingStore';
import { requestPairing, type PairingInput } from './requestPairing';
import { Connection, type ConnectionStatus } from './session/connection';
import { runSession } from './session/runSession';
import { openStore } from './storage/store';
import { ServerClock } from './time/serverClock';

export type UnpairedReason = 'neverPaired' | 'revoked' | 'stateCorrupt';

export interface AgentStatus {
  connection: ConnectionStatus | UnpairedReason;
  /** The latest pairing, even if revoked. */
  pairing: Omit<Pairing, 'agentToken'> | null;
  state: BoothState;
}

export interface Agent {
  readonly location: Pick<LocationTracker, 'getStatus' | 'setManualCoordinates'>;
  /** Replaces any earlier pairing and returns the booth's ID. Rejects with a `ServerError`. */
  pair(input: PairingInput): Promise<string>;
  getStatus(): AgentStatus;
  /** Ends all requests and timers without telling the server. The booth software keeps running. */
  stop(): Promise<void>;
}

/** Creates the agent, which connects at once if `storage` holds a pairing. */
export async function createAgent(dependencies: AgentDependencies): Promise<Agent> {
  const { createServerClient, monotonicClock, wallClock, logger } = dependencies;
  const pairingStore = await openStore(PAIRING_STORE, dependencies);
  const commandStore = await openStore(COMMAND_STORE, dependencies);
  const boothStore = await openStore(BOOTH_STORE, dependencies);
  const locationStore = await openStore(LOCATION_STORE, dependencies);
  const booth = new BoothController(boothStore, dependencies);
  const journal = new CommandJournal(commandStore);
  const serverClock = new ServerClock(monotonicClock, wallClock);
  const enqueuePairing = pLimit(1);
  const agentController = new AbortController();
  const location = new LocationTracker(locationStore, {
    ...dependencies,
    serverClock,
    signal: agentController.signal,
  });
  let session: { connection: Connection; controller: AbortController } | null = null;

  const logSaveFailure = (error: unknown): void => logger.error('Saving the pairing failed', error);

  function endSession(): void {
    session?.controller.abort();
    session = null;
  }

  function revokePairing(): void {
    endSession();
    pairingStore.update({ isRevoked: true }).catch(logSaveFailure);
  }

  /** Saves `pairing` with the next session number, then connects. A full disk does not stop it. */
  async function startSession(pairing: Pairing): Promise<void> {
    const sessionNumber = pairingStore.get().sessionCount + 1;
    await pairingStore
      .update({ pairing, isRevoked: false, idempotencySeed: null, sessionCount: sessionNumber })
      .catch(logSaveFailure);
    if (agentController.signal.aborted) return;

    const { serverUrl, agentToken, boothId } = pairing;
    const controller = new AbortController();
    const { signal } = controller;
    const client = createServerClient({ serverUrl, agentToken, signal });
    const connection = new Connection({ client, signal, logger, onRevoked: revokePairing });
    session = { connection, controller };
    // A rejection is a defect. It is left unhandled, so that the supervisor restarts the agent.
    void runSession({
      ...dependencies,
      boothId,
      sessionNumber,
      booth,
      location,
      journal,
      connection,
      serverClock,
      signal,
    });
  }

  async function pairBooth(input: PairingInput): Promise<string> {
    const pairing = await requestPairing(input, pairingStore, dependencies, agentController.signal);
    endSession();
    booth.setStopped(false);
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

  return {
    location,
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
      const stores = [pairingStore, commandStore, boothStore, locationStore];
      await Promise.all(stores.map((store) => store.flush()));
    },
  };
}
