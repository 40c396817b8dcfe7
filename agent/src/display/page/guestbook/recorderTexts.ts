import { SECOND_MS, type ClipKind } from '@boothline/domain';

import { formatTimeLimit } from '../../../guestbook/timeLimits';
import { CaptureError, type CaptureDevice, type CaptureFaultReason } from './captureDevices';
import type { RecorderSnapshot } from './recorderState';

export type RecorderAction =
  'start' | 'stop' | 'keep' | 'reopen' | 'recordAudio' | 'showChoice' | 'close';

export interface RecorderTexts {
  title: string;
  detail: string;
  /** The main button, which always has the same position, so that a double tap discards nothing. */
  primary?: [RecorderAction, label: string];
  secondary?: [RecorderAction, label: string];
  tertiary?: [RecorderAction, label: string];
}

const TIME_WARNING_SEC = 5;

const FAULT_TEXTS: Record<CaptureFaultReason, (device: CaptureDevice) => [string, string]> = {
  busy: (device) => [`The ${device} is busy`, 'Something else is using it right now.'],
  missing: (device) => [`No ${device} found`, 'It may be unplugged. Please tell the booth staff.'],
  refused: (device) => [
    `The ${device} is blocked`,
    'This PC isn’t allowing it. Please tell the booth staff.',
  ],
};

function getFaultTexts(error: unknown): RecorderTexts {
  const [title, detail] =
    error instanceof CaptureError
      ? FAULT_TEXTS[error.reason](error.device)
      : ['That didn’t record', 'Sorry, something went wrong. Please have another go.'];
  const texts: RecorderTexts = { title, detail, tertiary: ['close', 'Close'] };
  const retry: RecorderTexts['primary'] = ['reopen', 'Try again'];
  return error instanceof CaptureError && error.device === 'camera'
    ? { ...texts, primary: ['recordAudio', 'Record a voice message'], secondary: retry }
    : { ...texts, primary: retry };
}

function getPreviewDetail(kind: ClipKind, timeLimitSec: number): string {
  const advice = kind === 'video' ? 'Get everyone in the picture.' : 'Say hello to test the sound.';
  return `${advice} You have up to ${formatTimeLimit(timeLimitSec)}.`;
}

export function getRecorderTexts(snapshot: RecorderSnapshot): RecorderTexts {
  const { state, settings, elapsedMs, canRecord } = snapshot;
  switch (state.phase) {
    case 'closed':
    case 'choice':
      return {
        title: 'Leave a message',
        detail: `Share a wish, a story or a toast, up to ${formatTimeLimit(settings.timeLimitSec)} long. It goes into the event’s album.`,
        tertiary: ['close', 'Back to photos'],
      };
    case 'opening':
      return {
        title: 'One moment',
        detail: `Switching on the ${state.kind === 'video' ? 'camera' : 'microphone'}…`,
        tertiary: ['showChoice', 'Back'],
      };
    case 'preview':
      return {
        title: 'Ready?',
        detail: getPreviewDetail(state.kind, settings.timeLimitSec),
        primary: ['start', 'Start recording'],
        tertiary: ['showChoice', 'Back'],
      };
    case 'countdown':
      return {
        title: 'Here we go',
        detail: state.kind === 'video' ? 'Look at the camera.' : 'Come close to the microphone.',
        tertiary: ['showChoice', 'Cancel'],
      };
    case 'recording':
      return {
        title: 'Recording',
        detail:
          settings.timeLimitSec - elapsedMs / SECOND_MS <= TIME_WARNING_SEC
            ? 'Time to say goodbye!'
            : 'Tap Stop when you’ve finished.',
        primary: ['stop', 'Stop'],
      };
    case 'processing':
      return { title: 'One moment', detail: 'Getting your message ready…' };
    case 'review':
      return {
        title: 'Happy with it?',
        detail: 'If you walk away, we’ll keep it for the album.',
        primary: ['keep', 'Keep it'],
        secondary: canRecord ? ['reopen', 'Record again'] : undefined,
        tertiary: ['showChoice', 'Discard'],
      };
    case 'saving':
      return { title: 'One moment', detail: 'Saving your message…' };
    case 'saveFailed':
      return {
        title: 'Not saved yet',
        detail: 'We still have your message and will keep trying. Please tell the booth staff.',
        primary: ['keep', 'Try again'],
        tertiary: ['close', 'Close'],
      };
    case 'thanks':
      return {
        title: 'Thank you!',
        detail: 'Your message is on its way to the album.',
        primary: ['close', 'Done'],
      };
    case 'fault':
      return getFaultTexts(state.error);
  }
}
