import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/Card';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';

const ROW_COUNT = 4;

export function ListSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card className="mx-5 mt-3 gap-5">
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3">
            <SkeletonBlock className="h-10 w-10" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-3/5" />
              <SkeletonBlock className="h-3 w-2/5" />
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}
