import {
  type BoothStatus,
  COMMAND_TTL_MS,
  type ControlCommandType,
  getBoothStatus,
  isOnlineStatus,
  MESSAGE_TTL_MS,
} from '@boothline/domain';
import { useMemo, useState } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { sortByName } from '../services/booths/fleetFilter';
import type { LiveQuery } from '../services/cache/liveQueries';
import { createRandomId } from '../services/createRandomId';
import type { MessageContent } from '../services/messages/messageService';
import type { DocumentMap } from '../services/subscription';
import { withTimeout } from '../services/withTimeout';
import { type Action, useAction } from './useAction';
import { useIsLive } from './useConnection';
import { useLiveQuery } from './useLiveQuery';
import { useStatusTime } from './useNow';

export interface BulkBooth {
  id: string;
  name: string;
  status: BoothStatus;
}

/** Returns those of `boothIds` that still exist, sorted by name. */
export function useBulkBooths(boothIds: string[]): BulkBooth[] {
  const statusTime = useStatusTime();
  const { data } = useLiveQuery(useSessionScope().queries.booths, (fleet) =>
    boothIds.flatMap((id) => {
      const booth = fleet[id];
      return booth ? { id, name: booth.name, status: getBoothStatus(booth, statusTime) } : [];
    }),
  );
  return useMemo(() => sortByName(data ?? []), [data]);
}

interface BatchDocuments<Document> {
  byBoothId: Map<string, Document>;
  /** Whether `byBoothId` is current, which takes both the connection and the batch's listener. */
  isLive: boolean;
  hasListenerFailed: boolean;
}

/** `query` may change only to another of the same batch, whose documents stay shown meanwhile. */
export function useBatchDocuments<Document extends { boothId: string }>(
  query: LiveQuery<DocumentMap<Document>>,
): BatchDocuments<Document> {
  const {
    data = {},
    isSuccess,
    isError,
    isPlaceholderData,
  } = useLiveQuery(query, undefined, { keepsPreviousData: true });
  return {
    byBoothId: new Map(Object.values(data).map((document) => [document.boothId, document])),
    isLive: useIsLive() && isSuccess && !isPlaceholderData,
    hasListenerFailed: isError,
  };
}

/** One action on several booths. Each has a document of its own, so that a refusal fails no other. */
export interface Batch {
  expiresAt: number;
  /** The errors of the writes that failed, by booth ID. */
  errors: Record<string, Error>;
}

export interface CommandBatch extends Batch {
  type: ControlCommandType;
  skippedIds: string[];
}

export interface MessageBatch extends Batch {
  id: string;
  content: MessageContent;
}

interface BatchSender<Kind extends Batch> {
  batch: Kind | null;
  /** Returns the time `ttlMs` from now, in server time. */
  getExpiry(ttlMs: number): Promise<number>;
  sendBatch(batch: Kind, boothIds: string[], write: (boothId: string) => Promise<void>): void;
}

function useBatchSender<Kind extends Batch>(): BatchSender<Kind> {
  const { serverClock, connection } = useSessionScope();
  const [batch, setBatch] = useState<Kind | null>(null);

  return {
    batch,
    async getExpiry(ttlMs) {
      if (!connection.getState().hasServerTime) await withTimeout(serverClock.synchronize());
      return serverClock.now() + ttlMs;
    },
    sendBatch(newBatch, boothIds, write) {
      setBatch(newBatch);
      for (const boothId of boothIds) {
        write(boothId).catch((error: Error) =>
          setBatch((current) =>
            current?.expiresAt === newBatch.expiresAt
              ? { ...current, errors: { ...current.errors, [boothId]: error } }
              : current,
          ),
        );
      }
    },
  };
}

/** Sends a command to those of `booths` that are online. */
export function useBulkCommand(booths: BulkBooth[]): {
  batch: CommandBatch | null;
  send: Action<ControlCommandType>;
} {
  const { commands } = useServices();
  const { orgId, userId } = useSessionScope().session;
  const { batch, getExpiry, sendBatch } = useBatchSender<CommandBatch>();
  const getIds = (isOnline: boolean): string[] =>
    booths.filter(({ status }) => isOnlineStatus(status) === isOnline).map(({ id }) => id);

  const send = useAction(async (type: ControlCommandType) => {
    const expiresAt = await getExpiry(COMMAND_TTL_MS);
    sendBatch({ type, expiresAt, skippedIds: getIds(false), errors: {} }, getIds(true), (boothId) =>
      commands.sendCommand(orgId, { boothId, type, payload: {}, createdBy: userId, expiresAt }),
    );
  }, COMMAND_TTL_MS);
  return { batch, send };
}

/** Sends a message to each of `boothIds`. `retry` repeats the failed writes, and never doubles one. */
export function useBulkMessage(boothIds: string[]): {
  batch: MessageBatch | null;
  send: Action<MessageContent>;
  retry(): void;
} {
  const { messages } = useServices();
  const { orgId, userId } = useSessionScope().session;
  const { batch, getExpiry, sendBatch } = useBatchSender<MessageBatch>();

  function sendMessages(
    { id, content, expiresAt }: Omit<MessageBatch, 'errors'>,
    ids: string[],
  ): void {
    sendBatch({ id, content, expiresAt, errors: {} }, ids, (boothId) =>
      messages.sendMessage(orgId, `${id}-${boothId}`, {
        ...content,
        boothId,
        createdBy: userId,
        expiresAt,
      }),
    );
  }

  const send = useAction(async (content: MessageContent) => {
    const expiresAt = await getExpiry(MESSAGE_TTL_MS);
    sendMessages({ id: createRandomId(), content, expiresAt }, boothIds);
  }, COMMAND_TTL_MS);
  return { batch, send, retry: () => batch && sendMessages(batch, Object.keys(batch.errors)) };
}
