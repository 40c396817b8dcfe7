import type { Dimensions, Frame, Vector } from '@boothline/domain';

const STAGE_PADDING = 16;
/** A focused layer fills at most this share of the stage's height. */
const FOCUS_HEIGHT_SHARE = 0.6;

/** Where the canvas lies on the stage: its corner in points, and points per canvas pixel. */
export interface Viewport extends Vector {
  scale: number;
}

/** Fits the whole canvas, or zooms towards `focus` as far as the stage's width allows. */
export function getViewport(stage: Dimensions, canvas: Dimensions, focus?: Frame): Viewport {
  const widthScale = (stage.width - 2 * STAGE_PADDING) / canvas.width;
  const heightScale = Math.max(1, stage.height - 2 * STAGE_PADDING) / canvas.height;
  const focusScale = focus ? (stage.height * FOCUS_HEIGHT_SHARE) / focus.height : 0;
  const scale = Math.min(widthScale, Math.max(heightScale, focusScale));

  const x = (stage.width - canvas.width * scale) / 2;
  const minY = stage.height - STAGE_PADDING - canvas.height * scale;
  if (!focus || minY >= STAGE_PADDING)
    return { x, y: (stage.height - canvas.height * scale) / 2, scale };
  const centeredY = stage.height / 2 - (focus.y + focus.height / 2) * scale;
  return { x, y: Math.max(minY, Math.min(STAGE_PADDING, centeredY)), scale };
}
