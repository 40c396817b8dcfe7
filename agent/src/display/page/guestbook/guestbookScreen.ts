import { SECOND_MS } from '@boothline/domain';

import { getElement } from '../../../setup/page/dom';
import type { DisplayView } from '../../displayProtocol';
import { postToAgent } from '../postToAgent';
import { openCapture } from './capture';
import { saveClip } from './clipSaver';
import { sampleLevel } from './levelMeter';
import { RecorderSession } from './recorderSession';
import type { RecorderAction } from './recorderTexts';
import { BUTTON_SLOTS, getPlayer, renderRecorder } from './renderRecorder';

const TICK_INTERVAL_MS = SECOND_MS / 12;

let session: RecorderSession | null = null;
let tickTimer: ReturnType<typeof setInterval> | undefined;

function requestScreen(isOpen: boolean): void {
  void postToAgent('guestbook', { isOpen });
}

const ACTIONS: Record<RecorderAction, (target: RecorderSession) => unknown> = {
  start(target) {
    // Makes the agent check again that a clip would reach an album, which can end the countdown.
    requestScreen(true);
    target.startCountdown();
  },
  stop: (target) => target.stopRecording(),
  keep: (target) => target.keepClip(),
  reopen(target) {
    const { state } = target.getSnapshot();
    if ('kind' in state) void target.openPreview(state.kind);
  },
  recordAudio: (target) => target.openPreview('audio'),
  showChoice: (target) => target.showChoice(),
  close: (target) => target.close(),
};

function handleChange(): void {
  if (!session) return;
  const snapshot = session.getSnapshot();
  renderRecorder(snapshot);
  if (snapshot.state.phase === 'closed') requestScreen(false);
}

function handleTick(): void {
  if (!session) return;
  // A guest who watches the replay is not idle.
  if (session.getSnapshot().state.phase === 'review' && !getPlayer().paused) session.reportInput();
  session.handleTick();
  const snapshot = session.getSnapshot();
  sampleLevel(snapshot.state);
  renderRecorder(snapshot);
}

export function updateGuestbook({ screen, guestbook, message }: DisplayView): void {
  if (screen !== 'guestbook') {
    clearInterval(tickTimer);
    void session?.close();
    session = null;
    return;
  }
  if (!session && guestbook) {
    session = new RecorderSession(guestbook, { openCapture, saveClip });
    session.onChange(handleChange);
    tickTimer = setInterval(handleTick, TICK_INTERVAL_MS);
    handleChange();
  }
  if (session) session.setCanRecord(guestbook !== null && message === null);
  else requestScreen(false);
}

export function connectGuestbook(): void {
  const onClick = (id: string, listener: () => unknown): void =>
    getElement(id).addEventListener('click', listener);

  onClick('open-guestbook', () => requestScreen(true));
  onClick('choose-video', () => session?.openPreview('video'));
  onClick('choose-audio', () => session?.openPreview('audio'));
  onClick('recorder-play', () => getPlayer().play());
  onClick('recorder-pause', () => getPlayer().pause());
  for (const slot of BUTTON_SLOTS) {
    const button = getElement<HTMLButtonElement>(`recorder-${slot}`);
    onClick(button.id, () => session && ACTIONS[button.value as RecorderAction](session));
  }
  addEventListener('pointerdown', () => session?.reportInput());
  addEventListener('keydown', ({ key }) => key === 'Escape' && session?.close());
}
