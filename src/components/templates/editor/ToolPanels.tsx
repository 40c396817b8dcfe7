import { getStandardSlotLayout, type Layout, ORNAMENT_NAMES } from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColumnWidth } from '../../../hooks/useColumnWidth';
import type { TemplateImagePicker } from '../../../hooks/useTemplateEditor';
import { strings } from '../../../locales/en';
import { applySlotLayout, findStandardSlotLayout } from '../../../services/templates/layoutEdits';
import { createOrnamentLayer } from '../../../services/templates/newLayers';
import type { EditorStore } from '../../../stores/editorStore';
import { templateSwatches } from '../../../theme/templateColors';
import { Button } from '../../ui/Button';
import { SwitchRow } from '../../ui/SwitchRow';
import { ChoiceTile, TILE_BORDER_WIDTH } from '../ChoiceTile';
import { SlotLayoutPicker } from '../SlotLayoutPicker';
import { ColorField } from './ColorField';
import { LayerSample } from './LayerSample';
import { PanelBody } from './PanelBody';

const text = strings.editor;
const ORNAMENT_SAMPLE_HEIGHT = 56;

interface ToolPanelProps {
  editor: EditorStore;
  layout: Layout;
}

export function LayoutPanel({ editor, layout }: ToolPanelProps): ReactElement {
  return (
    <PanelBody>
      <SlotLayoutPicker
        format={layout.format}
        selectedId={findStandardSlotLayout(layout)?.id}
        onSelect={(id) =>
          editor.changeLayout(() => applySlotLayout(layout, getStandardSlotLayout(id)))
        }
      />
    </PanelBody>
  );
}

export function OrnamentPanel({ editor, layout }: ToolPanelProps): ReactElement {
  const width = useColumnWidth(3) - TILE_BORDER_WIDTH;
  return (
    <PanelBody>
      <View className="flex-row flex-wrap gap-3">
        {ORNAMENT_NAMES.map((name) => {
          const layer = createOrnamentLayer(layout, name);
          return (
            <ChoiceTile
              key={name}
              label={text.ornaments[name]}
              onPress={() => editor.addLayer(layer)}
            >
              <LayerSample layer={layer} width={width} height={ORNAMENT_SAMPLE_HEIGHT} />
            </ChoiceTile>
          );
        })}
      </View>
    </PanelBody>
  );
}

export function BackgroundPanel({
  editor,
  layout,
  imagePicker,
}: ToolPanelProps & { imagePicker: TemplateImagePicker }): ReactElement {
  const { color, bottomColor, imageName } = layout.background;

  function changeBackground(fields: Partial<Layout['background']>): void {
    editor.changeLayout((current) => ({
      ...current,
      background: { ...current.background, ...fields },
    }));
  }

  function chooseImage(): void {
    imagePicker.pickImage({
      keepsTransparency: true,
      onAdded: (name) => changeBackground({ imageName: name }),
    });
  }

  return (
    <PanelBody>
      <ColorField
        label={text.color}
        color={color}
        onChange={(value) => changeBackground({ color: value })}
      />
      <View className="-mx-4 -my-2">
        <SwitchRow
          title={text.fade}
          isOn={bottomColor !== null}
          onChange={(isOn) =>
            changeBackground({ bottomColor: isOn ? templateSwatches.gold : null })
          }
        />
      </View>
      {bottomColor !== null && (
        <ColorField
          label={text.bottomColor}
          color={bottomColor}
          onChange={(value) => changeBackground({ bottomColor: value })}
        />
      )}
      <Button
        variant="secondary"
        icon="image-outline"
        label={imageName ? text.changeBackground : text.chooseBackground}
        isLoading={imagePicker.isBusy}
        onPress={chooseImage}
      />
      {imageName !== null && (
        <Button
          variant="link"
          label={text.removeBackground}
          onPress={() => changeBackground({ imageName: null })}
        />
      )}
    </PanelBody>
  );
}
