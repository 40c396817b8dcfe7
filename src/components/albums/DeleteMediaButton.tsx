import type { ReactElement } from 'react';

import { useIsAppOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { ToolbarButton } from '../ui/ToolbarButton';

interface DeleteMediaButtonProps {
  isDisabled?: boolean;
  onPress(): void;
}

/** The owner's Delete. Staff get nothing. */
export function DeleteMediaButton({
  isDisabled = false,
  onPress,
}: DeleteMediaButtonProps): ReactElement | null {
  const isOffline = useIsAppOffline();
  if (!useIsOwner()) return null;
  return (
    <ToolbarButton
      icon="trash-outline"
      label={strings.gallery.delete}
      isDisabled={isOffline || isDisabled}
      onPress={onPress}
    />
  );
}
