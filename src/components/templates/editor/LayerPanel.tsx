import type { Layer, Layout } from '@boothline/domain';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { strings } from '../../../locales/en';
import type { EditorStore } from '../../../stores/editorStore';
import { Chip } from '../../ui/Chip';
import { PanelBody } from './PanelBody';
import { PositionControls } from './PositionControls';
import { ImageStyleControls, OrnamentStyleControls, SlotStyleControls } from './StyleControls';
import { TextContentControls, TextStyleControls } from './TextControls';

type Section = keyof typeof strings.editor.sections;

interface LayerPanelProps {
  editor: EditorStore;
  layout: Layout;
  layer: Layer;
}

function StyleControls({ editor, layout, layer }: LayerPanelProps): ReactElement {
  switch (layer.type) {
    case 'slot':
      return <SlotStyleControls editor={editor} layer={layer} />;
    case 'text':
      return <TextStyleControls editor={editor} layout={layout} layer={layer} />;
    case 'image':
      return <ImageStyleControls editor={editor} layer={layer} />;
    case 'ornament':
      return <OrnamentStyleControls editor={editor} layer={layer} />;
  }
}

/** Every property of the selected layer. */
export function LayerPanel(props: LayerPanelProps): ReactElement {
  const { layer } = props;
  const [chosenSection, setChosenSection] = useState<Section>('text');
  const sections: Section[] =
    layer.type === 'text' ? ['text', 'style', 'position'] : ['style', 'position'];
  const section = sections.includes(chosenSection) ? chosenSection : 'style';
  return (
    <>
      <View role="radiogroup" className="flex-row flex-wrap gap-x-2 px-5">
        {sections.map((value) => (
          <Chip
            key={value}
            label={strings.editor.sections[value]}
            isSelected={value === section}
            onPress={() => setChosenSection(value)}
          />
        ))}
      </View>
      <PanelBody key={`${layer.id}/${section}`}>
        {section === 'text' && layer.type === 'text' && (
          <TextContentControls {...props} layer={layer} />
        )}
        {section === 'style' && <StyleControls {...props} />}
        {section === 'position' && <PositionControls {...props} />}
      </PanelBody>
    </>
  );
}
