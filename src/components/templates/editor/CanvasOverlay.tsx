import { CANVAS_DIMENSIONS, type DragLayer, getSafeArea, type Layout } from '@boothline/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import type { Drag } from '../../../hooks/useCanvasGesture';
import { toDragLayer } from '../../../services/templates/layoutEdits';
import { palettes } from '../../../theme/palette';
import { editorColors } from '../../../theme/templateColors';

const HANDLE_SIZE = 14;
const GUIDE_OVERHANG = -12;
const { action, onAction } = palettes.light;
const HANDLE_POSITIONS = (['left', 'right'] as const).flatMap((side) =>
  (['top', 'bottom'] as const).map((end) => ({
    [side]: -HANDLE_SIZE / 2,
    [end]: -HANDLE_SIZE / 2,
  })),
);

const styles = StyleSheet.create({
  outline: { flex: 1, borderWidth: 1.5, borderColor: action },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    borderWidth: 2,
    borderColor: action,
    backgroundColor: onAction,
  },
  guide: { position: 'absolute', backgroundColor: editorColors.guide },
  x: { left: -0.5, width: 1, top: GUIDE_OVERHANG, bottom: GUIDE_OVERHANG },
  y: { top: -0.5, height: 1, left: GUIDE_OVERHANG, right: GUIDE_OVERHANG },
});

function Guide({
  axis,
  scale,
  drag,
}: {
  axis: 'x' | 'y';
  scale: number;
  drag: Drag;
}): ReactElement {
  const style = useAnimatedStyle(() => {
    const line = drag.get()?.guides[axis] ?? null;
    const offset = (line ?? 0) * scale;
    return {
      opacity: line === null ? 0 : 1,
      transform: [
        { translateX: axis === 'x' ? offset : 0 },
        { translateY: axis === 'y' ? offset : 0 },
      ],
    };
  });
  return <Animated.View style={[styles.guide, styles[axis], style]} />;
}

interface CanvasOverlayProps {
  layout: Layout;
  selectedId: string | null;
  scale: number;
  drag: Drag;
}

/** Outlines the layer that is being dragged, or else the selected one. */
function SelectionBox({ layout, selectedId, scale, drag }: CanvasOverlayProps): ReactElement {
  const layers: DragLayer[] = layout.layers.map(toDragLayer);
  const style = useAnimatedStyle(() => {
    const result = drag.get();
    const layer = layers.find(({ id }) => id === (result?.layerId ?? selectedId));
    const frame = result?.frame ?? layer ?? { x: 0, y: 0, width: 0, height: 0 };
    return {
      opacity: layer ? 1 : 0,
      left: frame.x * scale,
      top: frame.y * scale,
      width: frame.width * scale,
      height: frame.height * scale,
      transform: [{ rotate: `${layer?.rotation ?? 0}deg` }],
    };
  });
  return (
    <Animated.View style={[{ position: 'absolute' }, style]}>
      <View style={styles.outline} />
      {HANDLE_POSITIONS.map((position, index) => (
        <View key={index} style={[styles.handle, position]} />
      ))}
    </Animated.View>
  );
}

/** What the editor shows over the print: the safe margin, the guides and the selection. */
export function CanvasOverlay(props: CanvasOverlayProps): ReactElement {
  const { layout, selectedId, scale, drag } = props;
  const { width, height } = CANVAS_DIMENSIONS[layout.format];
  const isEditing = selectedId !== null;
  const marginStyle = useAnimatedStyle(() => ({ opacity: isEditing || drag.get() ? 1 : 0 }));
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, marginStyle]}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Rect
            {...getSafeArea(layout.format)}
            fill="none"
            stroke={editorColors.margin}
            strokeWidth={1 / scale}
            strokeDasharray={[4 / scale, 3 / scale]}
          />
        </Svg>
      </Animated.View>
      <Guide axis="x" scale={scale} drag={drag} />
      <Guide axis="y" scale={scale} drag={drag} />
      <SelectionBox {...props} />
    </>
  );
}
