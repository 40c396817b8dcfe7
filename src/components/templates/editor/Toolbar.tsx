import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { TemplateImagePicker } from '../../../hooks/useTemplateEditor';
import { strings } from '../../../locales/en';
import {
  createImageLayer,
  createSlotLayer,
  createTextLayer,
} from '../../../services/templates/newLayers';
import type { EditorStore } from '../../../stores/editorStore';
import { Icon, type IconName } from '../../ui/Icon';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';

const text = strings.editor;

interface Tool {
  name: keyof typeof text.tools;
  icon: IconName;
  onPress(): void;
}

interface ToolbarProps {
  editor: EditorStore;
  imagePicker: TemplateImagePicker;
}

export function Toolbar({ editor, imagePicker }: ToolbarProps): ReactElement {
  function addText(): void {
    if (editor.addLayer(createTextLayer(editor.getState().layout, text.newText)))
      editor.openPanel('layer');
  }

  function addImage(): void {
    imagePicker.pickImage({
      keepsTransparency: true,
      onAdded: (imageName, dimensions) =>
        editor.addLayer(createImageLayer(editor.getState().layout, imageName, dimensions)),
    });
  }

  const tools: Tool[] = [
    { name: 'layout', icon: 'grid-outline', onPress: () => editor.openPanel('layout') },
    {
      name: 'slot',
      icon: 'camera-outline',
      onPress: () => editor.addLayer(createSlotLayer(editor.getState().layout)),
    },
    { name: 'text', icon: 'text-outline', onPress: addText },
    { name: 'image', icon: 'image-outline', onPress: addImage },
    { name: 'ornament', icon: 'shapes-outline', onPress: () => editor.openPanel('ornament') },
    {
      name: 'background',
      icon: 'color-fill-outline',
      onPress: () => editor.openPanel('background'),
    },
  ];

  return (
    <View className="flex-row justify-between pb-3 pl-5 pr-3 pt-1">
      {tools.map(({ name, icon, onPress }) => (
        <Pressable
          key={name}
          role="button"
          aria-label={text.tools[name]}
          onPress={() => onPress()}
          className="items-center gap-1 active:opacity-70"
        >
          <View className="h-11 w-11 items-center justify-center rounded-xl bg-muted">
            {name === 'image' && imagePicker.isBusy ? (
              <Spinner />
            ) : (
              <Icon name={icon} color="onMuted" size={22} />
            )}
          </View>
          <Text variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
            {text.tools[name]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
