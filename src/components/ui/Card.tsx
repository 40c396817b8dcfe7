import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD_CLASS_NAME = 'rounded-2xl border border-border bg-surface';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`${CARD_CLASS_NAME} p-4 ${className}`} {...props} />;
}
