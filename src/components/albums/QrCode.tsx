import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

import { palettes } from '../../theme/palette';

/** The quiet zone that the QR standard requires, in modules. */
const BORDER_WIDTH = 4;

interface QrCodeProps {
  text: string;
  label: string;
  size: number;
}

/** Dark on light in both themes, since some cameras cannot read the inverse. */
export function QrCode({ text, label, size }: QrCodeProps): ReactElement {
  const { path, moduleCount } = useMemo(() => {
    const { data } = encode(text, { ecc: 'M', border: BORDER_WIDTH });
    const squares = data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return { path: squares.join(''), moduleCount: data.length };
  }, [text]);

  return (
    <View accessible role="img" aria-label={label} className="overflow-hidden rounded-2xl">
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Rect width={moduleCount} height={moduleCount} fill={palettes.light.surface} />
        <Path d={path} fill={palettes.light.content} />
      </Svg>
    </View>
  );
}
