import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { TemplateImagePicker } from '../../../hooks/useTemplateEditor';
import { strings } from '../../../locales/en';
import { formatLayerName } from '../../../locales/formatTemplate';
import { createLayerCopy, removeLayer } from '../../../services/templates/layoutEdits';
import { type EditorStore, getSelectedLayer } from '../../../stores/editorStore';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { LayerList } from './LayerList';
import { LayerPanel } from './LayerPanel';
import { Toolbar } from './Toolbar';
import { ToolButton } from './ToolButton';
import { BackgroundPanel, LayoutPanel, OrnamentPanel } from './ToolPanels';

const text = strings.editor;
const PANEL_TITLES = { ...text.tools, layers: text.layers };
const PANEL_MAX_HEIGHT = 300;
const PANEL_SCREEN_SHARE = 0.4;

interface EditorDockProps {
  editor: EditorStore;
  imagePicker: TemplateImagePicker;
}

/** The sheet below the canvas: the selection's actions, and the tools or the open panel. */
export function EditorDock({ editor, imagePicker }: EditorDockProps): ReactElement {
  const insets = useSafeAreaInsets();
  const panelHeight = Math.min(PANEL_MAX_HEIGHT, useWindowDimensions().height * PANEL_SCREEN_SHARE);
  const state = useStore(editor);
  const { layout } = state;
  const layer = getSelectedLayer(state);
  // An undo or a deletion can remove the layer whose panel is open.
  const panel = state.panel === 'layer' && !layer ? null : state.panel;
  const toolTitle = panel && panel !== 'layer' ? PANEL_TITLES[panel] : undefined;
  const title = toolTitle ?? (layer && formatLayerName(layout, layer));

  return (
    <View className="shrink rounded-t-3xl bg-surface" style={{ paddingBottom: insets.bottom }}>
      <View className="flex-row items-center pl-5 pr-3 pt-2">
        <Text
          variant={title ? 'heading' : 'body'}
          color={title ? 'content' : 'secondary'}
          numberOfLines={1}
          className="flex-1"
        >
          {title ?? text.hint}
        </Text>
        {layer && !panel && (
          <ToolButton
            icon="options-outline"
            label={text.editLayer}
            onPress={() => editor.openPanel('layer')}
          />
        )}
        {layer && !toolTitle && (
          <ToolButton
            icon="copy-outline"
            label={text.duplicateLayer}
            onPress={() => editor.addLayer(createLayerCopy(layout, layer))}
          />
        )}
        {!panel && (
          <ToolButton
            icon="layers-outline"
            label={text.layers}
            onPress={() => editor.openPanel('layers')}
          />
        )}
        {layer && !toolTitle && (
          <ToolButton
            icon="trash-outline"
            label={text.deleteLayer}
            onPress={() => editor.changeLayout(() => removeLayer(layout, layer.id))}
          />
        )}
        {panel && (
          <Button
            variant="link"
            label={strings.common.done}
            onPress={() => editor.openPanel(null)}
          />
        )}
      </View>
      {panel ? (
        <View className="shrink" style={{ maxHeight: panelHeight, minHeight: 0 }}>
          {panel === 'layer' && layer && (
            <LayerPanel editor={editor} layout={layout} layer={layer} />
          )}
          {panel === 'layers' && <LayerList editor={editor} />}
          {panel === 'layout' && <LayoutPanel editor={editor} layout={layout} />}
          {panel === 'ornament' && <OrnamentPanel editor={editor} layout={layout} />}
          {panel === 'background' && (
            <BackgroundPanel editor={editor} layout={layout} imagePicker={imagePicker} />
          )}
        </View>
      ) : (
        <Toolbar editor={editor} imagePicker={imagePicker} />
      )}
    </View>
  );
}
