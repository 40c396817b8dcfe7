import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseOnBlur } from '../../hooks/useCloseOnBlur';
import { strings } from '../../locales/en';
import type { Tone } from '../../theme/tones';
import { type IconName, IconTile } from './Icon';
import { Text } from './Text';

interface SheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  icon?: { name: IconName; tone: Tone };
  /** Called for a tap outside the sheet, for Android's back button, and when its screen is left. */
  onClose(): void;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  title,
  message,
  icon,
  onClose,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  useCloseOnBlur(onClose, isOpen);
  // The keyboard of the screen behind would cover the sheet's buttons.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View className="flex-1 justify-end bg-scrim">
        <Pressable
          role="button"
          aria-label={strings.common.close}
          onPress={onClose}
          className="absolute inset-0"
        />
        <Animated.View entering={SlideInDown.duration(220)} style={{ maxHeight: '88%' }}>
          <View className="shrink overflow-hidden rounded-t-3xl bg-surface">
            <ScrollView bounces={false}>
              <View className="gap-3 px-5 pt-6" style={{ paddingBottom: insets.bottom + 20 }}>
                {icon && <IconTile {...icon} />}
                <View className="gap-1 pb-1">
                  <Text role="heading" variant="figure">
                    {title}
                  </Text>
                  {message ? <Text color="secondary">{message}</Text> : null}
                </View>
                {children}
              </View>
            </ScrollView>
          </View>
        </Animated.View>
      </View>
    </Modal>
  );
}
