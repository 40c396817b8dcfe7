import { type BoothMessage, MESSAGE_TTL_MS } from '@boothline/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { createRandomId } from '../services/createRandomId';
import type { MessageContent } from '../services/messages/messageService';
import type { WithId } from '../services/subscription';
import { type Action, useAction } from './useAction';
import { useLiveQuery } from './useLiveQuery';

export function useMessages(boothId: string): UseQueryResult<WithId<BoothMessage>[]> {
  const { queries } = useSessionScope();
  return useLiveQuery(useMemo(() => queries.getMessages(boothId), [queries, boothId]));
}

export function useSendMessage(boothId: string): Action<MessageContent> {
  const { messages } = useServices();
  const { session, serverClock, connection } = useSessionScope();
  /** The last attempt that did not succeed. The same content is retried under the same ID. */
  const unconfirmedRef = useRef<{ id: string; content: MessageContent } | null>(null);

  const send = useAction(async (content: MessageContent) => {
    const previous = unconfirmedRef.current;
    const id = previous && shallow(previous.content, content) ? previous.id : createRandomId();
    unconfirmedRef.current = { id, content };
    if (!connection.getState().hasServerTime) await serverClock.synchronize();
    await messages.sendMessage(session.orgId, id, {
      ...content,
      boothId,
      createdBy: session.userId,
      expiresAt: serverClock.now() + MESSAGE_TTL_MS,
    });
  });

  return {
    ...send,
    run: (content, onSuccess) =>
      send.run(content, (result) => {
        unconfirmedRef.current = null;
        onSuccess?.(result);
      }),
  };
}
