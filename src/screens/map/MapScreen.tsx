import type { ReactElement } from 'react';
import { View } from 'react-native';

import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { EmptyFleet } from '../../components/fleet/EmptyFleet';
import { FleetMap } from '../../components/map/FleetMap';
import { UnlocatedBooths } from '../../components/map/UnlocatedBooths';
import { EmptyState } from '../../components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '../../components/ui/Skeleton';
import { type FleetMapData, useFleetMap } from '../../hooks/useFleetMap';
import { strings } from '../../locales/en';

function MapSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="px-5">
        <SkeletonBlock className="h-96" />
      </View>
    </Skeleton>
  );
}

function MapContent({ booths, error }: FleetMapData): ReactElement {
  if (error || !booths) return <QueryFallback error={error} skeleton={<MapSkeleton />} />;
  const { located, unlocated } = booths;
  if (located.length + unlocated.length === 0) return <EmptyFleet />;

  return (
    <>
      {located.length > 0 ? (
        <FleetMap booths={located} />
      ) : (
        <EmptyState icon="map" title={strings.map.emptyTitle} message={strings.map.emptyMessage} />
      )}
      {unlocated.length > 0 && <UnlocatedBooths booths={unlocated} />}
    </>
  );
}

export function MapScreen(): ReactElement {
  return (
    <Screen hasNativeHeader={false}>
      <TabHeader title={strings.map.title} overline={strings.map.overline} />
      <MapContent {...useFleetMap()} />
    </Screen>
  );
}
