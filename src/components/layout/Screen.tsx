import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfflineBanner } from './OfflineBanner';

/** Keeps the error text and the button below a focused field above the keyboard. */
const KEYBOARD_OFFSET = 120;

interface ScreenProps {
  /** False for a tab, which draws its own header below the status bar. */
  hasNativeHeader?: boolean;
  children: ReactNode;
}

/** The frame of every signed-in screen. */
export function Screen({ hasNativeHeader = true, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: hasNativeHeader ? 0 : insets.top }}>
      <OfflineBanner />
      {children}
    </View>
  );
}

/** A scrolling column of cards that stays clear of the keyboard and the home bar. */
export function ScreenContent({
  refreshControl,
  children,
}: Pick<ScrollViewProps, 'refreshControl' | 'children'>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View className="gap-3 px-5 pt-3" style={{ paddingBottom: insets.bottom + 24 }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
