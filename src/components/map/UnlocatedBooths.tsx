import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { MapBooth } from '../../hooks/useFleetMap';
import { strings } from '../../locales/en';
import { StatusBadge } from '../booths/BoothStatus';
import { CARD_CLASS_NAME } from '../ui/Card';
import { Text } from '../ui/Text';

const CONTENT_STYLE = { paddingLeft: 20, paddingRight: 12 };

/** The booths that have never reported a position, in a row below the map. */
export function UnlocatedBooths({ booths }: { booths: MapBooth[] }): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="gap-2 py-3">
      <Text role="heading" variant="label" color="secondary" className="px-5">
        {strings.map.noLocation}
      </Text>
      <FlashList
        horizontal
        data={booths}
        keyExtractor={(booth) => booth.id}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CONTENT_STYLE}
        renderItem={({ item }) => (
          <Pressable
            role="button"
            onPress={() => navigation.navigate('BoothDetail', { boothId: item.id })}
            className={`${CARD_CLASS_NAME} mr-2 min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:opacity-70`}
          >
            <Text variant="bodyStrong" numberOfLines={1} className="max-w-44">
              {item.name}
            </Text>
            <StatusBadge status={item.status} />
          </Pressable>
        )}
      />
    </View>
  );
}
