import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** The scrolling controls of a panel. */
export function PanelBody({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <View className="gap-3 px-5 pb-3 pt-1">{children}</View>
    </ScrollView>
  );
}
