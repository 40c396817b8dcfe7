import type { ReactElement, ReactNode } from 'react';

import { strings } from '../../locales/en';
import { Button } from './Button';
import { type IconName } from './Icon';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: Error | null;
  onConfirm(): void;
  onClose(): void;
  /** Drawn below the message. */
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = strings.common.cancel,
  isDestructive = false,
  isLoading = false,
  error = null,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      icon={{ name: icon, tone: isDestructive ? 'danger' : 'primary' }}
      message={message}
    >
      {children}
      <ErrorNotice error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
