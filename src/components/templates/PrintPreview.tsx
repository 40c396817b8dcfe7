import {
  CANVAS_DIMENSIONS,
  getContrastRatio,
  type Layout,
  type TemplateFormat,
} from '@boothline/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { palettes } from '../../theme/palette';
import { useIsDarkTheme } from '../../theme/usePalette';
import { LayoutDrawing } from './LayoutDrawing';

export const PRINT_SHADOW = { boxShadow: `0 2px 8px ${palettes.light.content}40` };
const STRIP_GAP = 8;

interface PrintPreviewProps {
  layout: Layout;
  /** The size of the backdrop, in points. */
  width: number;
  height: number;
  padding?: number;
  /** Shows a strip twice, as it leaves the printer. */
  isTwoUp?: boolean;
}

/** Returns a wash of the design's own colour, or in the dark a grey that sets off a black print. */
function getBackdropColor({ background, layers }: Layout, isDarkTheme: boolean): string {
  if (isDarkTheme) return `${palettes.dark.secondary}40`;
  const textColor = layers.find((layer) => layer.type === 'text')?.color;
  const isLightPrint = getContrastRatio(background.color, palettes.light.surface) < 2;
  const color = isLightPrint ? (textColor ?? palettes.light.secondary) : background.color;
  return `${color}1c`;
}

interface PrintBackdropProps extends Omit<PrintPreviewProps, 'layout'> {
  format: TemplateFormat;
  backgroundColor: string;
  renderPrint(printWidth: number): ReactElement;
}

/** A print lying on a tinted backdrop. It is decorative: its container carries the label. */
export function PrintBackdrop({
  format,
  backgroundColor,
  renderPrint,
  width,
  height,
  padding = 14,
  isTwoUp = true,
}: PrintBackdropProps): ReactElement {
  const canvas = CANVAS_DIMENSIONS[format];
  const printCount = isTwoUp && format === '2x6' ? 2 : 1;
  const printWidth = Math.min(
    (width - 2 * padding - (printCount - 1) * STRIP_GAP) / printCount,
    ((height - 2 * padding) * canvas.width) / canvas.height,
  );
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="flex-row items-center justify-center"
      style={{ width, height, gap: STRIP_GAP, backgroundColor }}
    >
      {Array.from({ length: printCount }, (_, index) => (
        <View key={index} style={PRINT_SHADOW}>
          {renderPrint(Math.floor(printWidth))}
        </View>
      ))}
    </View>
  );
}

export function PrintPreview({ layout, ...props }: PrintPreviewProps): ReactElement {
  return (
    <PrintBackdrop
      {...props}
      format={layout.format}
      backgroundColor={getBackdropColor(layout, useIsDarkTheme())}
      renderPrint={(width) => <LayoutDrawing layout={layout} width={width} />}
    />
  );
}
