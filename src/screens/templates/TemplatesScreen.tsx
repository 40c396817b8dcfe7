import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { MyTemplates } from '../../components/templates/MyTemplates';
import { IconButton } from '../../components/ui/IconButton';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';

export function TemplatesScreen(): ReactElement {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const text = strings.templates;
  return (
    <Screen hasNativeHeader={false}>
      <TabHeader title={text.title} overline={text.overline}>
        {isOwner && (
          <IconButton
            variant="tinted"
            icon="add"
            label={text.create}
            onPress={() => navigation.navigate('TemplateGenerator')}
          />
        )}
      </TabHeader>
      <MyTemplates />
    </Screen>
  );
}
