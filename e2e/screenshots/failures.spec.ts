import { readFile } from 'node:fs/promises';

import { getCollectionPath } from '@boothline/domain';

import type { Backend } from '../../dev/backend/backend';
import { RULES_PATH } from '../../dev/backend/emulatorWorkspace';
import { PROJECT_ID } from '../../dev/backend/loopbackEnvironment';
import { seedShop } from '../../dev/seed/seedShop';
import { openAssistant } from '../support/assistant';
import { expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';

async function loadRules({ emulators }: Backend, content: string) {
  const response = await fetch(
    `http://${emulators.firestoreHost}/emulator/v1/projects/${PROJECT_ID}:securityRules`,
    { method: 'PUT', body: JSON.stringify({ rules: { files: [{ content }] } }) },
  );
  expect(response.ok).toBe(true);
}

test('the crash screen, for a malformed document', async ({ app, page, backend, owner, email }) => {
  const { boothId } = await pairStandInAgent(backend, owner, 'Mirror 1');
  const boothRef = backend.firestore
    .collection(getCollectionPath(owner.orgId, 'booths'))
    .doc(boothId);
  await app.signIn(email);
  await boothRef.update({ name: { text: 'Mirror 1' } });
  await expect(app.getButton('Reload')).toBeVisible();
  await captureScreen(page, 'crash');

  await boothRef.update({ name: 'Mirror 1' });
  await app.tapButton('Reload');
  await expect(app.getBoothCard('Mirror 1')).toBeVisible();
});

test('the Shop and the chat under rules that lack them', async ({ app, page, backend, email }) => {
  const rules = await readFile(RULES_PATH, 'utf8');
  await loadRules(
    backend,
    rules.replace(/match \/(shopItems|chatMessages)\//g, 'match /unused_$1/'),
  );
  try {
    await app.signIn(email);
    await app.openTab('Templates');
    await app.chooseOption('Shop');
    await expect(app.getButton('Retry')).toBeVisible();
    await captureScreen(page, 'shop-error');
    await openAssistant(app);
    await page.setViewportSize(SMALL_PHONE);
    await expect(app.getButton('Retry')).toBeVisible();
    await captureScreen(page, 'help-assistant-load-error');
  } finally {
    await loadRules(backend, rules);
  }
  await app.tapButton('Retry');
  await expect(app.getText('Ask about your booths')).toBeVisible();
});

test('the Shop without designs, a store or prices', async ({ app, page, backend, email }) => {
  await backend.firestore.recursiveDelete(backend.firestore.collection('shopItems'));
  await app.signIn(email);
  await app.openTab('Templates');
  await app.chooseOption('Shop');
  await expect(app.getText('No designs yet')).toBeVisible();
  await captureScreen(page, 'shop-empty');

  await seedShop(backend);
  for (const [errorCode, name] of [
    ['storeUnavailable', 'shop-unavailable'],
    ['storeFailed', 'shop-prices-failed'],
  ] as const) {
    await app.open();
    await page.evaluate((code) => (globalThis.storeErrorCode = code), errorCode);
    await app.openTab('Templates');
    await app.chooseOption('Shop');
    await expect(app.getButton(/Eucalyptus/)).toBeVisible();
    await captureScreen(page, name);
    await app.tapButton(/Eucalyptus/);
    await captureScreen(page, `${name}-item`);
  }
});

test('photos that fail to load', async ({ app, page, context, email, demoFleet: _ }) => {
  await app.signIn(email);
  await page.setViewportSize(SMALL_PHONE);
  await page.route(/\/media\//, (route) => route.abort());
  await app.openEvent('Garden Wedding');
  const tile = app.getButton(/^Photo,/).first();
  await app.getButton('Retry loading photo').nth(3).scrollIntoViewIfNeeded();
  await captureScreen(page, 'gallery-failed');
  await page.unroute(/\/media\//);
  await app.getButton('Retry loading photo').first().tap();
  await expect(app.getButton('Retry loading photo')).toHaveCount(0);
  await expect(tile.locator('img')).toBeVisible();

  await page.route(/\/media\/.*preview/, (route) => route.abort());
  await tile.tap();
  await expect(app.getText('Can’t load the full photo')).toBeVisible();
  await captureScreen(page, 'gallery-viewer-failed');
  await context.setOffline(true);
  await captureScreen(page, 'gallery-viewer-failed-offline');
});
