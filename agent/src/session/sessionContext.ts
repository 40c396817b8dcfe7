import type { AgentDependencies } from '../dependencies';
import type { DownloadImage } from '../images/imageCache';
import type { BoothServices } from '../openBoothServices';
import type { ServerClient } from '../server/serverClient';
import type { Connection } from './connection';

/** What the parts of a session share. A session lasts while one agent process uses one token. */
export interface SessionContext extends AgentDependencies, BoothServices {
  boothId: string;
  /** Higher than that of every earlier session on this PC. */
  sessionNumber: number;
  connection: Connection;
  /** For uploads and stats, whose failures must not change the status of `connection`. */
  client: ServerClient;
  /** Bypasses `connection`, whose status concerns the server and not the media store. */
  downloadImage: DownloadImage;
  downloadTemplateFile: DownloadImage;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}
