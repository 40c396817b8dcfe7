import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getCollectionPath } from '@boothline/domain';
import { doc, getDoc } from 'firebase/firestore';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { startEmulators } from '../../dev/backend/emulators';
import { getFreePort } from '../../dev/backend/emulatorWorkspace';
import { FUNCTIONS_PATH } from '../../dev/backend/functionsRuntime';
import { startInbox } from '../../dev/backend/inbox';
import { LOOPBACK_HOST } from '../../dev/backend/loopbackEnvironment';
import { connectOperator } from '../../dev/backend/operatorClient';
import { callSignedOut, extractSignInCode } from '../../dev/backend/signInClient';
import { postPairRequest } from '../../dev/testing/testAgent';
import { createTestEmail } from '../../dev/testing/testHost';
import { buildFunctions } from '../buildFunctions';

let directory, inbox, emulators, hostUrl;

/** Stands in for `npm install`. The workspace's copy of a package wins over the hoisted one. */
async function linkDependencies() {
  const manifest = JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
  for (const name of ['.bin', ...Object.keys(manifest.dependencies)]) {
    const workspaceCopy = path.resolve('functions/node_modules', name);
    const isNested = name !== '.bin' && existsSync(workspaceCopy);
    const link = path.join(directory, 'node_modules', name);
    await mkdir(path.dirname(link), { recursive: true });
    await symlink(isNested ? workspaceCopy : path.resolve('node_modules', name), link, 'junction');
  }
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'boothline-functions-'));
  inbox = await startInbox();
  await buildFunctions(directory);
  await linkDependencies();
  const unusedUrl = `http://${LOOPBACK_HOST}:${await getFreePort()}`;
  await writeFile(
    path.join(directory, '.env.local'),
    [
      'MAIL_FROM=no-reply@example.com',
      `EXPO_PUSH_URL=${unusedUrl}`,
      `S3_ENDPOINT=${unusedUrl}`,
      `PUBLIC_ORIGIN=${unusedUrl}`,
      `UPLOAD_COMPLETION_URL=${unusedUrl}/completeUpload`,
      'S3_REGION=test',
      'S3_BUCKET=media',
      'S3_ACCESS_KEY_ID=test',
    ].join('\n'),
  );
  await writeFile(
    path.join(directory, '.secret.local'),
    `SMTP_URL=${inbox.smtpUrl}\nEXPO_ACCESS_TOKEN=test\nS3_SECRET_ACCESS_KEY=test`,
  );

  const port = await getFreePort();
  emulators = await startEmulators({ functions: { directory, port } });
  hostUrl = `http://${LOOPBACK_HOST}:${port}`;
});

afterAll(async () => {
  await Promise.all([emulators?.stop(), inbox?.stop()]);
  await rm(directory, { recursive: true });
});

test('the bundle requires only Node modules and its declared dependencies', async () => {
  const manifest = JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
  const bundle = await readFile(path.join(directory, 'index.js'), 'utf8');

  const packageNames = [...bundle.matchAll(/require\("(?!node:)((?:@[^/"]+\/)?[^/"]+)/g)].map(
    ([, name]) => name,
  );

  expect(new Set(packageNames)).toEqual(new Set(Object.keys(manifest.dependencies)));
});

test('the bundle signs in and pairs in the Functions emulator', { timeout: 120_000 }, async () => {
  const email = createTestEmail();
  await callSignedOut(hostUrl, 'requestSignInCode', { email });
  const code = extractSignInCode(inbox.getEmails(email));
  const { customToken } = await callSignedOut(hostUrl, 'verifySignInCode', { email, code });
  const owner = await connectOperator({ hostUrl, ...emulators }, customToken);
  onTestFinished(owner.close);

  const agentUrl = `${hostUrl}${FUNCTIONS_PATH}/handleAgentRequest`;
  const { body } = await postPairRequest({ agentUrl }, await owner.call('createPairingCode', {}));

  const booths = getCollectionPath(owner.orgId, 'booths');
  const booth = await getDoc(doc(owner.firestore, booths, body.boothId));
  expect(booth.data()).toMatchObject({ name: 'Lobby', state: 'idle', online: true });
});

test('the bundle serves the public pages and their assets', { timeout: 120_000 }, async () => {
  const pagesUrl = `${hostUrl}${FUNCTIONS_PATH}/servePublicPages`;
  const page = await (await fetch(`${pagesUrl}/a/${'x'.repeat(32)}`)).text();
  expect(page).toContain('Album unavailable');

  const stylesheet = await fetch(pagesUrl + page.match(/\/assets\/styles-\w+\.css/));
  expect(await stylesheet.text()).toContain('@font-face');
});
