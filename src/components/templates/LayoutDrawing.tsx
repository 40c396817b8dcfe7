import { createScene, type Layout } from '@boothline/domain';
import { memo, type ReactElement, useMemo } from 'react';
import Svg, { G } from 'react-native-svg';

import { SceneBackground, SceneNodeContent } from './SceneParts';

interface LayoutDrawingProps {
  layout: Layout;
  /** In points. The height follows from the layout's format. */
  width: number;
}

/** A layout as it prints, with sample photos in its slots. */
export const LayoutDrawing = memo(function LayoutDrawing({
  layout,
  width,
}: LayoutDrawingProps): ReactElement {
  const scene = useMemo(() => createScene(layout), [layout]);
  return (
    <Svg
      width={width}
      height={(width * scene.height) / scene.width}
      viewBox={`0 0 ${scene.width} ${scene.height}`}
    >
      <SceneBackground scene={scene} />
      {scene.nodes.map((node) => (
        <G key={node.layerId} transform={node.transform}>
          <SceneNodeContent node={node} />
        </G>
      ))}
    </Svg>
  );
});
