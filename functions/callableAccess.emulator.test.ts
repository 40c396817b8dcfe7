import { CALLABLE_REQUEST_SCHEMAS, getOrganizationPath, getUserPath } from '@boothline/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { callSignedOut } from '../dev/backend/signInClient';
import { createTestEvent, createTestPushToken, signInStaff } from '../dev/testing/serverTest';
import { pairTestAgent } from '../dev/testing/testAgent';
import { addTestPasskey } from '../dev/testing/testAuthenticator';
import { createTestEmail, startTestHost, type TestHost } from '../dev/testing/testHost';
import { createSaveRequest, getTemplate } from '../dev/testing/testTemplates';
import { createAccessTable, type Resources } from './callableAccessTable';

let host: TestHost;
let owner, staff, otherOwner;
let resources: Resources;

async function signInCallers() {
  [staff, otherOwner] = await Promise.all([signInStaff(host, owner), host.signIn()]);
}

async function createResources(): Promise<Resources> {
  const { orgId, userId: ownerId } = owner;
  const { boothId } = await pairTestAgent(host, owner);
  const event = createTestEvent([boothId]);
  const { eventId } = await owner.call('saveEvent', event);
  await owner.call('setAlbumSharing', { eventId, shareEnabled: true, expiresAt: null });
  const photo = await host.firestore
    .collection(`${getOrganizationPath(orgId)}/photos`)
    .add({ eventId });
  const template = createSaveRequest();
  await owner.call('saveTemplate', template);
  const pushToken = createTestPushToken();
  await owner.call('registerPushToken', { token: pushToken, platform: 'ios' });
  await addTestPasskey(owner);

  return {
    ...{ orgId, ownerId, boothId, event, eventId, template, pushToken },
    ...(await owner.call('inviteMember', { email: createTestEmail() })),
    staffId: (await signInStaff(host, owner)).userId,
    photoId: photo.id,
    templateKey: (await getTemplate(host, owner, template.id)).previewKey,
    passkeyId: (await owner.call('listPasskeys', {})).passkeys[0].id,
  };
}

/** Returns the path and update time of each document of the organization and of its owner. */
async function listDocumentVersions() {
  const { firestore } = host;
  const roots = [getOrganizationPath(owner.orgId), getUserPath(owner.userId)].map((path) =>
    firestore.doc(path),
  );
  const queries = [
    ...(await Promise.all(roots.map((root) => root.listCollections()))).flat(),
    firestore.collection('invitations').where('orgId', '==', owner.orgId),
    firestore.collection('passkeys').where('userId', '==', owner.userId),
  ];
  const results = await Promise.all(queries.map((query) => query.select().get()));
  const snapshots = [...(await firestore.getAll(...roots)), ...results.flatMap(({ docs }) => docs)];
  return snapshots.map(({ ref, updateTime }) => `${ref.path} ${updateTime?.valueOf()}`);
}

function getResult(call: Promise<unknown>) {
  return call.then(
    (response) => ({ outcome: 'ok', body: JSON.stringify(response) }),
    (error) => ({ outcome: error.details?.code ?? error.message, body: '' }),
  );
}

beforeAll(async () => {
  host = await startTestHost({ runSchedules: false });
  owner = await host.signIn();
  [resources] = await Promise.all([createResources(), signInCallers()]);
});

afterAll(() => host.stop());

test.each(Object.keys(CALLABLE_REQUEST_SCHEMAS))(
  '%s answers a signed-out caller, staff and another owner as the table says',
  async (name) => {
    const accessCase = createAccessTable(resources)[name];
    expect(accessCase, `callableAccessTable.ts has no case for ${name}`).toBeDefined();
    const { request, expected, endsSession } = accessCase;
    const canStaffWrite = expected[1] === 'ok';

    // A permitted call by staff may change the organization, so it precedes the comparison.
    const callAsStaff = () => getResult(staff.call(name, request));
    const permittedResult = canStaffWrite ? await callAsStaff() : null;
    const versions = await listDocumentVersions();
    const results = await Promise.all([
      getResult(callSignedOut(host.url, name, request)),
      permittedResult ?? callAsStaff(),
      getResult(otherOwner.call(name, request)),
    ]);
    const laterVersions = await listDocumentVersions();
    if (endsSession) await signInCallers();

    expect(results.map(({ outcome }) => outcome)).toEqual(expected);
    expect(laterVersions).toEqual(versions);
    const { orgId, ownerId, invitationId, passkeyId } = resources;
    for (const id of [orgId, ownerId, invitationId, passkeyId]) {
      expect(results[0].body + results[2].body).not.toContain(id);
    }
  },
);
