import { expect, onTestFinished, test, vi } from 'vitest';

import { remuxRecording } from './remuxRecording';

test('returns a recording that it cannot parse unchanged', async () => {
  const logError = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => logError.mockRestore());
  const recording = new Blob(['not a container'], { type: 'video/webm' });
  expect(await remuxRecording(recording)).toBe(recording);
});
