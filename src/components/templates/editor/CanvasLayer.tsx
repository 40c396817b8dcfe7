import { createSceneNode, type Layer } from '@boothline/domain';
import { memo, type ReactElement, useMemo } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Drag } from '../../../hooks/useCanvasGesture';
import { toDragLayer } from '../../../services/templates/layoutEdits';
import { SceneNodeContent } from '../SceneParts';

/** How far the layer may draw outside its frame, in canvas pixels. */
function getOverflow(layer: Layer): number {
  if (layer.type === 'slot') return (layer.border?.width ?? 0) + 4;
  return layer.type === 'ornament' ? 60 : 4;
}

interface CanvasLayerProps {
  layer: Layer;
  photoIndex: number;
  scale: number;
  drag: Drag;
}

/** One layer in a view of its own, so that a drag moves it without rendering anything again. */
export const CanvasLayer = memo(function CanvasLayer({
  layer,
  photoIndex,
  scale,
  drag,
}: CanvasLayerProps): ReactElement {
  const node = useMemo(() => createSceneNode(layer, photoIndex), [layer, photoIndex]);
  const { id, x, y, width, height, rotation } = toDragLayer(layer);
  const overflow = getOverflow(layer);

  const style = useAnimatedStyle(() => {
    const result = drag.get();
    const frame = result?.layerId === id ? result.frame : { x, y, width, height };
    const overflowX = (overflow * frame.width) / width;
    const overflowY = (overflow * frame.height) / height;
    return {
      left: (frame.x - overflowX) * scale,
      top: (frame.y - overflowY) * scale,
      width: (frame.width + 2 * overflowX) * scale,
      height: (frame.height + 2 * overflowY) * scale,
    };
  });

  return (
    <Animated.View
      style={[{ position: 'absolute', transform: [{ rotate: `${rotation}deg` }] }, style]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-overflow} ${-overflow} ${width + 2 * overflow} ${height + 2 * overflow}`}
        preserveAspectRatio="none"
      >
        <SceneNodeContent node={node} />
      </Svg>
    </Animated.View>
  );
});
