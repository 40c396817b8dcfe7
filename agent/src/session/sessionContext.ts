import type { BoothController } from '../boothController';
import type { CommandJournal } from '../commands/commandJournal';
import type { AgentDependencies } from '../dependencies';
import type { LocationTracker } from '../location/locationTracker';
import type { ServerClock } from '../time/serverClock';
import type { Connection } from './connection';

/** What the parts of a session share. A session lasts while one agent process uses one token. */
export interface SessionContext extends AgentDependencies {
  boothId: string;
  /** Higher than that of every earlier session on this PC. */
  sessionNumber: number;
  booth: BoothController;
  location: LocationTracker;
  journal: CommandJournal;
  connection: Connection;
  serverClock: ServerClock;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}
