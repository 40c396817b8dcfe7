import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { strings } from '../../locales/en';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

interface FullScreenModalProps {
  title: string;
  subtitle: string;
  /** Drawn above `actions`. */
  status: ReactNode;
  /** `ToolbarButton`s. */
  actions: ReactNode;
  onClose(): void;
  children: ReactNode;
}

/** Shows media on black in both themes. It is open while mounted. */
export function FullScreenModal({
  title,
  subtitle,
  status,
  actions,
  onClose,
  children,
}: FullScreenModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  useCloseOnBlur(onClose);
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GestureHandlerRootView>
        <View
          className="flex-1 bg-viewer"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
        >
          <View className="flex-row items-center py-1 pl-2 pr-[52px]">
            <IconButton
              variant="onDark"
              icon="close"
              label={strings.common.close}
              onPress={onClose}
            />
            <View className="flex-1 items-center">
              <Text role="heading" variant="bodyStrong" color="onAction">
                {title}
              </Text>
              <Text
                variant="caption"
                color="onViewerMuted"
                numberOfLines={2}
                className="text-center"
              >
                {subtitle}
              </Text>
            </View>
          </View>
          <View className="flex-1">
            {children}
            <View className="absolute inset-x-5 bottom-2">{status}</View>
          </View>
          <View className="flex-row justify-evenly py-2">{actions}</View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
