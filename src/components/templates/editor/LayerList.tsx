import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { strings } from '../../../locales/en';
import { formatLayerName } from '../../../locales/formatTemplate';
import { getPhotoIndex, reorderLayer } from '../../../services/templates/layoutEdits';
import type { EditorStore } from '../../../stores/editorStore';
import { Text } from '../../ui/Text';
import { LayerSample } from './LayerSample';
import { PanelBody } from './PanelBody';
import { ToolButton } from './ToolButton';

const SAMPLE_SIZE = 36;

/** The layers, top first. It also selects a layer without a gesture. */
export function LayerList({ editor }: { editor: EditorStore }): ReactElement {
  const { layout, selectedId } = useStore(editor);
  const text = strings.editor;
  const layers = [...layout.layers].reverse();
  return (
    <PanelBody>
      {layers.length === 0 && <Text color="secondary">{text.noLayers}</Text>}
      <View role="radiogroup" className="-mx-2">
        {layers.map((layer, index) => {
          const name = formatLayerName(layout, layer);
          const isSelected = layer.id === selectedId;
          return (
            <View
              key={layer.id}
              className={`flex-row items-center rounded-xl ${isSelected ? 'bg-primaryTint' : 'bg-transparent'}`}
            >
              <Pressable
                role="radio"
                aria-label={name}
                aria-checked={isSelected}
                onPress={() => editor.selectLayer(layer.id)}
                className="min-h-12 flex-1 flex-row items-center gap-3 pl-2 active:opacity-70"
              >
                <View
                  className="overflow-hidden rounded-lg border border-border"
                  style={{ backgroundColor: layout.background.color }}
                >
                  <LayerSample
                    layer={layer}
                    photoIndex={getPhotoIndex(layout, layer)}
                    width={SAMPLE_SIZE}
                    height={SAMPLE_SIZE}
                  />
                </View>
                <Text
                  variant={isSelected ? 'bodyStrong' : 'body'}
                  numberOfLines={1}
                  className="flex-1"
                >
                  {name}
                </Text>
              </Pressable>
              <ToolButton
                icon="arrow-up"
                label={text.bringForward(name)}
                isDisabled={index === 0}
                onPress={() => editor.changeLayout(() => reorderLayer(layout, layer, 1))}
              />
              <ToolButton
                icon="arrow-down"
                label={text.sendBackward(name)}
                isDisabled={index === layers.length - 1}
                onPress={() => editor.changeLayout(() => reorderLayer(layout, layer, -1))}
              />
            </View>
          );
        })}
      </View>
    </PanelBody>
  );
}
