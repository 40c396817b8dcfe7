import type { PinShutdownRequest } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import { tryWrite } from '../database/conflicts';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { getRateLimit } from '../security/rateLimits';

/** The `createdBy` of an entry that the booth reported. */
const BOOTH_AUTHOR = 'booth';

/**
 * Adds a finished command to the booth's activity. It has a type of its own, so that a query for
 * the latest control command, or an app that does not know the type, never receives it.
 */
export async function recordPinShutdown(
  dependencies: Dependencies,
  { id, occurredAt }: PinShutdownRequest,
  credentials: AgentCredentials,
): Promise<void> {
  const { firestore, clock } = dependencies;
  const { orgId, boothId } = credentials;
  await readAsAgent(firestore, credentials, []);
  await getRateLimit(dependencies, 'pinShutdownsPerBooth', boothId).consume();

  const time = Timestamp.fromMillis(Math.min(Date.parse(occurredAt), clock.now()));
  const commandRef = getCollection(firestore, orgId, 'commands').doc(`${boothId}-${id}`);
  await tryWrite(
    commandRef.create({
      boothId,
      type: 'pinShutdown',
      payload: {},
      status: 'done',
      createdBy: BOOTH_AUTHOR,
      createdAt: time,
      expiresAt: null,
      finishedAt: time,
    }),
  );
}
