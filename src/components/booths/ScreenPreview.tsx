import type { ScreenSize } from '@boothline/domain';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

const DEFAULT_SCREEN: ScreenSize = { width: 1920, height: 1080 };
/** Keeps the controls below a portrait booth's preview in view. */
const MAX_HEIGHT = 280;

interface ScreenPreviewProps {
  screen: ScreenSize | null;
  label: string;
  backgroundColor: string;
  children: ReactNode;
}

/** A frame with the proportions of the booth's screen. */
export function ScreenPreview({
  screen,
  label,
  backgroundColor,
  children,
}: ScreenPreviewProps): ReactElement {
  const { width, height } = screen ?? DEFAULT_SCREEN;
  const aspectRatio = width / height;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full self-center overflow-hidden rounded-2xl border border-border"
      style={{ aspectRatio, maxWidth: MAX_HEIGHT * aspectRatio, backgroundColor }}
    >
      {children}
    </View>
  );
}
