import type { BoothConfig, Interval } from '@boothline/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import { getBoothRefs } from '../database/references';
import type { Dependencies } from '../dependencies';
import { getRemoteImage } from '../images/getRemoteImage';
import { AgentError } from '../requests/errors';
import { getEventTemplates } from '../templates/eventTemplates';

export const CONFIG_MAX_EVENT_COUNT = 500;

function formatInterval({ startsAt, endsAt }: Interval<Timestamp>): Interval<string> {
  return { startsAt: startsAt.toDate().toISOString(), endsAt: endsAt.toDate().toISOString() };
}

/** Keeps `key` if signing fails, because a null image makes the booth delete its copy. */
async function getLockImage(
  dependencies: Dependencies,
  key: string | null,
): Promise<BoothConfig['lockImage']> {
  if (key === null) return null;
  return (await getRemoteImage(dependencies, key)) ?? { key, url: null };
}

export async function getBoothConfig(
  dependencies: Dependencies,
  credentials: AgentCredentials,
): Promise<BoothConfig> {
  const { firestore, clock } = dependencies;
  const refs = getBoothRefs(firestore, credentials);
  const [boothSnapshot, secrets] = await readAsAgent(firestore, credentials, [
    refs.booth,
    refs.secrets,
  ]);
  const booth = boothSnapshot.data();
  if (!booth) throw new AgentError('invalidToken', 'agentToken belongs to a deleted booth');

  // A booth's events never overlap, so the order of their ends is the order of their starts.
  const now = Timestamp.fromMillis(clock.now());
  const events = refs.events.limit(CONFIG_MAX_EVENT_COUNT);
  const [{ docs }, ended] = await Promise.all([
    events.where('endsAt', '>', now).orderBy('endsAt').get(),
    events.where('endsAt', '<=', now).orderBy('endsAt', 'desc').get(),
  ]);
  const eventTemplates = await getEventTemplates(firestore, credentials.orgId, docs);

  return {
    name: booth.name,
    counterVisible: booth.counterVisible,
    counterLabel: booth.counterLabel,
    counterBaseline: booth.counterBaseline,
    lockEnforced: booth.lockEnforced,
    lockImage: await getLockImage(dependencies, booth.lockImageKey),
    shutdownPinHash: secrets.data()?.shutdownPinHash ?? null,
    staffPinHash: secrets.data()?.staffPinHash ?? null,
    events: docs.map((snapshot) => {
      const event = snapshot.data();
      return {
        id: snapshot.id,
        name: event.name,
        ...formatInterval(event),
        timeZone: event.timeZone,
      };
    }),
    albumEvents: [...ended.docs]
      .reverse()
      .concat(docs)
      .map((snapshot) => {
        const event = snapshot.data();
        return { ...formatInterval(event), albumEnabled: event.albumEnabled };
      }),
    ...(eventTemplates.length > 0 && { eventTemplates }),
    serverTime: new Date(clock.now()).toISOString(),
  };
}
