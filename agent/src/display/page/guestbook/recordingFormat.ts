import type { ClipContentType, ClipKind } from '@boothline/domain';

export interface RecordingFormat {
  /** For `MediaRecorder`. */
  mimeType: string;
  contentType: ClipContentType;
}

/**
 * In order of preference. Every MP4 type names its codecs: for a bare `video/mp4`, Chromium may
 * write VP9 or Opus, which iPhones do not play from an MP4 file.
 */
const FORMATS: Record<ClipKind, RecordingFormat[]> = {
  video: [
    { mimeType: 'video/mp4;codecs=avc1.42E01F,mp4a.40.2', contentType: 'video/mp4' },
    { mimeType: 'video/webm;codecs=vp8,opus', contentType: 'video/webm' },
  ],
  audio: [
    { mimeType: 'audio/mp4;codecs=mp4a.40.2', contentType: 'audio/mp4' },
    { mimeType: 'audio/webm;codecs=opus', contentType: 'audio/webm' },
  ],
};

export function chooseRecordingFormat(kind: ClipKind): RecordingFormat {
  const format = FORMATS[kind].find(({ mimeType }) => MediaRecorder.isTypeSupported(mimeType));
  if (!format) throw new Error(`MediaRecorder supports no MP4 or WebM format for kind ${kind}`);
  return format;
}
