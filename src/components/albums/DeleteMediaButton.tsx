import { type ReactElement, useState } from 'react';

import type { Action } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ToolbarButton } from '../ui/ToolbarButton';

interface DeleteMediaButtonProps {
  ids: string[];
  /** Names what is deleted, such as "3 photos". */
  subject: string;
  /** Belongs to the list, which outlives its items. */
  deleteMedia: Action<string[]>;
  onDeleted?(): void;
}

/** The owner's Delete and its confirmation. Staff get nothing. */
export function DeleteMediaButton({
  ids,
  subject,
  deleteMedia,
  onDeleted,
}: DeleteMediaButtonProps): ReactElement | null {
  const isOffline = useIsOffline();
  // Fixed at the tap, so that a change to the list cannot change what is being confirmed.
  const [target, setTarget] = useState<{ ids: string[]; subject: string } | null>(null);
  if (!useIsOwner()) return null;

  function closeConfirmation(): void {
    setTarget(null);
    deleteMedia.reset();
  }

  function finishDeletion(): void {
    setTarget(null);
    onDeleted?.();
  }

  return (
    <>
      <ToolbarButton
        icon="trash-outline"
        label={strings.gallery.delete}
        isDisabled={isOffline || ids.length === 0}
        onPress={() => setTarget({ ids, subject })}
      />
      {target && (
        <ConfirmSheet
          isOpen
          icon="trash"
          title={strings.gallery.deleteTitle(target.subject)}
          message={strings.gallery.deleteMessage}
          confirmLabel={strings.gallery.deleteConfirm(target.subject)}
          isDestructive
          isLoading={deleteMedia.isRunning}
          error={deleteMedia.error}
          onConfirm={() => deleteMedia.run(target.ids, finishDeletion)}
          onClose={closeConfirmation}
        />
      )}
    </>
  );
}
