import type { DeliveredMessage } from '@boothline/domain';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import type { StoredMessage } from '../database/documents';
import type { MessageSnapshot } from '../database/references';
import type { Batch } from '../database/writeList';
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

/** Leaves `messages` as `sent`. Reads them and the token again, since either may have changed. */
export async function deliverMessages(
  dependencies: Dependencies,
  batch: Batch,
  credentials: AgentCredentials,
  messages: MessageSnapshot[],
): Promise<DeliveredMessage[]> {
  const { firestore, clock } = dependencies;
  const messageRefs = messages.map(({ ref }) => ref);
  const snapshots = await readAsAgent(firestore, credentials, messageRefs);

  const delivered = await Promise.all(
    snapshots.map(async (snapshot) => {
      const message = snapshot.data();
      if (!message || !canDeliver(message, clock.now())) return null;
      if (!message.isPolled) batch.update(snapshot.ref, { isPolled: true });
      return {
        id: snapshot.id,
        text: message.text,
        bgColor: message.bgColor,
        image: await getRemoteImage(dependencies, message.imageKey),
        expiresAt: message.expiresAt.toDate().toISOString(),
      };
    }),
  );
  return delivered.filter((message) => message !== null);
}
