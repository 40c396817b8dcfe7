import { type ReactElement, useState } from 'react';

import type { Action } from '../../hooks/useAction';
import { strings } from '../../locales/en';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';

const text = strings.assistant;

export function ClearChatButton({ clearChat }: { clearChat: Action<void> }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet(): void {
    setIsConfirming(false);
    clearChat.reset();
  }

  return (
    <>
      <IconButton
        variant="raised"
        icon="trash-outline"
        label={text.clear}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        icon="trash"
        title={text.clearTitle}
        message={text.clearMessage}
        confirmLabel={text.clear}
        isLoading={clearChat.isRunning}
        error={clearChat.error}
        onConfirm={() => clearChat.run(undefined, closeSheet)}
        onClose={closeSheet}
      />
    </>
  );
}
