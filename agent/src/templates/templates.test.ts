import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@boothline/domain';
import { expect, test, vi } from 'vitest';

import { createConfiguredBooth } from '../testing/configuredBooth';
import { advanceTime, PAIRING_INPUT } from '../testing/testBooth';
import { EVENT_TEMPLATE_RETRY_DELAY_MS } from './templateController';
import { PREFETCH_RETRY_DELAY_MS, TEMPLATE_ERROR_TEXTS } from './templateReceiver';

async function createTemplateBooth() {
  const booth = await createConfiguredBooth();
  const { server, templateDirectory } = booth;
  server.templates.revisions.set('party', 1).set('gala', 1);
  const readFile = (fileName) => templateDirectory.files.get(fileName)?.toString();

  return Object.assign(booth, {
    readFile,
    readOverlay: () => readFile('overlay.png'),
    getReport: () => server.heartbeats.at(-1).templates,
    getCacheFileNames: () =>
      [...booth.storage.files.keys()].filter((name) => name.endsWith('.bin')),
    /** Returns a function that reads the command's result. */
    async sendTemplate(templateId, ageMs = 0) {
      const id = randomUUID();
      await booth.sendCommand(id, 'sendTemplate', { templateId, sentAt: server.getTime(-ageMs) });
      return () => booth.findResult(id);
    },
    async scheduleGala(startsInMs, revision = 1) {
      server.templates.revisions.set('gala', revision);
      const times = { startsAt: server.getTime(startsInMs), endsAt: server.getTime(HOUR_MS) };
      await booth.changeConfig({
        eventTemplates: [{ eventId: 'event1', templateId: 'gala', revision, ...times }],
      });
    },
    /** Fails writes as Windows does while a program holds the file open. Returns the release. */
    lockFile(lockedName) {
      const write = templateDirectory.write.bind(templateDirectory);
      const spy = vi.spyOn(templateDirectory, 'write').mockImplementation(async (name, bytes) => {
        if (name === lockedName) throw Object.assign(new Error('rename'), { code: 'EPERM' });
        return write(name, bytes);
      });
      return () => spy.mockRestore();
    },
  });
}

test('writes a sent template’s files and reports it', async () => {
  const booth = await createTemplateBooth();

  const getResult = await booth.sendTemplate('party');

  expect(getResult().status).toBe('done');
  expect([booth.readOverlay(), booth.readFile('sheet.png')]).toEqual([
    'party-1-overlay',
    'party-1-sheet',
  ]);
  expect(JSON.parse(booth.readFile('template.json'))).toMatchObject({
    dpi: 300,
    slots: [{ x: 48 }],
  });
  expect(booth.readFile('template.json')).not.toContain('https:');
  expect(booth.getReport().current).toMatchObject({ templateId: 'party', eventId: null });
});

test('keeps the previous template if the hash is wrong', async () => {
  const booth = await createTemplateBooth();
  await booth.sendTemplate('party');
  booth.server.templates.isCorrupting = true;

  const getResult = await booth.sendTemplate('gala');
  await advanceTime(3 * MINUTE_MS);

  expect(getResult().errorText).toBe(TEMPLATE_ERROR_TEXTS.damaged);
  expect(booth.readOverlay()).toBe('party-1-overlay');
});

test('waits for the server however long it is unreachable', async () => {
  const booth = await createTemplateBooth();
  booth.server.failures.fetchTemplate = 'unreachable';
  const getResult = await booth.sendTemplate('party');
  await advanceTime(10 * MINUTE_MS);

  booth.server.failures = {};
  await advanceTime(MINUTE_MS);

  expect(getResult().status).toBe('done');
});

test('fails for a deleted template', async () => {
  const getResult = await (await createTemplateBooth()).sendTemplate('deleted');

  expect(getResult().errorText).toBe(TEMPLATE_ERROR_TEXTS.unavailable);
});

test('replaces a file once it is no longer held open', async () => {
  const booth = await createTemplateBooth();
  const releaseFile = booth.lockFile('overlay.png');
  const getResult = await booth.sendTemplate('party');
  await advanceTime(MINUTE_MS);

  releaseFile();
  await advanceTime(MINUTE_MS);

  expect([getResult().status, booth.readOverlay()]).toEqual(['done', 'party-1-overlay']);
});

test('leaves the previous template whole if one file stays held open', async () => {
  const booth = await createTemplateBooth();
  await booth.sendTemplate('party');
  booth.lockFile('sheet.png');

  const getResult = await booth.sendTemplate('gala');
  await advanceTime(3 * MINUTE_MS);

  expect(getResult().errorText).toBe(TEMPLATE_ERROR_TEXTS.locked);
  expect(booth.readOverlay()).toBe('party-1-overlay');
});

test('an older send that arrives late does not replace a newer one', async () => {
  const booth = await createTemplateBooth();
  await booth.sendTemplate('party');

  const getResult = await booth.sendTemplate('gala', MINUTE_MS);

  expect(getResult().errorText).toBe(TEMPLATE_ERROR_TEXTS.superseded);
  expect(booth.readOverlay()).toBe('party-1-overlay');
});

test('switches to the event’s template at its start, offline after a reboot', async () => {
  const booth = await createTemplateBooth();
  await booth.scheduleGala(2 * MINUTE_MS);
  await booth.sendTemplate('party');
  expect(booth.getReport().stored).toEqual([{ templateId: 'gala', revision: 1 }]);
  await booth.rebootOffline();

  await advanceTime(2 * MINUTE_MS - 2000);
  expect(booth.readOverlay()).toBe('party-1-overlay');
  await advanceTime(3000);
  expect(booth.readOverlay()).toBe('gala-1-overlay');
});

test('a template sent during the event wins, also after an edit and a restart', async () => {
  const booth = await createTemplateBooth();
  await booth.scheduleGala(-MINUTE_MS);

  await booth.sendTemplate('party');
  await booth.scheduleGala(-MINUTE_MS, 2);
  await booth.restartAgent();

  expect(booth.readOverlay()).toBe('party-1-overlay');
});

test('the event’s template follows edits after it was also sent by hand', async () => {
  const booth = await createTemplateBooth();
  await booth.scheduleGala(-MINUTE_MS);
  await booth.sendTemplate('gala');

  await booth.scheduleGala(-MINUTE_MS, 2);

  expect(booth.readOverlay()).toBe('gala-2-overlay');
});

test('a template sent before the event does not replace the event’s', async () => {
  const booth = await createTemplateBooth();
  await booth.scheduleGala(-MINUTE_MS);

  const getResult = await booth.sendTemplate('party', HOUR_MS);

  expect([getResult().status, booth.readOverlay()]).toEqual(['failed', 'gala-1-overlay']);
});

test('an edit replaces the template of the event in progress, and its cached files', async () => {
  const booth = await createTemplateBooth();
  await booth.scheduleGala(-MINUTE_MS);

  await booth.scheduleGala(-MINUTE_MS, 2);

  expect(booth.readOverlay()).toBe('gala-2-overlay');
  expect(booth.getCacheFileNames()).toHaveLength(3);
});

test('retries an event’s template after a failed download and a locked file', async () => {
  const booth = await createTemplateBooth();
  booth.server.failures.downloadTemplateFile = 'unreachable';
  const releaseFile = booth.lockFile('overlay.png');
  await booth.scheduleGala(-MINUTE_MS);

  booth.server.failures = {};
  await advanceTime(PREFETCH_RETRY_DELAY_MS);
  releaseFile();
  await advanceTime(EVENT_TEMPLATE_RETRY_DELAY_MS);

  expect(booth.readOverlay()).toBe('gala-1-overlay');
  expect(booth.server.templates.downloadCount).toBe(2);
});

test('downloads a damaged cached template again', async () => {
  const booth = await createTemplateBooth();
  await booth.scheduleGala(MINUTE_MS);
  for (const fileName of booth.getCacheFileNames()) booth.storage.files.set(fileName, 'damaged');

  await advanceTime(MINUTE_MS);

  expect(booth.readOverlay()).toBe('gala-1-overlay');
});

test('a new pairing drops the cached templates and keeps the overlay', async () => {
  const booth = await createTemplateBooth();
  await booth.scheduleGala(-MINUTE_MS);
  booth.server.config.eventTemplates = [];

  await booth.agent.pair(PAIRING_INPUT);
  await advanceTime();

  expect(booth.getReport()).toEqual({ current: null, stored: [] });
  expect([booth.getCacheFileNames(), booth.readOverlay()]).toEqual([[], 'gala-1-overlay']);
});
