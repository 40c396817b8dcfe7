import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const CARD_COUNT = 4;

export function FleetSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3 px-5 pt-1">
        <SkeletonBlock className="h-9 w-3/4" />
        {Array.from({ length: CARD_COUNT }, (_, index) => (
          <Card key={index} className="gap-2.5">
            <SkeletonBlock className="h-5 w-2/5" />
            <SkeletonBlock className="h-3.5 w-3/5" />
            <SkeletonBlock className="mt-2 h-7" />
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
