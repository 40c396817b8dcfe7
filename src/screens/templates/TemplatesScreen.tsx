import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { ShopCatalog } from '../../components/shop/ShopCatalog';
import { MyTemplates } from '../../components/templates/MyTemplates';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';

export function TemplatesScreen(): ReactElement {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const [segment, setSegment] = useState<'mine' | 'shop'>('mine');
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
      <View className="px-5 pb-2">
        <SegmentedControl
          options={[
            { value: 'mine', label: strings.shop.mine },
            { value: 'shop', label: strings.shop.title },
          ]}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {segment === 'mine' ? <MyTemplates /> : <ShopCatalog />}
    </Screen>
  );
}
