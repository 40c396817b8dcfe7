import { MINUTE_MS } from '@boothline/domain';
import { useNavigation } from '@react-navigation/native';
import { getHours } from 'date-fns';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { AlertsButton } from '../../components/alerts/AlertsButton';
import { EmptyFleet } from '../../components/fleet/EmptyFleet';
import { FleetList } from '../../components/fleet/FleetList';
import { FleetSkeleton } from '../../components/fleet/FleetSkeleton';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { Avatar } from '../../components/ui/Avatar';
import { IconButton } from '../../components/ui/IconButton';
import { useFleet } from '../../hooks/useFleet';
import { useNow } from '../../hooks/useNow';
import { useOrganization } from '../../hooks/useOrganization';
import { useSession } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import { useServices } from '../../providers/ServicesProvider';

function FleetContent(): ReactElement {
  const { entries, error } = useFleet();
  if (error || !entries) return <QueryFallback error={error} skeleton={<FleetSkeleton />} />;
  return entries.length === 0 ? <EmptyFleet /> : <FleetList entries={entries} />;
}

export function FleetScreen(): ReactElement {
  const navigation = useNavigation();
  const { deviceClock } = useServices();
  const { email } = useSession();
  const organization = useOrganization();
  const hour = getHours(useNow(deviceClock, MINUTE_MS));

  return (
    <Screen hasNativeHeader={false}>
      <TabHeader title={strings.fleet.title} overline={strings.fleet.greeting(hour)}>
        <IconButton
          variant="square"
          icon="stats-chart-outline"
          label={strings.stats.title}
          onPress={() => navigation.navigate('Stats', {})}
        />
        <AlertsButton />
        <Pressable
          role="button"
          aria-label={strings.account.title}
          onPress={() => navigation.navigate('Account')}
          className="active:opacity-70"
        >
          <Avatar name={organization?.name ?? email} />
        </Pressable>
      </TabHeader>
      <FleetContent />
    </Screen>
  );
}
