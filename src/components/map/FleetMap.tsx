import { isOnlineStatus, MINUTE_MS } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { formatAge } from '../../locales/format';
import { useServices } from '../../providers/ServicesProvider';
import {
  type BoothCluster,
  createClusterIndex,
  getVisibleClusters,
  type LocatedBooth,
} from '../../services/map/boothClusters';
import { getEnclosingRegion } from '../../services/map/mapRegions';
import type { MapMarker, MapRegion } from '../../services/map/mapSurface';
import { STATUS_TONES } from '../booths/BoothStatus';
import { IconButton } from '../ui/IconButton';
import { MapPin, type MapPinProps } from './MapPin';

function getRegionOfBooths(booths: LocatedBooth[]): MapRegion {
  return getEnclosingRegion(booths.map((booth) => booth.coordinate));
}

function describeCluster(booths: LocatedBooth[], now: number): MapPinProps {
  const [first] = booths;
  const boothCount = booths.length;
  if (first && boothCount === 1) {
    const detail = `${strings.booth.statuses[first.status]} · ${formatAge(first.locatedAt, now)}`;
    return { tone: STATUS_TONES[first.status], boothCount, title: first.name, detail };
  }

  const isUniform = first !== undefined && booths.every((booth) => booth.status === first.status);
  const onlineCount = booths.filter((booth) => isOnlineStatus(booth.status)).length;
  return {
    tone: isUniform ? STATUS_TONES[first.status] : 'primary',
    boothCount,
    title: strings.map.clusterTitle,
    detail: isUniform ? strings.booth.statuses[first.status] : strings.map.onlineCount(onlineCount),
  };
}

/** `booths` must not be empty. The map opens fitted to them. */
export function FleetMap({ booths }: { booths: LocatedBooth[] }): ReactElement {
  const { MapSurface } = useServices();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const now = useServerNow(MINUTE_MS);
  const [targetRegion, setTargetRegion] = useState(() => getRegionOfBooths(booths));
  const [visibleRegion, setVisibleRegion] = useState(targetRegion);
  const index = useMemo(() => createClusterIndex(booths), [booths]);

  function openCluster(cluster: BoothCluster): void {
    const boothIds = cluster.booths.map((booth) => booth.id);
    const clusterRegion = getRegionOfBooths(cluster.booths);
    const canZoomIn = clusterRegion.longitudeDelta < visibleRegion.longitudeDelta / 2;
    if (boothIds[0] && boothIds.length === 1)
      navigation.navigate('BoothDetail', { boothId: boothIds[0] });
    else if (cluster.canSplit && canZoomIn) setTargetRegion(clusterRegion);
    else navigation.navigate('BoothGroup', { boothIds });
  }

  function createMarker(cluster: BoothCluster): MapMarker {
    const pin = describeCluster(cluster.booths, now);
    const name = pin.boothCount === 1 ? pin.title : strings.map.boothCount(pin.boothCount);
    const accessibilityLabel = `${name}, ${pin.detail}`;
    return {
      key: `${cluster.booths[0]?.id}/${accessibilityLabel}`,
      coordinate: cluster.coordinate,
      accessibilityLabel,
      view: <MapPin {...pin} />,
      onPress: () => openCluster(cluster),
    };
  }

  return (
    <View className="flex-1 overflow-hidden">
      <MapSurface
        targetRegion={targetRegion}
        markers={getVisibleClusters(index, visibleRegion, width).map(createMarker)}
        onRegionChange={setVisibleRegion}
      />
      <View className="absolute right-5 top-3">
        <IconButton
          variant="raised"
          icon="scan"
          label={strings.map.showAll}
          onPress={() => setTargetRegion(getRegionOfBooths(booths))}
        />
      </View>
    </View>
  );
}
