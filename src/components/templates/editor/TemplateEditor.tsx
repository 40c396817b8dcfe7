import { findUnsupportedText } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { useTemplateEditor, useTemplateImagePicker } from '../../../hooks/useTemplateEditor';
import { useDraftStore } from '../../../hooks/useTemplates';
import { strings } from '../../../locales/en';
import type { RootScreenProps } from '../../../navigation/routes';
import { playErrorHaptic } from '../../../services/haptics';
import type { TemplateItem } from '../../../services/templates/templateItems';
import type { EditorStore } from '../../../stores/editorStore';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { EditorCanvas } from './EditorCanvas';
import { EditorDock } from './EditorDock';
import { EditorNotices } from './EditorNotices';
import { ToolButton } from './ToolButton';

function HistoryBar({
  editor,
  hasDraft,
}: {
  editor: EditorStore;
  hasDraft: boolean;
}): ReactElement {
  const { layout, past, future } = useStore(editor);
  const isKept = useStore(useDraftStore(), ({ hasWriteFailed }) => hasDraft && !hasWriteFailed);
  const text = strings.editor;
  const format = strings.templates.formats[layout.format];
  return (
    <View className="flex-row items-center bg-background pl-2 pr-5">
      <ToolButton
        icon="arrow-undo-outline"
        label={text.undo}
        isDisabled={past.length === 0}
        onPress={editor.undo}
      />
      <ToolButton
        icon="arrow-redo-outline"
        label={text.redo}
        isDisabled={future.length === 0}
        onPress={editor.redo}
      />
      <Text variant="caption" color="secondary" numberOfLines={2} className="flex-1 text-right">
        {isKept ? `${format} · ${text.keptOnPhone}` : format}
      </Text>
    </View>
  );
}

export function TemplateEditor({ item }: { item: TemplateItem }): ReactElement {
  const navigation = useNavigation<RootScreenProps<'TemplateEditor'>['navigation']>();
  const { editor, requestSave } = useTemplateEditor(item);
  const imagePicker = useTemplateImagePicker();

  const saveTemplate = useCallback(() => {
    const { layout } = editor.getState();
    const unprintableLayer = layout.layers[findUnsupportedText(layout)?.layerIndex ?? -1];
    if (unprintableLayer) {
      playErrorHaptic();
      editor.selectLayer(unprintableLayer.id);
      return editor.openPanel('layer');
    }
    requestSave();
    navigation.popTo('TemplateDetail', { templateId: item.id });
  }, [editor, requestSave, navigation, item.id]);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: item.name,
      headerRight: () => (
        <Button variant="link" label={strings.common.save} onPress={saveTemplate} />
      ),
    });
  }, [navigation, item.name, saveTemplate]);

  // An image's error shows until the operator's next step.
  const { error, clearError } = imagePicker;
  useEffect(() => (error ? editor.subscribe(clearError) : undefined), [editor, error, clearError]);

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      <View className="flex-1 bg-muted">
        <HistoryBar editor={editor} hasDraft={item.draft !== null} />
        <View className="min-h-16 flex-1">
          <EditorCanvas editor={editor} />
          <EditorNotices editor={editor} imagePicker={imagePicker} />
        </View>
        <EditorDock editor={editor} imagePicker={imagePicker} />
      </View>
    </KeyboardAvoidingView>
  );
}
