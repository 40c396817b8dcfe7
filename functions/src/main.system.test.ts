import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { getCollectionPath, MINUTE_MS } from '@boothline/domain';
import { doc, getDoc } from 'firebase/firestore';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startEmulators } from '../../dev/backend/emulators';
import { getFreePort } from '../../dev/backend/emulatorWorkspace';
import { FUNCTIONS_PATH } from '../../dev/backend/functionsRuntime';
import { startInbox } from '../../dev/backend/inbox';
import { getLoopbackEnvironment, LOOPBACK_HOST } from '../../dev/backend/loopbackEnvironment';
import { connectOperator } from '../../dev/backend/operatorClient';
import { callSignedOut, extractSignInCode } from '../../dev/backend/signInClient';
import { startSeaweedFs } from '../../dev/testing/seaweedFs';
import { postPairRequest } from '../../dev/testing/testAgent';
import { createTestEmail } from '../../dev/testing/testHost';
import {
  addTemplate,
  createTestLayout,
  readPixel,
  TEST_SLOT,
  TEST_TEXT,
} from '../../dev/testing/testTemplates';
import { buildFunctions } from '../buildFunctions';

const runProgram = promisify(execFile);

let directory, inbox, storage, emulators, hostUrl, owner;

/** Installs as a deployment does. `npm ci` also fails if the lock file is incomplete. */
async function installBundle() {
  await buildFunctions(directory);
  await runProgram('npm', ['ci', '--prefer-offline', '--no-audit', '--no-fund'], {
    cwd: directory,
  });
}

async function writeSettings() {
  const { endpoint, region, bucket, accessKeyId, secretAccessKey } = storage.storeOptions;
  const unusedUrl = `http://${LOOPBACK_HOST}:${await getFreePort()}`;
  await writeFile(
    path.join(directory, '.env.local'),
    [
      'MAIL_FROM=no-reply@example.com',
      `EXPO_PUSH_URL=${unusedUrl}`,
      `PUBLIC_ORIGIN=${unusedUrl}`,
      `UPLOAD_COMPLETION_URL=${unusedUrl}/completeUpload`,
      `S3_ENDPOINT=${endpoint}`,
      `S3_REGION=${region}`,
      `S3_BUCKET=${bucket}`,
      `S3_ACCESS_KEY_ID=${accessKeyId}`,
    ].join('\n'),
  );
  await writeFile(
    path.join(directory, '.secret.local'),
    `SMTP_URL=${inbox.smtpUrl}\nEXPO_ACCESS_TOKEN=test\nS3_SECRET_ACCESS_KEY=${secretAccessKey}`,
  );
}

async function signInOwner() {
  const email = createTestEmail();
  await callSignedOut(hostUrl, 'requestSignInCode', { email });
  const code = extractSignInCode(inbox.getEmails(email));
  const { customToken } = await callSignedOut(hostUrl, 'verifySignInCode', { email, code });
  return connectOperator({ hostUrl, ...emulators }, customToken);
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'boothline-functions-'));
  inbox = await startInbox();
  // Both settle first, so that `afterAll` can stop the server if the installation fails.
  const results = [installBundle(), startSeaweedFs().then((server) => (storage = server))];
  await Promise.allSettled(results);
  await Promise.all(results);
  await writeSettings();

  const port = await getFreePort();
  emulators = await startEmulators({ functions: { directory, port } });
  hostUrl = `http://${LOOPBACK_HOST}:${port}`;
  owner = await signInOwner();
}, 4 * MINUTE_MS);

afterAll(async () => {
  await owner?.close();
  await Promise.all([emulators?.stop(), inbox?.stop(), storage?.stop()]);
  await rm(directory, { recursive: true });
}, MINUTE_MS);

test('the bundle requires only Node modules and its declared dependencies', async () => {
  const manifest = JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
  const bundle = await readFile(path.join(directory, 'index.js'), 'utf8');

  const packageNames = [...bundle.matchAll(/require\("(?!node:)((?:@[^/"]+\/)?[^/"]+)/g)].map(
    ([, name]) => name,
  );

  expect(new Set(packageNames)).toEqual(new Set(Object.keys(manifest.dependencies)));
});

test("the bundle loads without settings, in under half of each function's memory", async () => {
  const script = `
    const endpoints = Object.values(require('./')).map((value) => value.__endpoint);
    console.log(JSON.stringify({ endpoints, residentMb: process.memoryUsage.rss() / 2 ** 20 }));`;
  const { stdout } = await runProgram(process.execPath, ['--eval', script], {
    cwd: directory,
    env: getLoopbackEnvironment(await getFreePort()),
  });
  const { endpoints, residentMb } = JSON.parse(stdout);

  expect(endpoints.length).toBeGreaterThan(0);
  for (const { availableMemoryMb, maxInstances } of endpoints) {
    expect(residentMb).toBeLessThan(availableMemoryMb / 2);
    expect(maxInstances).toBeGreaterThan(0);
  }
});

test('a signed-in owner pairs a booth', async () => {
  const agentUrl = `${hostUrl}${FUNCTIONS_PATH}/handleAgentRequest`;
  const { body } = await postPairRequest({ agentUrl }, await owner.call('createPairingCode', {}));

  const booths = getCollectionPath(owner.orgId, 'booths');
  const booth = await getDoc(doc(owner.firestore, booths, body.boothId));
  expect(booth.data()).toMatchObject({ name: 'Lobby', state: 'idle', online: true });
});

test('a template is rendered into the bucket', async () => {
  const layout = createTestLayout({ layers: [TEST_SLOT, TEST_TEXT] });
  const templateId = await addTemplate(owner, { layout });

  const templates = getCollectionPath(owner.orgId, 'templates');
  const { overlay } = (await getDoc(doc(owner.firestore, templates, templateId))).data();
  const { urls } = await owner.call('getTemplateUrls', { keys: [overlay.key] });
  const png = new Uint8Array(await (await fetch(urls[0])).arrayBuffer());
  expect(await readPixel(png, 5, 5)).toEqual([255, 0, 0, 255]);
});

test('the bundle serves the public pages and their assets', async () => {
  const pagesUrl = `${hostUrl}${FUNCTIONS_PATH}/servePublicPages`;
  const page = await (await fetch(`${pagesUrl}/a/${'x'.repeat(32)}`)).text();
  expect(page).toContain('Album unavailable');

  const stylesheet = await fetch(pagesUrl + page.match(/\/assets\/styles-\w+\.css/));
  expect(await stylesheet.text()).toContain('@font-face');
});
