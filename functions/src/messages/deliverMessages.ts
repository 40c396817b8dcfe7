import type { DeliveredMessage } from '@boothline/domain';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import type { AgentWriter } from '../agentApi/agentWriter';
import type { StoredMessage } from '../database/documents';
import type { MessageSnapshot } from '../database/references';
import type { Dependencies } from '../dependencies';
import { getRemoteImage } from '../images/getRemoteImage';

export const MAX_MESSAGES_PER_POLL = 20;

function canDeliver({ status, expiresAt }: StoredMessage, now: number): boolean {
  return status === 'sent' && now < expiresAt.toMillis();
}

/** Of a booth's messages, selects those that one poll delivers, oldest first. */
export function selectMessages(
  messages: MessageSnapshot[],
  heldIds: string[],
  now: number,
): MessageSnapshot[] {
  return messages
    .filter((message) => !heldIds.includes(message.id) && canDeliver(message.data(), now))
    .sort((first, second) => first.data().sentAt.toMillis() - second.data().sentAt.toMillis())
    .slice(0, MAX_MESSAGES_PER_POLL);
}

async function toDeliveredMessage(
  dependencies: Dependencies,
  message: MessageSnapshot,
): Promise<DeliveredMessage> {
  const { text, bgColor, imageKey, expiresAt } = message.data();
  const image = await getRemoteImage(dependencies, imageKey);
  return { id: message.id, text, bgColor, image, expiresAt: expiresAt.toDate().toISOString() };
}

/** Leaves `messages` as `sent`. Reads them and the token again, since either may have changed. */
export async function deliverMessages(
  dependencies: Dependencies,
  credentials: AgentCredentials,
  messages: MessageSnapshot[],
  writer: AgentWriter,
): Promise<DeliveredMessage[]> {
  if (messages.length === 0) return [];
  const { firestore, clock } = dependencies;
  const messageRefs = messages.map(({ ref }) => ref);

  const deliverable = await writer.runOperation(credentials, async (commitWrites) => {
    const current = (await readAsAgent(firestore, credentials, messageRefs))
      .filter((snapshot): snapshot is MessageSnapshot => snapshot.exists)
      .filter((message) => canDeliver(message.data(), clock.now()));
    const unpolled = current.filter((message) => !message.data().isPolled);
    if (unpolled.length > 0) {
      await commitWrites((batch) => {
        for (const { ref } of unpolled) batch.update(ref, { isPolled: true });
      });
    }
    return current;
  });
  return Promise.all(deliverable.map((message) => toDeliveredMessage(dependencies, message)));
}
