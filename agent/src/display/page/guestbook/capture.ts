import { SECOND_MS, type ClipKind } from '@boothline/domain';

import type { GuestbookSettings } from '../../../guestbook/guestbookSettings';
import { CaptureError, openDevice } from './captureDevices';
import { chooseRecordingFormat } from './recordingFormat';
import { remuxRecording } from './remuxRecording';

const RECORDER_OPTIONS = {
  videoBitsPerSecond: 3_000_000,
  audioBitsPerSecond: 128_000,
  // A player seeks to key frames.
  videoKeyFrameIntervalDuration: 2 * SECOND_MS,
};
/** The level meter's range below full scale. */
const METER_RANGE_DB = 50;
/** About 85 ms at 48 kHz, so that consecutive readings miss little. */
const METER_SAMPLE_COUNT = 4096;

/** The open microphone and, for video, the camera. It records once. */
export interface Capture {
  stream: MediaStream;
  /** From 0 to 1. */
  readLevel(): number;
  startRecording(): void;
  /** Releases the devices at once. The result is empty if nothing was recorded. */
  stopRecording(): Promise<Blob>;
  release(): void;
}

/** `onFault` reports a device that was unplugged, or a failure of the encoder. */
export type OpenCapture = (
  kind: ClipKind,
  settings: GuestbookSettings,
  onFault: (error: unknown) => void,
) => Promise<Capture>;

function createLevelMeter(context: AudioContext, stream: MediaStream): () => number {
  const analyser = new AnalyserNode(context, { fftSize: METER_SAMPLE_COUNT });
  const samples = new Float32Array(METER_SAMPLE_COUNT);
  context.createMediaStreamSource(stream).connect(analyser);
  return () => {
    analyser.getFloatTimeDomainData(samples);
    const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    return Math.max(0, 1 + (10 * Math.log10(power)) / METER_RANGE_DB);
  };
}

export const openCapture: OpenCapture = async (kind, settings, onFault) => {
  const { mimeType, contentType } = chooseRecordingFormat(kind);
  // One request for each device tells which of them failed.
  const stream = new MediaStream(await openDevice('microphone', settings.microphoneLabel));
  const audioContext = new AudioContext();
  function release(): void {
    for (const track of stream.getTracks()) track.stop();
    if (audioContext.state !== 'closed') void audioContext.close();
  }

  try {
    const videoTracks = kind === 'video' ? await openDevice('camera', settings.cameraLabel) : [];
    for (const track of videoTracks) stream.addTrack(track);
    for (const track of stream.getTracks()) {
      const device = track.kind === 'video' ? 'camera' : 'microphone';
      track.addEventListener('ended', () => onFault(new CaptureError(device, 'missing')));
    }

    const recorder = new MediaRecorder(stream, { ...RECORDER_OPTIONS, mimeType });
    const chunks: Blob[] = [];
    recorder.addEventListener('dataavailable', ({ data }) => chunks.push(data));
    recorder.addEventListener('error', onFault);
    const stopEvent = new Promise((resolve) => recorder.addEventListener('stop', resolve));

    return {
      stream,
      readLevel: createLevelMeter(audioContext, stream),
      startRecording: () => recorder.start(SECOND_MS),
      async stopRecording() {
        recorder.stop();
        release();
        await stopEvent;
        return remuxRecording(new Blob(chunks, { type: contentType }));
      },
      release,
    };
  } catch (error) {
    release();
    throw error;
  }
};
