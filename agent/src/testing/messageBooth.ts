import type { DeliveredMessage } from '@boothline/domain';

import { createConfiguredBooth } from './configuredBooth';
import { advanceTime } from './testBooth';

export async function createMessageBooth() {
  const booth = await createConfiguredBooth();
  return Object.assign(booth, {
    async sendMessage(id: string, fields: Partial<DeliveredMessage> = {}) {
      booth.server.deliverMessage(id, fields);
      await advanceTime();
    },
    getMessageId: () => booth.getContent().message?.id ?? null,
  });
}
