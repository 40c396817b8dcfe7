import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { strings } from '../../locales/en';

const PULSE = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.45 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** Pulses the `SkeletonBlock`s inside it while a screen loads. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={useReducedMotion() ? undefined : PULSE}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={`rounded-lg bg-border ${className}`} />;
}
