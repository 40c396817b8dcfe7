import { createSceneNode, type Dimensions, type Layer } from '@boothline/domain';
import { type ReactElement, useMemo } from 'react';
import Svg from 'react-native-svg';

import { SceneNodeContent } from '../SceneParts';

/** The margin around the layer, as a share of its longer side. */
const MARGIN_SHARE = 0.08;

interface LayerSampleProps extends Dimensions {
  layer: Layer;
  photoIndex?: number;
}

/** One layer alone, fitted into a box of `width` by `height` points. */
export function LayerSample({ layer, photoIndex, width, height }: LayerSampleProps): ReactElement {
  const node = useMemo(() => createSceneNode(layer, photoIndex), [layer, photoIndex]);
  const margin = MARGIN_SHARE * Math.max(layer.width, layer.height);
  const viewBox = `${-margin} ${-margin} ${layer.width + 2 * margin} ${layer.height + 2 * margin}`;
  return (
    <Svg width={width} height={height} viewBox={viewBox}>
      <SceneNodeContent node={node} />
    </Svg>
  );
}
