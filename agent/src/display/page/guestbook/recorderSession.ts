import { SECOND_MS, type ClipKind } from '@boothline/domain';

import { ChangeEmitter } from '../../../changeEmitter';
import type { GuestbookSettings } from '../../../guestbook/guestbookSettings';
import type { OpenCapture } from './capture';
import type { RecordedClip } from './clipSaver';
import {
  COUNTDOWN_MS,
  isInterruptible,
  RECORDER_IDLE_TIMEOUT_MS,
  THANKS_DURATION_MS,
  type RecorderSnapshot,
  type RecorderState,
} from './recorderState';

interface RecorderDependencies {
  openCapture: OpenCapture;
  saveClip(clip: RecordedClip): Promise<boolean>;
}

/** The recorder's state machine, from opening to closing. An action of another phase is ignored. */
export class RecorderSession extends ChangeEmitter {
  private state: RecorderState = { phase: 'choice' };
  private stateChangedAt = performance.now();
  private lastInputAt = performance.now();
  private canRecord = true;

  constructor(
    private readonly settings: GuestbookSettings,
    private readonly dependencies: RecorderDependencies,
  ) {
    super();
  }

  getSnapshot(): RecorderSnapshot {
    const { state, settings, canRecord } = this;
    return { state, settings, canRecord, elapsedMs: performance.now() - this.stateChangedAt };
  }

  reportInput(): void {
    this.lastInputAt = performance.now();
  }

  setCanRecord(canRecord: boolean): void {
    this.canRecord = canRecord;
    this.setState(this.state);
  }

  /** Applies the timeouts. Call it several times a second. */
  handleTick(): void {
    const { state, elapsedMs } = this.getSnapshot();
    if (state.phase === 'countdown') {
      if (elapsedMs >= COUNTDOWN_MS) this.startRecording(state);
    } else if (state.phase === 'recording') {
      if (elapsedMs >= this.settings.timeLimitSec * SECOND_MS) void this.stopRecording();
    } else if (state.phase === 'thanks' && elapsedMs >= THANKS_DURATION_MS) {
      void this.close();
    } else if (performance.now() - this.lastInputAt >= RECORDER_IDLE_TIMEOUT_MS) {
      void this.close();
    }
  }

  /** Discards a clip under review. */
  showChoice(): void {
    if (this.canStartOver()) this.setState({ phase: 'choice' });
  }

  /** Discards a clip under review. */
  async openPreview(kind: ClipKind): Promise<void> {
    if (!this.canStartOver() || !this.canRecord) return;
    const opening = this.setState({ phase: 'opening', kind });
    try {
      const capture = await this.dependencies.openCapture(kind, this.settings, (error) =>
        this.handleFault(error),
      );
      if (this.state === opening) this.setState({ phase: 'preview', kind, capture });
      else capture.release();
    } catch (error) {
      if (this.state === opening) this.setState({ phase: 'fault', kind, error });
    }
  }

  startCountdown(): void {
    if (this.state.phase !== 'preview') return;
    this.setState({ ...this.state, phase: 'countdown', startedAt: performance.now() });
  }

  async stopRecording(): Promise<void> {
    const { state, elapsedMs } = this.getSnapshot();
    if (state.phase !== 'recording') return;
    const { kind, capture, startedAt } = state;
    const recording = capture.stopRecording();
    const processing = this.setState({ phase: 'processing', kind });
    const clip = { blob: await recording, durationMs: elapsedMs, startedAt };
    const isEmpty = clip.blob.size === 0;
    if (this.state !== processing) {
      if (!isEmpty) await this.dependencies.saveClip(clip);
    } else if (isEmpty) {
      this.setState({ phase: 'fault', kind, error: new Error('The recording has 0 bytes') });
    } else {
      this.setState({ phase: 'review', kind, clip });
    }
  }

  async keepClip(): Promise<void> {
    const { state } = this;
    if (state.phase !== 'review' && state.phase !== 'saveFailed') return;
    const saving = this.setState({ ...state, phase: 'saving' });
    const isSaved = await this.dependencies.saveClip(state.clip);
    if (this.state !== saving) return;
    this.setState(isSaved ? { phase: 'thanks' } : { ...state, phase: 'saveFailed' });
  }

  /** Closes at once, and saves a recording that is in progress or under review. */
  async close(): Promise<void> {
    if (this.state.phase === 'closed') return;
    const saving = this.state.phase === 'recording' ? this.stopRecording() : this.keepClip();
    this.setState({ phase: 'closed' });
    await saving;
  }

  private canStartOver(): boolean {
    return isInterruptible(this.state) || this.state.phase === 'review';
  }

  private startRecording(countdown: Extract<RecorderState, { startedAt: number }>): void {
    try {
      countdown.capture.startRecording();
      this.setState({ ...countdown, phase: 'recording' });
    } catch (error) {
      this.handleFault(error);
    }
  }

  private handleFault(error: unknown): void {
    const { state } = this;
    if (state.phase === 'recording') void this.stopRecording();
    else if ('capture' in state) this.setState({ phase: 'fault', kind: state.kind, error });
  }

  /** Releases the devices unless the new state uses them. */
  private setState(requested: RecorderState): RecorderState {
    const shouldClose = !this.canRecord && isInterruptible(requested);
    const state: RecorderState = shouldClose ? { phase: 'closed' } : requested;
    if (state === this.state) return state;
    if ('capture' in this.state && !('capture' in state)) this.state.capture.release();
    this.state = state;
    this.stateChangedAt = performance.now();
    this.reportInput();
    this.emitChange();
    return state;
  }
}
