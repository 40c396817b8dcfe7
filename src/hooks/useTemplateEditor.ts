import { type Dimensions, TEMPLATE_IMAGE_MAX_BYTES } from '@boothline/domain';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../providers/ServicesProvider';
import { useSessionScope } from '../providers/SessionProvider';
import { ServiceError } from '../services/serviceError';
import { getDraftIdentity, type TemplateItem } from '../services/templates/templateItems';
import { createEditorStore, type EditorStore } from '../stores/editorStore';
import { useDraftStore } from './useTemplates';

/** Edits `item` as it was when the editor opened, and keeps each change as a draft. */
export function useTemplateEditor(item: TemplateItem): {
  editor: EditorStore;
  requestSave(): void;
} {
  const drafts = useDraftStore();
  const [{ editor, identity, opened }] = useState(() => ({
    editor: createEditorStore(item.layout),
    identity: getDraftIdentity(item),
    opened: item,
  }));

  useEffect(
    () =>
      editor.subscribe(({ layout }, previous) => {
        if (layout === previous.layout) return;
        if (layout === opened.layout && !opened.draft) drafts.discardDraft(opened.id);
        else drafts.editDraft(identity, { name: opened.name, layout });
      }),
    [editor, drafts, identity, opened],
  );

  const requestSave = useCallback(() => {
    const draft = drafts.getState().drafts[opened.id];
    if (draft) drafts.requestSave(draft, draft.content);
  }, [drafts, opened]);

  return { editor, requestSave };
}

export interface ImageRequest {
  keepsTransparency: boolean;
  onAdded(imageName: string, dimensions: Dimensions): void;
}

export interface TemplateImagePicker {
  pickImage(request: ImageRequest): void;
  isBusy: boolean;
  error: Error | null;
  clearError(): void;
  openSettings(): void;
}

/** Picks an image and stores it with the drafts. It is uploaded when the template is saved. */
export function useTemplateImagePicker(): TemplateImagePicker {
  const { photoLibrary } = useServices();
  const { images } = useSessionScope().templateLibrary;
  const pick = useMutation({
    async mutationFn({ keepsTransparency, onAdded }: ImageRequest) {
      const image = await photoLibrary.pickImage({ keepsTransparency });
      if (!image) return;
      if (image.bytes.length > TEMPLATE_IMAGE_MAX_BYTES) {
        const message = `An image must have at most ${TEMPLATE_IMAGE_MAX_BYTES} bytes, received ${image.bytes.length}`;
        throw new ServiceError('imageTooLarge', message);
      }
      onAdded(await images.addImage(image), image);
    },
  });
  return {
    pickImage: (request) => !pick.isPending && pick.mutate(request),
    isBusy: pick.isPending,
    error: pick.error,
    clearError: pick.reset,
    openSettings: () => void photoLibrary.openSettings(),
  };
}
