import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TemplateEditor } from '../../components/templates/editor/TemplateEditor';
import { TemplateLoader } from '../../components/templates/TemplateLoader';
import type { RootScreenProps } from '../../navigation/routes';

/** It works alike offline, so it has no offline banner to take room from the canvas. */
export function TemplateEditorScreen({ route }: RootScreenProps<'TemplateEditor'>): ReactElement {
  return (
    <View className="flex-1 bg-background">
      <TemplateLoader templateId={route.params.templateId}>
        {(item) => <TemplateEditor item={item} />}
      </TemplateLoader>
    </View>
  );
}
