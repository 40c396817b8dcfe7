import type { ReactElement } from 'react';

import { MuteBoothSwitch } from '../../components/alerts/MuteBoothSwitch';
import { EmptyFleet } from '../../components/fleet/EmptyFleet';
import { CardList } from '../../components/layout/CardList';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/ui/Text';
import { useBoothNames } from '../../hooks/useFleet';
import { strings } from '../../locales/en';

function Explanation(): ReactElement {
  return (
    <Text color="secondary" className="pb-4">
      {strings.alertSettings.mutedExplanation}
    </Text>
  );
}

export function MutedBoothsScreen(): ReactElement {
  const booths = useBoothNames();
  return (
    <Screen>
      {booths.length === 0 ? (
        <EmptyFleet />
      ) : (
        <CardList
          items={booths}
          ListHeaderComponent={Explanation}
          renderRow={({ id, name }) => <MuteBoothSwitch key={id} boothId={id} title={name} />}
        />
      )}
    </Screen>
  );
}
