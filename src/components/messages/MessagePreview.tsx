import { getReadableTextColor, type ScreenSize } from '@boothline/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { ScreenPreview } from '../booths/ScreenPreview';
import { Text } from '../ui/Text';

/** The longest text that fits the preview in each of the two larger sizes. */
const TITLE_MAX_LENGTH = 50;
const BODY_MAX_LENGTH = 120;

function getTextVariant(length: number): 'figure' | 'bodyStrong' | 'captionStrong' {
  if (length <= TITLE_MAX_LENGTH) return 'figure';
  return length <= BODY_MAX_LENGTH ? 'bodyStrong' : 'captionStrong';
}

interface MessagePreviewProps {
  screen: ScreenSize | null;
  text: string;
  bgColor: string;
  imageUri: string | null;
}

export function MessagePreview({
  screen,
  text,
  bgColor,
  imageUri,
}: MessagePreviewProps): ReactElement {
  const isPortrait = screen !== null && screen.height > screen.width;
  const shownText = text.trim() || strings.messages.previewPlaceholder;
  // An image, or a narrow screen, leaves the text about half the room.
  const effectiveLength = shownText.length * (imageUri || isPortrait ? 2 : 1);

  return (
    <ScreenPreview screen={screen} label={strings.messages.preview} backgroundColor={bgColor}>
      <View
        className={`flex-1 items-center justify-center gap-3 p-4 ${isPortrait ? 'flex-col' : 'flex-row'}`}
      >
        {imageUri !== null && (
          <Image
            source={{ uri: imageUri }}
            contentFit="contain"
            style={{ flex: 1, alignSelf: 'stretch' }}
          />
        )}
        <View className="flex-1 justify-center self-stretch">
          <Text
            variant={getTextVariant(effectiveLength)}
            allowFontScaling={false}
            adjustsFontSizeToFit
            numberOfLines={isPortrait ? 12 : 8}
            className="text-center"
            style={{ color: getReadableTextColor(bgColor) }}
          >
            {shownText}
          </Text>
        </View>
      </View>
    </ScreenPreview>
  );
}
