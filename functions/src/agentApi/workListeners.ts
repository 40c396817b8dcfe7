import { MINUTE_MS } from '@boothline/domain';

import type { StoredCommand, StoredMessage } from '../database/documents';
import { ListenerPool } from '../database/listenerPool';
import {
  type BoothKey,
  type CommandSnapshot,
  getSentMessages,
  getUnfinishedCommands,
  type MessageSnapshot,
} from '../database/references';
import { selectBoothDocuments } from '../database/selectBoothDocuments';
import type { Dependencies } from '../dependencies';

/** An expired message stays `sent`, so the listener is replaced this often to leave it out. */
export const MESSAGE_LISTENER_WINDOW_MS = 10 * MINUTE_MS;

/** What waits for one booth. */
export interface Work {
  commands: CommandSnapshot[];
  messages: MessageSnapshot[];
}

export interface WorkObserver {
  onWork(work: Work): void;
  onError(error: Error): void;
}

/** Two Firestore listeners serve all of an organization's booths, however many there are. */
export class WorkListeners {
  private readonly commandPool = new ListenerPool<StoredCommand>();
  private readonly messagePool = new ListenerPool<StoredMessage>();

  constructor(private readonly dependencies: Pick<Dependencies, 'firestore' | 'clock'>) {}

  /** Reports the booth's unfinished commands and `sent` messages on each change, until abort. */
  observeWork(
    { orgId, boothId }: BoothKey,
    { onWork, onError }: WorkObserver,
    signal: AbortSignal,
  ): void {
    const { firestore, clock } = this.dependencies;
    let work: Partial<Work> = {};
    function updateWork(update: Partial<Work>): void {
      work = { ...work, ...update };
      const { commands, messages } = work;
      if (commands && messages) onWork({ commands, messages });
    }

    this.commandPool.observeQuery(
      orgId,
      getUnfinishedCommands(firestore, orgId),
      {
        onDocuments: (all) => updateWork({ commands: selectBoothDocuments(all, boothId) }),
        onError,
      },
      signal,
    );
    const now = clock.now();
    this.messagePool.observeQuery(
      `${orgId}/${Math.floor(now / MESSAGE_LISTENER_WINDOW_MS)}`,
      getSentMessages(firestore, orgId, now),
      {
        onDocuments: (all) => updateWork({ messages: selectBoothDocuments(all, boothId) }),
        onError,
      },
      signal,
    );
  }
}
