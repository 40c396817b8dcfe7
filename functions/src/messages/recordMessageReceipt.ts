import type { MessageReceiptRequest } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import type { AgentWriter } from '../agentApi/agentWriter';
import { requireUnchanged } from '../database/conflicts';
import { parseTimestamp } from '../database/parseTimestamp';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { AgentError } from '../requests/errors';

/** Raises the message's status. A repeated or late receipt changes nothing. */
export function recordMessageReceipt(
  { firestore, clock }: Dependencies,
  messageId: string,
  receipt: MessageReceiptRequest,
  credentials: AgentCredentials,
  writer: AgentWriter,
): Promise<void> {
  const messageRef = getCollection(firestore, credentials.orgId, 'messages').doc(messageId);

  return writer.runOperation(credentials, async (batch) => {
    const [snapshot] = await readAsAgent(firestore, credentials, [messageRef]);
    const message = snapshot.data();
    if (!message) throw new AgentError('messageNotFound', `Message ${messageId} does not exist`);
    if (message.boothId !== credentials.boothId) {
      throw new AgentError('boothMismatch', `Message ${messageId} belongs to another booth`);
    }
    if (message.status === 'viewed' || message.status === receipt.status) return;

    const update = {
      status: receipt.status,
      deliveredAt: message.deliveredAt ?? Timestamp.fromMillis(clock.now()),
      ...(receipt.status === 'viewed' && { viewedAt: parseTimestamp(receipt.viewedAt) }),
    };
    batch.update(messageRef, update, requireUnchanged(snapshot));
  });
}
