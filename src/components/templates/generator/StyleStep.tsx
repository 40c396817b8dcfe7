import {
  generateLayout,
  type GeneratorChoices,
  TEMPLATE_STYLE_IDS,
  type TemplateStyleId,
} from '@boothline/domain';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { useColumnWidth } from '../../../hooks/useColumnWidth';
import { strings } from '../../../locales/en';
import { ChoiceTile, TILE_BORDER_WIDTH } from '../ChoiceTile';
import { PrintPreview } from '../PrintPreview';

interface StyleStepProps {
  choices: GeneratorChoices;
  onSelect(styleId: TemplateStyleId): void;
}

/** Every style, drawn in the chosen layout. */
export function StyleStep({ choices, onSelect }: StyleStepProps): ReactElement {
  const { slotLayoutId, title, subtitle } = choices;
  const width = useColumnWidth(2) - TILE_BORDER_WIDTH;
  const styles = useMemo(
    () =>
      TEMPLATE_STYLE_IDS.map((styleId) => ({
        styleId,
        layout: generateLayout({ slotLayoutId, styleId, title, subtitle }),
      })),
    [slotLayoutId, title, subtitle],
  );
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-3">
      {styles.map(({ styleId, layout }) => (
        <ChoiceTile
          key={styleId}
          label={strings.generator.styles[styleId]}
          isSelected={styleId === choices.styleId}
          onPress={() => onSelect(styleId)}
        >
          <PrintPreview
            layout={layout}
            width={width}
            height={width * (layout.format === '4x6Landscape' ? 0.75 : 1.35)}
            padding={12}
          />
        </ChoiceTile>
      ))}
    </View>
  );
}
