import { getReadableTextColor, type ScreenSize } from '@boothline/domain';
import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { strings } from '../../locales/en';
import { ScreenPreview } from '../booths/ScreenPreview';
import { Text } from '../ui/Text';

const MAX_FONT_SIZE = 24;
const LINE_HEIGHT_FACTOR = 1.25;
/** The area that one character needs, with the waste at line ends, as a multiple of size squared. */
const CHARACTER_AREA_FACTOR = 1.1;

/** Returns a font size at which `text` fits the box, as the booth's page also shrinks it. */
function getFontSize(text: string, { width, height }: ScreenSize): number {
  const sizeByArea = Math.sqrt((width * height) / (CHARACTER_AREA_FACTOR * text.length));
  const sizeByLines = height / (LINE_HEIGHT_FACTOR * text.split('\n').length);
  return Math.max(1, Math.min(MAX_FONT_SIZE, sizeByArea, sizeByLines));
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
  const [textBox, setTextBox] = useState<ScreenSize>({ width: 300, height: 150 });
  const fontSize = getFontSize(shownText, textBox);

  return (
    <ScreenPreview screen={screen} label={strings.messages.preview} backgroundColor={bgColor}>
      <View
        className={`flex-1 items-center justify-center gap-3 p-4 ${isPortrait ? 'flex-col' : 'flex-row'}`}
      >
        {imageUri !== null && (
          <Image
            source={{ uri: imageUri }}
            contentFit="contain"
            accessibilityLabel=""
            style={{ flex: 1, alignSelf: 'stretch' }}
          />
        )}
        <View
          className="flex-1 justify-center self-stretch overflow-hidden"
          onLayout={({ nativeEvent }) => setTextBox(nativeEvent.layout)}
        >
          <Text
            variant="figure"
            allowFontScaling={false}
            className="text-center"
            style={{
              color: getReadableTextColor(bgColor),
              fontSize,
              lineHeight: fontSize * LINE_HEIGHT_FACTOR,
            }}
          >
            {shownText}
          </Text>
        </View>
      </View>
    </ScreenPreview>
  );
}
