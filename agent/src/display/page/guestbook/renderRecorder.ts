import { SECOND_MS } from '@boothline/domain';

import { getElement, setText, setVisible } from '../../../setup/page/dom';
import { formatCountdown } from '../formatCountdown';
import { CaptureError } from './captureDevices';
import { renderLevelMeter } from './levelMeter';
import { COUNTDOWN_MS, type RecorderSnapshot, type RecorderState } from './recorderState';
import { getRecorderTexts } from './recorderTexts';

export const BUTTON_SLOTS = ['primary', 'secondary', 'tertiary'] as const;

export const getPlayer = (): HTMLVideoElement => getElement('recorder-player');

let playerSource: MediaStream | Blob | null = null;

function setPlayerSource(source: MediaStream | Blob | null): void {
  if (source === playerSource) return;
  playerSource = source;
  const player = getPlayer();
  URL.revokeObjectURL(player.src);
  player.removeAttribute('src');
  const isLive = source instanceof MediaStream;
  Object.assign(player, { srcObject: isLive ? source : null, muted: isLive, autoplay: isLive });
  if (source instanceof Blob) player.src = URL.createObjectURL(source);
  else player.load();
}

function getPlayerSource(state: RecorderState): MediaStream | Blob | null {
  if ('capture' in state) return state.capture.stream;
  return state.phase === 'review' ? state.clip.blob : null;
}

function getIconName(state: RecorderState): string | null {
  if (state.phase === 'thanks') return 'heart';
  if (state.phase === 'saveFailed') return 'warning';
  if (state.phase === 'fault') {
    return state.error instanceof CaptureError ? state.error.device : 'warning';
  }
  return null;
}

function renderTexts(snapshot: RecorderSnapshot): void {
  const texts = getRecorderTexts(snapshot);
  setText('recorder-title', texts.title);
  setText('recorder-detail', texts.detail);
  for (const slot of BUTTON_SLOTS) {
    const [action, label] = texts[slot] ?? ['', ''];
    setText(`recorder-${slot}`, label);
    setVisible(`recorder-${slot}`, action !== '');
    getElement<HTMLButtonElement>(`recorder-${slot}`).value = action;
  }
}

function renderProgress(positionMs: number, durationMs: number, text: string): void {
  getElement<HTMLProgressElement>('recorder-progress').value = positionMs / durationMs;
  setText('recorder-time', text);
}

export function renderRecorder(snapshot: RecorderSnapshot): void {
  const { state, elapsedMs, settings } = snapshot;
  const { phase } = state;
  const source = getPlayerSource(state);
  const kind = 'kind' in state ? state.kind : '';
  const iconName = getIconName(state);
  const player = getPlayer();

  setPlayerSource(source);
  // The last screen stays until the window has shrunk.
  if (phase === 'closed') return;
  Object.assign(getElement('guestbook').dataset, { phase, kind });
  renderTexts(snapshot);
  setVisible('recorder-choice', phase === 'choice');
  setVisible('recorder-stage', phase !== 'choice');
  setVisible('recorder-player', source !== null && kind === 'video');
  setVisible('level-meter', source !== null && kind === 'audio' && phase !== 'countdown');
  setVisible('recorder-spinner', ['opening', 'processing', 'saving'].includes(phase));
  setVisible('recorder-icon', iconName !== null);
  if (iconName) getElement('recorder-icon-use').setAttribute('href', `#${iconName}-icon`);
  getElement('recorder-icon').classList.toggle(
    'crossed',
    phase === 'fault' && iconName !== 'warning',
  );
  setVisible('recorder-countdown', phase === 'countdown');
  setVisible('recorder-timeline', phase === 'recording' || phase === 'review');
  setVisible('recorder-play', phase === 'review' && player.paused);
  setVisible('recorder-pause', phase === 'review' && !player.paused);

  if (phase === 'countdown') {
    const secondCount = Math.ceil((COUNTDOWN_MS - elapsedMs) / SECOND_MS);
    setText('recorder-countdown', String(Math.max(1, secondCount)));
  }
  if (phase === 'recording') {
    const limitMs = settings.timeLimitSec * SECOND_MS;
    renderProgress(elapsedMs, limitMs, `${formatCountdown(Math.max(0, limitMs - elapsedMs))} left`);
  }
  if (state.phase === 'review') {
    const { durationMs } = state.clip;
    const positionMs = player.ended ? 0 : player.currentTime * SECOND_MS;
    // Rounds to the nearest second, as the saved duration does.
    const remainingMs = Math.max(0, durationMs - positionMs - SECOND_MS / 2);
    renderProgress(positionMs, durationMs, formatCountdown(remainingMs));
    renderLevelMeter(positionMs / durationMs);
  } else {
    renderLevelMeter(null);
  }
}
