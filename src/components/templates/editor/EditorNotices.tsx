import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { TemplateImagePicker } from '../../../hooks/useTemplateEditor';
import { useDraftStore } from '../../../hooks/useTemplates';
import { strings } from '../../../locales/en';
import { formatError } from '../../../locales/format';
import { hasErrorCode } from '../../../services/serviceError';
import { isTextOutsideMargin } from '../../../services/templates/layoutEdits';
import { type EditorStore, getSelectedLayer } from '../../../stores/editorStore';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Notice } from '../../ui/Notice';

interface EditorNoticesProps {
  editor: EditorStore;
  imagePicker: TemplateImagePicker;
}

/** Floats the most pressing problem over the canvas, which therefore keeps its size. */
export function EditorNotices({ editor, imagePicker }: EditorNoticesProps): ReactElement {
  const state = useStore(editor);
  const hasWriteFailed = useStore(useDraftStore(), (drafts) => drafts.hasWriteFailed);
  const { error } = imagePicker;
  const isAccessDenied = hasErrorCode(error, 'photoAccessDenied');
  const layer = getSelectedLayer(state);
  const text = strings.editor;

  function renderNotice(): ReactElement | null {
    if (error && !isAccessDenied)
      return <Notice tone="danger" icon="image" title={formatError(error)} />;
    if (state.exceededLimit)
      return (
        <Notice tone="warning" icon="information-circle" title={text.limits[state.exceededLimit]} />
      );
    if (hasWriteFailed)
      return (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={text.writeFailedTitle}
          message={text.writeFailedMessage}
        />
      );
    if (layer && isTextOutsideMargin(state.layout, layer))
      return <Notice tone="warning" icon="cut" title={text.outsideMargin} />;
    return null;
  }

  return (
    <>
      <View pointerEvents="none" className="absolute inset-x-5 top-2">
        {renderNotice()}
      </View>
      <ConfirmSheet
        isOpen={isAccessDenied}
        icon="images"
        title={strings.errors.byCode.photoAccessDenied}
        message={strings.images.deniedMessage}
        confirmLabel={strings.images.openSettings}
        onConfirm={() => {
          imagePicker.clearError();
          imagePicker.openSettings();
        }}
        onClose={imagePicker.clearError}
      />
    </>
  );
}
