import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { GUESTBOOK } from '../../testing/fakeDisplayModel';
import type { OpenCapture } from './capture';
import { CaptureError } from './captureDevices';
import { RecorderSession } from './recorderSession';
import { COUNTDOWN_MS, RECORDER_IDLE_TIMEOUT_MS, THANKS_DURATION_MS } from './recorderState';

const BLOB = new Blob(['clip']);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createSession(timeLimitSec = GUESTBOOK.timeLimitSec) {
  const capture = {
    stream: {} as MediaStream,
    readLevel: () => 0,
    startRecording: vi.fn(),
    stopRecording: vi.fn(async () => BLOB),
    release: vi.fn(),
  };
  const openCapture = vi.fn<OpenCapture>(async () => capture);
  const saveClip = vi.fn(async () => true);
  const session = new RecorderSession({ ...GUESTBOOK, timeLimitSec }, { openCapture, saveClip });
  async function advanceTime(durationMs: number) {
    vi.advanceTimersByTime(durationMs);
    session.handleTick();
    await vi.advanceTimersByTimeAsync(0);
  }
  const getPhase = () => session.getSnapshot().state.phase;
  return { session, capture, openCapture, saveClip, advanceTime, getPhase };
}

async function startRecording(timeLimitSec?: 60) {
  const context = createSession(timeLimitSec);
  await context.session.openPreview('video');
  context.session.startCountdown();
  await context.advanceTime(COUNTDOWN_MS);
  return context;
}

async function finishRecording() {
  const context = await startRecording();
  await context.session.stopRecording();
  return context;
}

test('stops at the time limit, even if that exceeds the idle timeout', async () => {
  const { advanceTime, getPhase, capture } = await startRecording(60);
  await advanceTime(59_999);
  expect(getPhase()).toBe('recording');
  await advanceTime(1);
  expect(getPhase()).toBe('review');
  expect(capture.release).toHaveBeenCalled();
});

test('thanks the guest for a kept clip, then closes', async () => {
  const { session, advanceTime, getPhase } = await finishRecording();
  await session.keepClip();
  expect(getPhase()).toBe('thanks');
  await advanceTime(THANKS_DURATION_MS);
  expect(getPhase()).toBe('closed');
});

test('saves a clip under review at the idle timeout', async () => {
  const { advanceTime, getPhase, saveClip } = await finishRecording();
  await advanceTime(RECORDER_IDLE_TIMEOUT_MS);
  expect(getPhase()).toBe('closed');
  expect(saveClip).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ blob: BLOB }));
});

test('releases an unused preview at the idle timeout', async () => {
  const { session, advanceTime, capture } = createSession();
  await session.openPreview('video');
  await advanceTime(RECORDER_IDLE_TIMEOUT_MS);
  expect(capture.release).toHaveBeenCalledOnce();
});

test('never saves a discarded clip', async () => {
  const { session, advanceTime, saveClip } = await finishRecording();
  session.showChoice();
  await advanceTime(RECORDER_IDLE_TIMEOUT_MS);
  expect(saveClip).not.toHaveBeenCalled();
});

test('never saves a clip that was recorded again', async () => {
  const { session, saveClip, getPhase } = await finishRecording();
  await session.openPreview('video');
  expect(getPhase()).toBe('preview');
  await session.close();
  expect(saveClip).not.toHaveBeenCalled();
});

test('releases a camera that opens after the guest has gone back', async () => {
  const { session, capture, getPhase } = createSession();
  const opening = session.openPreview('video');
  session.showChoice();
  await opening;
  expect(getPhase()).toBe('choice');
  expect(capture.release).toHaveBeenCalledOnce();
});

test('gives way to a lock or a message before the recording has begun', async () => {
  const { session, capture, getPhase } = createSession();
  await session.openPreview('audio');
  session.setCanRecord(false);
  expect(getPhase()).toBe('closed');
  expect(capture.release).toHaveBeenCalledOnce();
});

test('finishes a recording under a lock or a message, and starts no other', async () => {
  const { session, getPhase } = await startRecording();
  session.setCanRecord(false);
  await session.stopRecording();
  await session.openPreview('video');
  expect(getPhase()).toBe('review');
});

test('saves a recording in progress when it is closed', async () => {
  const { session, saveClip, advanceTime } = await startRecording();
  await advanceTime(2000);
  await session.close();
  expect(saveClip).toHaveBeenCalledExactlyOnceWith(expect.objectContaining({ durationMs: 2000 }));
});

test('offers what was recorded before a camera was unplugged', async () => {
  const { openCapture, advanceTime, getPhase } = await startRecording();
  openCapture.mock.calls[0][2](new CaptureError('camera', 'missing'));
  await advanceTime(0);
  expect(getPhase()).toBe('review');
});

test('reports an empty recording as a fault', async () => {
  const { session, capture, getPhase } = await startRecording();
  capture.stopRecording.mockResolvedValue(new Blob([]));
  await session.stopRecording();
  expect(getPhase()).toBe('fault');
});

test('keeps the clip for a retry after a failed save', async () => {
  const { session, saveClip, getPhase } = await finishRecording();
  saveClip.mockResolvedValueOnce(false);
  await session.keepClip();
  expect(getPhase()).toBe('saveFailed');
  await session.keepClip();
  expect(getPhase()).toBe('thanks');
  expect(saveClip.mock.calls[1]).toEqual(saveClip.mock.calls[0]);
});
