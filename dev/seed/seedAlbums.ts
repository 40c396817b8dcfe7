import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  type Event,
  getCollectionPath,
  type Interval,
  MINUTE_MS,
  type UploadRequest,
} from '@boothline/domain';
import { collection, getDocs, type Timestamp } from 'firebase/firestore';

import type { OperatorClient } from '../backend/operatorClient';
import {
  type AgentAddress,
  createClipRequest,
  createPhotoRequest,
  postAsAgent,
  uploadFile,
} from '../backend/uploadClient';
import { createDemoMinutes, listPastEvenings } from './demoStats';
import { readSampleClip } from './sampleClips';
import { drawSamplePhoto } from './samplePhotos';

const ALBUM_EVENT_NAME = 'Garden Wedding';
const PHOTO_COUNT = 40;
const UPLOAD_CONCURRENCY = 4;
const PORTRAIT_SIZE = { width: 800, height: 1200 };
const CLIPS = [
  { kind: 'video', contentType: 'video/mp4', durationSec: 6 },
  { kind: 'audio', contentType: 'audio/mp4', durationSec: 8 },
] as const;

interface DemoBooking extends Interval {
  name: string;
  boothIds: string[];
}

/** Returns the credentials that the simulated booths in `stateDirectory` hold, by booth ID. */
async function readAgentAddresses(stateDirectory: string): Promise<Map<string, AgentAddress>> {
  const addresses = new Map<string, AgentAddress>();
  for (const entry of await readdir(stateDirectory, { withFileTypes: true })) {
    if (!entry.isDirectory()) continue;
    const pairingPath = path.join(stateDirectory, entry.name, 'pairing.json');
    const { boothId, serverUrl, agentToken } = JSON.parse(
      await readFile(pairingPath, 'utf8'),
    ).pairing;
    addresses.set(boothId, { agentUrl: serverUrl, agentToken });
  }
  return addresses;
}

async function listBookings({ firestore, orgId }: OperatorClient): Promise<DemoBooking[]> {
  const { docs } = await getDocs(collection(firestore, getCollectionPath(orgId, 'events')));
  return docs.map((snapshot) => {
    const { name, boothIds, startsAt, endsAt } = snapshot.data() as Event<Timestamp>;
    return { name, boothIds, startsAt: startsAt.toMillis(), endsAt: endsAt.toMillis() };
  });
}

async function storeFile(
  agent: AgentAddress,
  request: UploadRequest,
  bytes: Buffer,
): Promise<void> {
  const { status } = await uploadFile(agent, request, bytes);
  if (status !== 'stored') throw new Error(`The upload of ${request.fileName} ended as ${status}`);
}

async function seedMedia(agent: AgentAddress, startsAt: number, now: number): Promise<void> {
  const getTime = (fraction: number): string =>
    new Date(startsAt + 5 * MINUTE_MS + fraction * (now - startsAt - 5 * MINUTE_MS)).toISOString();

  async function uploadPhotos(firstIndex: number): Promise<void> {
    for (let index = firstIndex; index < PHOTO_COUNT; index += UPLOAD_CONCURRENCY) {
      const bytes = await drawSamplePhoto(index, index % 6 === 1 ? PORTRAIT_SIZE : undefined);
      const fields = {
        fileName: `IMG_${4100 + index}.jpg`,
        capturedAt: getTime(index / PHOTO_COUNT),
        printed: index % 5 !== 2,
      };
      await storeFile(agent, createPhotoRequest(bytes, fields), bytes);
    }
  }

  for (const [index, { kind, ...fields }] of CLIPS.entries()) {
    const bytes = await readSampleClip(kind);
    const capturedAt = getTime(0.8 - index * 0.35);
    await storeFile(agent, createClipRequest(bytes, { ...fields, capturedAt }), bytes);
  }
  await Promise.all(Array.from({ length: UPLOAD_CONCURRENCY }, (_, index) => uploadPhotos(index)));
}

async function seedStats(agent: AgentAddress, intervals: Interval[], now: number): Promise<void> {
  for (const interval of intervals) {
    const minutes = createDemoMinutes(interval, now);
    if (minutes.length === 0) continue;
    const request = { installationId: 'demo', minutes };
    await postAsAgent(`${agent.agentUrl}/v1/stats`, agent.agentToken, request);
  }
}

/** Sends an album and four weeks of stats through the agent protocol, as the simulated booths. */
export async function seedAlbums(owner: OperatorClient, stateDirectory: string): Promise<void> {
  const now = Date.now();
  const agents = await readAgentAddresses(stateDirectory);
  const bookings = await listBookings(owner);

  await Promise.all(
    [...agents].map(async ([boothId, agent], index) => {
      const ownBookings = bookings.filter(({ boothIds }) => boothIds.includes(boothId));
      const albumEvent = ownBookings.find(({ name }) => name === ALBUM_EVENT_NAME);
      await Promise.all([
        seedStats(agent, [...ownBookings, ...listPastEvenings(now, index, agents.size)], now),
        albumEvent && seedMedia(agent, albumEvent.startsAt, now),
      ]);
    }),
  );
}
