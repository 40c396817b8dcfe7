import { randomUUID } from 'node:crypto';

import { generateLayout, getCollectionPath } from '@boothline/domain';
import type { Page } from '@playwright/test';

import { seedStaffMember } from '../../dev/seed/seedStaffMember';
import type { AppDriver } from '../support/appDriver';
import { createEmail, expect } from '../support/fixtures';
import { captureScreen, SMALL_PHONE, test } from '../support/screenshots';
import { pairStandInAgent } from '../support/standInAgent';
import {
  createLogoFile,
  dragOnCanvas,
  saveGeneratedTemplate,
  toPagePoint,
} from '../support/templates';

const GARDEN = {
  slotLayoutId: 'strip3',
  styleId: 'ivory',
  title: 'Just married',
  subtitle: '12 June 2027',
} as const;

test.setTimeout(240_000);

function chooseOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).last().tap();
}

async function openEditor(app: AppDriver, name: string) {
  await app.openTab('Templates');
  await app.tapButton(new RegExp(`^${name}`));
  await app.tapButton('Edit');
  await expect(app.getButton('Undo')).toBeVisible();
}

test('generator', async ({ app, page, email, context }) => {
  await app.signIn(email);
  await app.openTab('Templates');
  await captureScreen(page, 'templates-empty');
  await app.tapButton('New template');
  await captureScreen(page, 'generator-layout');
  await app.tapButton('Next');
  await chooseOption(page, 'Midnight');
  await captureScreen(page, 'generator-style');
  await app.tapButton('Next');
  await app.getField('Title').fill('The Winter Gala');
  await captureScreen(page, 'generator-caption');
  await page.setViewportSize(SMALL_PHONE);
  await app.getField('Title').fill('Gala 🎉');
  await captureScreen(page, 'generator-caption-error-small');
  await app.tapButton('Back');
  await app.tapButton('Back');
  await chooseOption(page, '4×6 wide');
  await captureScreen(page, 'generator-layout-small');
  await app.tapButton('Next');
  await app.tapButton('Next');
  await app.getField('Title').fill('The Annual Northern Counties Charity Ball and Silent Auction');
  await context.setOffline(true);
  await app.tapButton('Create template');
  await captureScreen(page, 'template-offline-small');
  await app.goBack();
  await captureScreen(page, 'templates-offline-small');
});

test('editor', async ({ app, page, email, owner, context }) => {
  const templateId = await saveGeneratedTemplate(owner, GARDEN);
  await app.signIn(email);
  await openEditor(app, GARDEN.title);
  await captureScreen(page, 'editor');
  await dragOnCanvas(page, { x: 300, y: 680 }, { x: 304, y: 740 });
  await captureScreen(page, 'editor-drag');
  await page.mouse.up();
  await app.tapButton('Edit item');
  await captureScreen(page, 'editor-photo');
  await chooseOption(page, 'Position');
  await captureScreen(page, 'editor-position');
  await app.tapButton('Done');
  await app.tapButton('Undo');
  await page.touchscreen.tap(...(await toPagePoint(page, { x: 300, y: 1500 })));
  await app.tapButton('Edit item');
  await captureScreen(page, 'editor-text');
  await chooseOption(page, 'Style');
  await captureScreen(page, 'editor-text-style');
  await app.tapButton('Done');
  await app.pickFile('Image', await createLogoFile());
  await captureScreen(page, 'editor-logo');
  for (const tool of ['Layers', 'Layout', 'Shape', 'Background']) {
    await app.tapButton(tool);
    await captureScreen(page, `editor-${tool.toLowerCase()}`);
    await app.tapButton('Done');
  }

  await page.setViewportSize(SMALL_PHONE);
  await app.tapButton('Photo');
  await app.tapButton('Photo');
  await captureScreen(page, 'editor-limit-small');
  await app.tapButton('Undo');
  await app.tapButton('Layout');
  await chooseOption(page, '4×6 wide');
  await captureScreen(page, 'editor-landscape-small');
  await app.tapButton('Done');
  await app.tapButton('Undo');
  await app.tapButton('Text');
  await captureScreen(page, 'editor-text-small');
  await app.tapButton('Delete item');
  await page.evaluate(() => (globalThis.isPhotoAccessDenied = true));
  await app.tapButton('Image');
  await captureScreen(page, 'editor-denied-small');
  await app.tapButton('Cancel');

  await page.setViewportSize({ width: 390, height: 844 });
  await app.goBack();
  await captureScreen(page, 'template-draft');
  await context.route(/\.png/, (route) =>
    route.request().method() === 'PUT' ? route.abort() : route.continue(),
  );
  await app.tapButton('Save changes');
  await expect(app.getText('Upload failed')).toBeVisible();
  await captureScreen(page, 'template-upload-failed');
  await context.unrouteAll();
  const layout = generateLayout({ ...GARDEN, styleId: 'eucalyptus' });
  await owner.call('saveTemplate', {
    id: templateId,
    draftId: randomUUID(),
    baseRevision: 1,
    name: GARDEN.title,
    layout,
  });
  await app.tapButton('Retry');
  await expect(app.getText('Both versions were kept')).toBeVisible();
  await captureScreen(page, 'template-conflict');
  await app.goBack();
  await captureScreen(page, 'templates-conflict');
});

test('gallery and delivery', async ({ app, page, backend, email, demoFleet: _fleet, owner }) => {
  await saveGeneratedTemplate(owner, {
    ...GARDEN,
    slotLayoutId: 'landscape3',
    styleId: 'blossom',
    title: 'Rosa turns 30',
  });
  await saveGeneratedTemplate(owner, {
    ...GARDEN,
    slotLayoutId: 'strip4',
    styleId: 'confetti',
    title: 'Party time',
  });
  await app.signIn(email);
  await app.openTab('Templates');
  await captureScreen(page, 'templates');
  await app.tapButton(/^Party time/);
  await captureScreen(page, 'template');
  await app.tapButton('Send to booths');
  await app.tapButton('Select all');
  await captureScreen(page, 'template-send');
  await app.tapButton('Send to 6 booths');
  await captureScreen(page, 'template-slot-warning');
  await app.tapButton('Send anyway');
  await expect(app.getText('Delivered')).toHaveCount(5);
  const deliveries = backend.firestore.collection(
    getCollectionPath(owner.orgId, 'templateDeliveries'),
  );
  const { docs } = await deliveries
    .where('templateName', '==', 'Party time')
    .where('status', '==', 'delivered')
    .get();
  await docs[0].ref.update({
    status: 'failed',
    failure: 'boothError',
    errorText: 'The disk is full',
  });
  await app.getText('Photo positions').scrollIntoViewIfNeeded();
  await captureScreen(page, 'template-deliveries');
  await app.tapButton('Delete template');
  await captureScreen(page, 'template-delete');
  await app.tapButton('Cancel');
  await app.goBack();

  await app.openTab('Fleet');
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Templates sent/);
  await captureScreen(page, 'templates-sent');
  await app.tapButton('Send a template');
  await captureScreen(page, 'template-picker');
  await app.open();
  await app.openTab('Calendar');
  await app.tapButton(/Garden Wedding/);
  await chooseOption(page, 'Details');
  await app.getText('Garden strip').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-template');
  await app.tapButton('Edit');
  await app.getText('Use no template').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-form-template');
});

test('staff', async ({ app, page, backend, email, owner }) => {
  const staffEmail = createEmail('staff');
  await saveGeneratedTemplate(owner, { ...GARDEN, slotLayoutId: 'portrait4', styleId: 'studio' });
  await seedStaffMember(backend, email, staffEmail);
  await app.signIn(staffEmail);
  await app.openTab('Templates');
  await app.tapButton(/^Just married/);
  await captureScreen(page, 'template-staff');
});

test('states', async ({ app, page, backend, email, owner }) => {
  await pairStandInAgent(backend, owner, 'Mirror 1');
  await saveGeneratedTemplate(owner, { ...GARDEN, slotLayoutId: 'portrait1', styleId: 'midnight' });
  await app.signIn(email);
  await app.openBooth('Mirror 1');
  await app.tapButton(/^Templates sent/);
  await captureScreen(page, 'templates-sent-empty');
  await app.goBack();
  await app.goBack();
  await openEditor(app, GARDEN.title);
  await app.tapButton('Background');
  await app.pickFile('Choose image', 'assets/icon.png');
  await expect(app.getButton('Change image')).toBeEnabled();
  await captureScreen(page, 'editor-background-image');
  await app.tapButton('Remove image');
  await app.tapButton('Done');
  await app.tapButton('Layers');
  await chooseOption(page, 'Photo 1');
  await app.tapButton('Done');
  await app.tapButton('Delete item');
  await app.tapButton('Text');
  await app.getField('Words').fill('Cheers 🎉');
  await captureScreen(page, 'editor-text-error');
  await app.tapButton('Delete item');
  await app.tapButton('Save');
  await expect(app.getButton('Send to booths')).toBeDisabled();
  await captureScreen(page, 'template-no-slot');
  await app.tapButton(/Rename$/);
  await captureScreen(page, 'template-rename');

  await page.evaluate(() => indexedDB.deleteDatabase('keyval-store'));
  await app.blockBackend();
  await app.open();
  await app.openTab('Templates');
  await page.screenshot({ path: 'screenshots/templates-loading-light.png' });
  await expect(app.getText('No connection')).toBeVisible();
  await captureScreen(page, 'templates-no-connection');
});
