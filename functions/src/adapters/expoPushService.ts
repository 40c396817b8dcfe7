import { ALERT_CHANNEL_ID, DAY_MS, MINUTE_MS } from '@boothline/domain';
import type { ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { PushTicket } from '../database/documents';
import { getServerCollection } from '../database/references';
import { MAX_MATCHES } from '../database/updateMatches';
import type { Dependencies } from '../dependencies';
import { PushTokenStore } from '../push/pushTokenStore';
import type { ExpoPushClient } from './expoPushClient';
import type { PushService } from './pushService';

/** Expo recommends reading a receipt after 15 minutes, and keeps it for a day. */
export const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_TTL_MS = DAY_MS;

const DELIVERY_OPTIONS = {
  priority: 'high',
  sound: 'default',
  channelId: ALERT_CHANNEL_ID,
} satisfies Partial<ExpoPushMessage>;

export function createExpoPushService(
  { firestore, clock }: Pick<Dependencies, 'firestore' | 'clock'>,
  client: ExpoPushClient,
): PushService {
  const tokenStore = new PushTokenStore({ firestore, clock });
  const storedTickets = getServerCollection(firestore, 'pushTickets');

  async function handleFailure(
    { userId, token, sentAt }: PushTicket,
    { details }: ExpoPushErrorReceipt,
  ): Promise<void> {
    if (details?.error === 'DeviceNotRegistered')
      await tokenStore.dropDeadToken(userId, token, sentAt);
    else logger.error('A push was not delivered', { userId, error: details?.error });
  }

  return {
    register: (userId, token, platform) => tokenStore.register(userId, token, platform),
    unregister: (userId, token) => tokenStore.unregister(userId, token),

    async send(userId, title, body, data) {
      const tokens = await tokenStore.listTokens(userId);
      if (tokens.length === 0) return;
      const sentAt = Timestamp.fromMillis(clock.now());
      const deleteAt = Timestamp.fromMillis(sentAt.toMillis() + RECEIPT_TTL_MS);
      const tickets = await client.sendMessages(
        tokens.map((to) => ({ to, title, body, data, ...DELIVERY_OPTIONS })),
      );
      await Promise.all(
        tickets.map((ticket, index) => {
          const storedTicket = { userId, token: tokens[index] as string, sentAt, deleteAt };
          return ticket.status === 'ok'
            ? storedTickets.doc(ticket.id).set(storedTicket)
            : handleFailure(storedTicket, ticket);
        }),
      );
    },

    async checkReceipts() {
      const { docs } = await storedTickets
        .where('sentAt', '<=', Timestamp.fromMillis(clock.now() - RECEIPT_DELAY_MS))
        .limit(MAX_MATCHES)
        .get();
      const receipts = await client.getReceipts(docs.map(({ id }) => id));
      await Promise.all(
        docs.map(async (snapshot) => {
          const receipt = receipts[snapshot.id];
          if (receipt?.status === 'error') await handleFailure(snapshot.data(), receipt);
          if (receipt) await snapshot.ref.delete();
        }),
      );
    },
  };
}
