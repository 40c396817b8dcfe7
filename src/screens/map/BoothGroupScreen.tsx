import { MINUTE_MS } from '@boothline/domain';
import type { ReactElement } from 'react';

import { STATUS_TONES, StatusBadge } from '../../components/booths/BoothStatus';
import { CardList } from '../../components/layout/CardList';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/ui/List';
import { useFleetMap } from '../../hooks/useFleetMap';
import { useServerNow } from '../../hooks/useNow';
import { strings } from '../../locales/en';
import { formatAge } from '../../locales/format';
import type { RootScreenProps } from '../../navigation/routes';

/** Lists the booths that share one pin. */
export function BoothGroupScreen({
  navigation,
  route,
}: RootScreenProps<'BoothGroup'>): ReactElement {
  const now = useServerNow(MINUTE_MS);
  const boothIds = new Set(route.params.boothIds);
  const booths = useFleetMap().booths?.located.filter((booth) => boothIds.has(booth.id)) ?? [];

  return (
    <Screen>
      <CardList
        items={booths}
        renderRow={(booth) => (
          <ListRow
            icon="camera"
            tone={STATUS_TONES[booth.status]}
            title={booth.name}
            detail={strings.map.located(formatAge(booth.locatedAt, now))}
            accessory={<StatusBadge status={booth.status} />}
            onPress={() => navigation.navigate('BoothDetail', { boothId: booth.id })}
          />
        )}
      />
    </Screen>
  );
}
