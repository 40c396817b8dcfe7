import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Image, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import mark from '../../../assets/splash-icon.png';
import { strings } from '../../locales/en';
import { Text } from '../ui/Text';
import { PhotoStrip } from './PhotoStrip';

/** Keeps the button and links below the focused field above the keyboard. */
const KEYBOARD_OFFSET = 160;

/** The amber backdrop, with `children` on a sheet below it. */
export function SignInLayout({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-surface">
      <StatusBar style="dark" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View
          className="grow overflow-hidden bg-brand px-6 pb-8"
          style={{ paddingTop: insets.top + 16 }}
        >
          <View className="flex-row items-center gap-2.5">
            <Image source={mark} style={{ width: 44, height: 44 }} accessibilityLabel="" />
            <Text variant="figure" color="onBrand" allowFontScaling={false}>
              {strings.common.appName}
            </Text>
          </View>
          <View className="grow justify-center py-6">
            <View
              aria-hidden
              className="absolute -right-5"
              style={{ transform: [{ rotate: '9deg' }] }}
            >
              <PhotoStrip />
            </View>
            <Text variant="hero" color="onBrand" allowFontScaling={false}>
              {strings.signIn.tagline}
            </Text>
          </View>
        </View>
        <View
          className="-mt-8 gap-3 rounded-t-[32px] bg-surface px-6 pt-8"
          style={{ paddingBottom: insets.bottom + 28 }}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

export function SignInHeading({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactElement {
  return (
    <View className="gap-1 pb-2">
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="secondary">{subtitle}</Text>
    </View>
  );
}
