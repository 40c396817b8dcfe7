import { expect } from 'vitest';

import { test } from '../../../dev/testing/serverTest';
import { pairTestAgent } from '../../../dev/testing/testAgent';
import { updateMatches } from './updateMatches';

test('a heartbeat between the query and the update wins', async ({ agent, host, owner }) => {
  const silentAgent = await pairTestAgent(host, owner);
  const earlierResult = await agent.boothRef.parent.get();
  await agent.sendHeartbeat({ state: 'running' });

  await updateMatches({ limit: () => ({ get: async () => earlierResult }) }, { online: false });

  expect(await agent.getBooth()).toMatchObject({ online: true });
  expect(await silentAgent.getBooth()).toMatchObject({ online: false });
});
