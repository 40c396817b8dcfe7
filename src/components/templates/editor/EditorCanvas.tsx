import { CANVAS_DIMENSIONS, createScene, type Dimensions, type Layer } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';

import { useCanvasGesture } from '../../../hooks/useCanvasGesture';
import { strings } from '../../../locales/en';
import { getPhotoIndex } from '../../../services/templates/layoutEdits';
import { getViewport } from '../../../services/templates/viewport';
import { type EditorStore, getSelectedLayer } from '../../../stores/editorStore';
import { PRINT_SHADOW } from '../PrintPreview';
import { SceneBackground } from '../SceneParts';
import { CanvasLayer } from './CanvasLayer';
import { CanvasOverlay } from './CanvasOverlay';

/** Returns `layer` as it was when it was chosen, so that the zoom holds still while it moves. */
function useFocusedLayer(layer: Layer | undefined): Layer | undefined {
  const [focused, setFocused] = useState(layer);
  if (focused?.id !== layer?.id) setFocused(layer);
  return focused;
}

export function EditorCanvas({ editor }: { editor: EditorStore }): ReactElement {
  const state = useStore(editor);
  const { layout, panel } = state;
  const selected = getSelectedLayer(state);
  const window = useWindowDimensions();
  const [stage, setStage] = useState<Dimensions | null>(null);
  const canvas = CANVAS_DIMENSIONS[layout.format];
  const focus = useFocusedLayer(panel === 'layer' ? selected : undefined);
  const viewport = getViewport(stage ?? window, canvas, focus);
  const { gesture, drag } = useCanvasGesture(editor, viewport);
  const { scale } = viewport;
  const size = { width: canvas.width * scale, height: canvas.height * scale };

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="editorStage"
        collapsable={false}
        className="flex-1 overflow-hidden bg-muted"
        onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}
      >
        <View
          accessible
          role="img"
          aria-label={strings.editor.canvas}
          pointerEvents="none"
          className="absolute"
          style={[
            size,
            PRINT_SHADOW,
            { left: viewport.x, top: viewport.y, opacity: stage ? 1 : 0 },
          ]}
        >
          <View className="flex-1 overflow-hidden">
            <Svg {...size} viewBox={`0 0 ${canvas.width} ${canvas.height}`}>
              <SceneBackground scene={createScene({ ...layout, layers: [] })} />
            </Svg>
            {layout.layers.map((layer) => (
              <CanvasLayer
                key={layer.id}
                layer={layer}
                photoIndex={getPhotoIndex(layout, layer)}
                scale={scale}
                drag={drag}
              />
            ))}
          </View>
          <CanvasOverlay
            layout={layout}
            selectedId={selected?.id ?? null}
            scale={scale}
            drag={drag}
          />
        </View>
      </View>
    </GestureDetector>
  );
}
