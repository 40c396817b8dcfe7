import type { Scene, SceneImage, SceneNode, ScenePath } from '@boothline/domain';
import { type ReactElement, useId } from 'react';
import { ClipPath, Defs, G, Image, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTemplateImageUri } from '../../hooks/useTemplates';
import { usePalette } from '../../theme/usePalette';

/** Returns an ID that is valid in `url(#…)`. */
function useSvgId(): string {
  return useId().replace(/\W/g, '');
}

export function ScenePaths({ paths }: { paths: ScenePath[] }): ReactElement {
  return (
    <>
      {paths.map((path, index) => (
        <Path key={index} {...path} />
      ))}
    </>
  );
}

/** A tinted box stands for the image until the phone has it. */
function TemplateImage({ imageName, ...imageProps }: SceneImage): ReactElement {
  const uri = useTemplateImageUri(imageName);
  const { levelStale } = usePalette();
  const { width, height } = imageProps;
  if (!uri) return <Rect width={width} height={height} fill={levelStale} fillOpacity={0.25} />;
  return <Image href={{ uri }} {...imageProps} />;
}

export function SceneBackground({ scene }: { scene: Omit<Scene, 'nodes'> }): ReactElement {
  const gradientId = useSvgId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={scene.backgroundColors.top} />
          <Stop offset="1" stopColor={scene.backgroundColors.bottom} />
        </LinearGradient>
      </Defs>
      <Rect width={scene.width} height={scene.height} fill={`url(#${gradientId})`} />
      {scene.backgroundImage && <TemplateImage {...scene.backgroundImage} />}
    </>
  );
}

/** Draws a node with its frame's corner at (0, 0). */
export function SceneNodeContent({ node }: { node: SceneNode }): ReactElement {
  const clipId = useSvgId();
  return (
    <G opacity={node.opacity}>
      <ScenePaths paths={node.paths} />
      {node.image && <TemplateImage {...node.image} />}
      {node.slot && (
        <>
          <Defs>
            <ClipPath id={clipId}>
              <Path d={node.slot.outline} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clipId})`}>
            <ScenePaths paths={node.slot.samplePhoto} />
          </G>
        </>
      )}
    </G>
  );
}
