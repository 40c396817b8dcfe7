import {
  CANVAS_DIMENSIONS,
  type DragContext,
  dragLayer,
  type DragResult,
  type DragTarget,
  findDragTarget,
  findLayerAt,
  getSafeArea,
  type Vector,
} from '@boothline/domain';
import { useEffect, useMemo } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { playTapHaptic } from '../services/haptics';
import { scaleToFrame, toDragLayer } from '../services/templates/layoutEdits';
import type { Viewport } from '../services/templates/viewport';
import type { EditorStore } from '../stores/editorStore';

/** In points. */
const SNAP_DISTANCE = 4;
const TOUCH_RADIUS = 22;
const DRAG_MIN_DISTANCE = 8;

export type Drag = SharedValue<DragResult | null>;

/**
 * Tap selects, and drag moves or resizes. A drag runs on the UI thread and changes only `drag`.
 * The layout changes once, when the finger lifts.
 */
export function useCanvasGesture(
  editor: EditorStore,
  { x: originX, y: originY, scale }: Viewport,
): { gesture: ComposedGesture; drag: Drag } {
  const layout = useStore(editor, (state) => state.layout);
  const selectedId = useStore(editor, (state) => state.selectedId);
  const drag = useSharedValue<DragResult | null>(null);
  const dragStart = useSharedValue<{ target: DragTarget; point: Vector } | null>(null);

  // The dragged frame stays on screen until the layout has it.
  useEffect(() => drag.set(null), [drag, layout]);

  const gesture = useMemo(() => {
    const context: DragContext = {
      canvas: CANVAS_DIMENSIONS[layout.format],
      safeArea: getSafeArea(layout.format),
      layers: layout.layers.map(toDragLayer),
      snapDistance: SNAP_DISTANCE / scale,
      touchRadius: TOUCH_RADIUS / scale,
    };

    function handleTap(layerId: string | null): void {
      if (layerId !== null && layerId === selectedId) editor.openPanel('layer');
      else editor.selectLayer(layerId);
    }

    function commitDrag({ layerId, frame }: DragResult): void {
      const current = editor.getState().layout;
      const layer = current.layers.find(({ id }) => id === layerId);
      if (!layer) return;
      editor.selectLayer(layerId);
      editor.changeLayer(scaleToFrame(current, layer, frame));
    }

    const toCanvasPoint = ({ x, y }: Vector): Vector => {
      'worklet';
      return { x: (x - originX) / scale, y: (y - originY) / scale };
    };

    const pan = Gesture.Pan()
      .withTestId('canvasPan')
      .minDistance(DRAG_MIN_DISTANCE)
      .maxPointers(1)
      .onBegin((event) => {
        'worklet';
        const point = toCanvasPoint(event);
        const target = findDragTarget(point, selectedId, context);
        dragStart.set(target && { target, point });
      })
      .onUpdate((event) => {
        'worklet';
        const start = dragStart.get();
        if (!start) return;
        const point = toCanvasPoint(event);
        const translation = { x: point.x - start.point.x, y: point.y - start.point.y };
        const result = dragLayer(start.target, translation, context);
        const previous = drag.get()?.guides;
        const { x, y } = result.guides;
        if (previous && ((x !== null && x !== previous.x) || (y !== null && y !== previous.y)))
          scheduleOnRN(playTapHaptic);
        drag.set(result);
      })
      .onEnd((_event, isCompleted) => {
        'worklet';
        const result = drag.get();
        if (result && isCompleted) scheduleOnRN(commitDrag, result);
        else drag.set(null);
      });

    const tap = Gesture.Tap()
      .withTestId('canvasTap')
      .onEnd((event, isCompleted) => {
        'worklet';
        if (!isCompleted) return;
        scheduleOnRN(handleTap, findLayerAt(toCanvasPoint(event), context)?.id ?? null);
      });

    return Gesture.Race(pan, tap);
  }, [editor, layout, selectedId, originX, originY, scale, drag, dragStart]);

  return { gesture, drag };
}
