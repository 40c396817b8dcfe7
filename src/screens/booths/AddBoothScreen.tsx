import { PAIRING_CODE_TTL_MS } from '@boothline/domain';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { PairingCodeCard } from '../../components/booths/PairingCodeCard';
import { GuideLink } from '../../components/help/GuideLink';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { Icon } from '../../components/ui/Icon';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useServerNow } from '../../hooks/useNow';
import { usePairing } from '../../hooks/usePairing';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';
import { playSuccessHaptic } from '../../services/haptics';

export function AddBoothScreen({ navigation, route }: RootScreenProps<'AddBooth'>): ReactElement {
  const { boothId } = route.params;
  const pairing = usePairing(boothId);
  const { pairedBoothId, pairingCode } = pairing;
  const now = useServerNow();
  const remainingMs = pairingCode ? Math.min(pairingCode.expiresAt - now, PAIRING_CODE_TTL_MS) : 0;
  const { steps } = strings.addBooth;

  useEffect(() => {
    if (pairedBoothId === null) return;
    playSuccessHaptic();
    navigation.popTo('BoothDetail', { boothId: pairedBoothId });
  }, [navigation, pairedBoothId]);

  return (
    <Screen>
      <ScreenContent>
        <PairingCodeCard pairing={pairing} remainingMs={remainingMs} />
        {boothId !== undefined && (
          <Notice tone="primary" icon="information-circle" title={strings.addBooth.pairAgainNote} />
        )}
        <ListGroup>
          <ListRow icon="desktop" {...steps.open} />
          <ListRow icon="keypad" {...steps.type} />
          <ListRow icon="checkmark-done" {...steps.done} />
        </ListGroup>
        {remainingMs > 0 && (
          <View className="flex-row items-center justify-center gap-2 pt-2">
            <Icon name="radio-outline" size={18} />
            <Text variant="caption" color="secondary">
              {strings.addBooth.waiting}
            </Text>
          </View>
        )}
        <GuideLink topic="firstBooth" />
      </ScreenContent>
    </Screen>
  );
}
