import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { getCollectionPath, getOrganizationPath } from '@boothline/domain';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestEmail, startTestHost } from '../testing/testHost';
import { seedDemoCompany } from './seedDemoCompany';
import { seedStaffMember } from './seedStaffMember';

const ownerEmail = createTestEmail();
const stateDirectory = mkdtempSync(path.join(os.tmpdir(), 'boothline-seed-'));
let host, fleet, orgId;

function seedCompany() {
  const addresses = { hostUrl: host.url, ...host.emulators };
  return seedDemoCompany({ addresses, stateDirectory, ownerEmail });
}

async function listDocuments(collection) {
  const { docs } = await host.firestore.collection(getCollectionPath(orgId, collection)).get();
  return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
}

beforeAll(async () => {
  host = await startTestHost();
  fleet = await seedCompany();
  ({ orgId } = await host.signIn(ownerEmail));
});

afterAll(async () => {
  await fleet.stop();
  await host.stop();
  rmSync(stateDirectory, { recursive: true });
});

it('names the company', async () => {
  const organization = await host.firestore.doc(getOrganizationPath(orgId)).get();

  expect(organization.get('name')).toBe('Golden Hour Booths');
});

it('leaves six booths in their demo states', async () => {
  const booths = await listDocuments('booths');

  expect(Object.fromEntries(booths.map(({ name, state }) => [name, state]))).toEqual({
    'Mirror 1': 'running',
    'Classic 2': 'offline',
    'Open Air': 'running',
    'Retro Box': 'locked',
    Studio: 'idle',
    'Glam Booth': 'running',
  });
});

it('reports low paper, a printer error and an estimated level', async () => {
  expect(await listDocuments('printerStatuses')).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ paperPct: 14, remainingPrints: 56 }),
      expect.objectContaining({ error: 'Paper jam', errorCode: 'paperJam' }),
      expect.objectContaining({ paperPct: 27, isEstimated: true }),
    ]),
  );
});

it('has the alerts that those reports raise', async () => {
  const titles = (await listDocuments('alerts')).map(({ title }) => title);

  expect(titles.sort()).toEqual([
    'Glam Booth: paper jam',
    'Mirror 1: paper low',
    'Mirror 1: paper running out',
    'Mirror 1: ribbon low',
    'Studio: software keeps closing',
  ]);
});

it('has two events in progress', async () => {
  const now = Date.now();
  const liveEvents = (await listDocuments('events')).filter(
    ({ startsAt, endsAt }) => startsAt.toMillis() <= now && now < endsAt.toMillis(),
  );

  expect(liveEvents.map(({ name }) => name).sort()).toEqual(['Garden Wedding', 'Summer Gala']);
});

it('has an album, and stats for live and past events', async () => {
  const startedEvents = (await listDocuments('events')).filter(
    ({ startsAt }) => startsAt.toMillis() < Date.now(),
  );
  const eventIds = (await listDocuments('statBuckets')).map(({ eventId }) => eventId);

  expect(await listDocuments('albums')).toContainEqual(
    expect.objectContaining({ photoCount: 40, clipCount: 2 }),
  );
  expect(eventIds).toEqual(expect.arrayContaining([null, ...startedEvents.map(({ id }) => id)]));
});

it('turns on the shutdown PIN of two booths', async () => {
  const booths = (await listDocuments('booths')).filter(({ pinEnabled }) => pinEnabled);

  expect(booths.map(({ name }) => name).sort()).toEqual(['Mirror 1', 'Retro Box']);
});

it('locates five booths at four spots', async () => {
  const listLatitudes = async () =>
    (await listDocuments('booths')).map(({ lat }) => lat).filter((lat) => lat !== null);

  await expect.poll(listLatitudes).toHaveLength(5);
  expect(new Set(await listLatitudes()).size).toBe(4);
});

it('resumes the same booths when run again', async () => {
  const boothIds = fleet.listBooths().map(({ boothId }) => boothId);
  await fleet.stop();

  fleet = await seedCompany();

  expect(fleet.listBooths().map(({ boothId }) => boothId)).toEqual(boothIds);
  expect(await listDocuments('booths')).toHaveLength(6);
});

it('adds a staff login to the company once', async () => {
  const staffEmail = createTestEmail();
  await seedStaffMember(host, ownerEmail, staffEmail);
  await seedStaffMember(host, ownerEmail, staffEmail);

  const staff = await host.signIn(staffEmail);

  expect(staff.orgId).toBe(orgId);
  expect((await listDocuments('members')).filter(({ role }) => role === 'staff')).toMatchObject([
    { id: staff.userId, status: 'active' },
  ]);
});
