import { afterEach, expect, test, vi } from 'vitest';

import { chooseRecordingFormat } from './recordingFormat';

function mockSupport(isTypeSupported: (mimeType: string) => boolean) {
  vi.stubGlobal('MediaRecorder', { isTypeSupported });
}
afterEach(() => vi.unstubAllGlobals());

test.each([
  ['video', 'video/mp4;codecs=avc1.42E01F,mp4a.40.2', 'video/mp4'],
  ['audio', 'audio/mp4;codecs=mp4a.40.2', 'audio/mp4'],
] as const)('records %s as %s where it is supported', (kind, mimeType, contentType) => {
  mockSupport(() => true);
  expect(chooseRecordingFormat(kind)).toEqual({ mimeType, contentType });
});

test.each(['video', 'audio'] as const)('records %s as WebM if MP4 lacks AAC', (kind) => {
  mockSupport((mimeType) => !mimeType.includes('mp4a'));
  expect(chooseRecordingFormat(kind).contentType).toBe(`${kind}/webm`);
});

test('records video as WebM if MP4 lacks H.264', () => {
  mockSupport((mimeType) => !mimeType.includes('avc1'));
  expect(chooseRecordingFormat('video').contentType).toBe('video/webm');
});

test('throws if no format is supported', () => {
  mockSupport(() => false);
  expect(() => chooseRecordingFormat('audio')).toThrow('kind audio');
});
