import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { ErrorNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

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
    <Sheet isOpen={isOpen} onClose={onClose}>
      <IconTile name={icon} tone={isDestructive ? 'danger' : 'primary'} />
      <View className="gap-1 pb-2">
        <Text role="heading" variant="figure">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </View>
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
