import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FakeDisplayWindow } from '../../../../dev/booths/fakeDisplayWindow';
import { silentLogger } from '../../../../dev/booths/silentLogger';
import { buildDisplayPage } from '../buildDisplayPage';
import type { DisplayContent } from '../displayModel';
import type { DisplayWindow } from '../displayWindow';
import { startDisplay } from '../startDisplay';
import { FakeDisplayModel } from './fakeDisplayModel';

export const SETUP_URL = 'http://127.0.0.1:27615/';

/** Serves the real page for a `FakeDisplayModel`. It uses no test runner, so the caller stops it. */
export async function startTestDisplay(
  content: Partial<DisplayContent> = {},
  window: DisplayWindow = new FakeDisplayWindow(),
) {
  const pageDirectory = await mkdtemp(path.join(tmpdir(), 'boothline-display-'));
  await buildDisplayPage(pageDirectory);
  const model = new FakeDisplayModel();
  model.update(content);
  const openedUrls: string[] = [];
  const display = await startDisplay({
    model,
    window,
    pageDirectory,
    openUrl: (url) => openedUrls.push(url),
    logger: silentLogger,
  });
  async function stop() {
    await display.stop();
    await rm(pageDirectory, { recursive: true });
  }
  return { url: display.url, model, openedUrls, stop };
}
