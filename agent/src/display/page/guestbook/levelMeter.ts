import { getElement } from '../../../setup/page/dom';
import type { RecorderState } from './recorderState';

const BAR_COUNT = 33;

/** One reading for each tick of the current phase, or of the recording under review. */
let levels: number[] = [];
let sampledState: RecorderState | null = null;

export function sampleLevel(state: RecorderState): void {
  if (!('capture' in state)) return;
  if (state !== sampledState) levels = [];
  sampledState = state;
  levels.push(state.capture.readLevel());
}

/** The newest reading is in the middle, and older ones move outwards. */
function getLiveLevel(barIndex: number): number {
  const distance = Math.abs(barIndex - (BAR_COUNT - 1) / 2);
  return (levels.at(-1 - distance) ?? 0) * (1 - distance / BAR_COUNT);
}

function getPeakLevel(barIndex: number): number {
  const start = Math.floor((barIndex * levels.length) / BAR_COUNT);
  return Math.max(0, ...levels.slice(start, start + Math.ceil(levels.length / BAR_COUNT)));
}

/** Shows the live level or, with a `playedRatio`, the waveform of the whole recording. */
export function renderLevelMeter(playedRatio: number | null): void {
  const meter = getElement('level-meter');
  while (meter.childElementCount < BAR_COUNT) meter.append(document.createElement('i'));
  meter.ariaValueNow = (levels.at(-1) ?? 0).toFixed(2);
  meter.querySelectorAll('i').forEach((bar, index) => {
    const level = playedRatio === null ? getLiveLevel(index) : getPeakLevel(index);
    bar.style.height = `${Math.round(100 * level)}%`;
    bar.classList.toggle('unplayed', playedRatio !== null && index / BAR_COUNT >= playedRatio);
  });
}
