import axios from 'axios';
import { expect, onTestFinished, test } from 'vitest';

import { FakeDisplayWindow } from '../../../dev/booths/fakeDisplayWindow';
import type { DisplayContent } from './displayModel';
import { PLAIN_LOCK } from './testing/fakeDisplayModel';
import { SETUP_URL, startTestDisplay } from './testing/testDisplay';

const IMAGE_KEY = 'organizations/org/lock/image.jpg';
const IMAGE_PATH = `api/images/${encodeURIComponent(IMAGE_KEY)}`;

async function startServer(content: Partial<DisplayContent> = { isStaffPinEnabled: true }) {
  const window = new FakeDisplayWindow();
  const display = await startTestDisplay(content, window);
  onTestFinished(display.stop);
  const client = axios.create({
    baseURL: display.url,
    headers: { Origin: new URL(display.url).origin },
    proxy: false,
    validateStatus: null,
  });
  return { ...display, window, client };
}

async function enterStaffPin() {
  const server = await startServer();
  server.model.pinOutcome = { type: 'staff', setupUrl: SETUP_URL };
  await server.client.post('api/pad', { isOpen: true });
  return { ...server, response: await server.client.post('api/pin', { pin: '1234' }) };
}

test('follows the model with the window mode', async () => {
  const { model, window, url } = await startServer({});
  expect(window).toMatchObject({ url, mode: 'hidden' });
  model.update({ lock: PLAIN_LOCK });
  expect(window.mode).toBe('fullScreen');
});

test('does not reopen the pad when a PIN is turned off and on again', async () => {
  const { model, window, client } = await startServer();
  await client.post('api/pad', { isOpen: true });
  expect(window.mode).toBe('fullScreen');
  model.update({ isStaffPinEnabled: false });
  model.update({ isStaffPinEnabled: true });
  expect(window.mode).toBe('guestBar');
});

test('serves a cached image only while the content names it', async () => {
  const { model, client } = await startServer();
  model.images.set(IMAGE_KEY, new TextEncoder().encode('bytes'));
  expect((await client.get(IMAGE_PATH)).status).toBe(404);
  model.update({ lock: { imageKey: IMAGE_KEY, nextEvent: null } });
  expect((await client.get(IMAGE_PATH)).data).toBe('bytes');
});

test.each(['12a4', '123', '1234567', 1234])('refuses the PIN %j unchecked', async (pin) => {
  const { model, client } = await startServer();
  expect((await client.post('api/pin', { pin })).status).toBe(400);
  expect(model.submittedPins).toEqual([]);
});

test('refuses a PIN from another origin', async () => {
  const { client } = await startServer();
  const headers = { Origin: 'http://127.0.0.1:1' };
  expect((await client.post('api/pin', { pin: '1234' }, { headers })).status).toBe(403);
});

test("does not serve the setup page's API", async () => {
  const { client } = await startServer();
  expect((await client.get('api/status')).status).toBe(404);
});

test("keeps the setup page's URL from the page", async () => {
  expect((await enterStaffPin()).response.data).toEqual({ outcome: 'staff' });
});

test('does not open setup after a wrong PIN', async () => {
  const { client, openedUrls } = await startServer();
  await client.post('api/pad', { isOpen: true });
  await client.post('api/pin', { pin: '1234' });
  expect((await client.post('api/open-setup')).status).toBe(403);
  expect(openedUrls).toEqual([]);
});

test("does not open setup once the staff member's pad has closed", async () => {
  const { client } = await enterStaffPin();
  await client.post('api/pad', { isOpen: false });
  await client.post('api/pad', { isOpen: true });
  expect((await client.post('api/open-setup')).status).toBe(403);
});
