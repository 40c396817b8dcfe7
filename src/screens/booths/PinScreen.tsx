import { type PinKind, pinSchema } from '@boothline/domain';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { BoothLoader } from '../../components/booths/BoothLoader';
import { SettingsDelivery } from '../../components/booths/SettingsDelivery';
import { Screen, ScreenContent } from '../../components/layout/Screen';
import { SettingSwitch } from '../../components/layout/SettingSwitch';
import { TextSettingForm } from '../../components/layout/TextSettingForm';
import { ListGroup, ListRow } from '../../components/ui/List';
import { OwnerOnlyNotice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { useSavePin } from '../../hooks/useBooth';
import { useIsAppOffline } from '../../hooks/useConnection';
import { useIsOwner } from '../../hooks/useSession';
import { strings } from '../../locales/en';
import type { RootScreenProps } from '../../navigation/routes';

const PIN_STYLES = {
  shutdown: { icon: 'power', tone: 'danger' },
  staff: { icon: 'key', tone: 'locked' },
} as const;
const PIN_INPUT_PROPS = { inputMode: 'numeric', autoFocus: true, autoComplete: 'off' } as const;

interface PinSettingProps {
  boothId: string;
  kind: PinKind;
  isEnabled: boolean;
}

/** Switching on asks for the PIN, and takes effect once that is saved. */
function PinSetting({ boothId, kind, isEnabled }: PinSettingProps): ReactElement {
  const isOwner = useIsOwner();
  const isOffline = useIsAppOffline();
  const savePin = useSavePin(boothId, kind);
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = useCallback(() => setIsEditing(false), []);
  const { title, detail, label, change } = strings.pin.byKind[kind];

  async function switchPin(isOn: boolean): Promise<void> {
    setIsEditing(isOn);
    if (!isOn && isEnabled) await savePin(null);
  }

  return (
    <ListGroup>
      <SettingSwitch
        {...PIN_STYLES[kind]}
        title={title}
        detail={detail}
        isOn={isEnabled || isEditing}
        isReadOnly={!isOwner}
        onSave={switchPin}
      />
      {isEditing && (
        <View className="gap-3 p-4">
          <TextSettingForm
            label={label}
            initialText=""
            inputProps={PIN_INPUT_PROPS}
            schema={pinSchema}
            invalidMessage={strings.pin.invalid}
            onSave={savePin}
            onSaved={stopEditing}
          />
        </View>
      )}
      {isOwner && isEnabled && !isEditing && (
        <ListRow title={change} isDisabled={isOffline} onPress={() => setIsEditing(true)} />
      )}
    </ListGroup>
  );
}

export function PinScreen({ route }: RootScreenProps<'Pin'>): ReactElement {
  const isOwner = useIsOwner();
  return (
    <Screen>
      <BoothLoader boothId={route.params.boothId}>
        {(booth) => (
          <ScreenContent>
            <SettingsDelivery booth={booth} />
            <PinSetting boothId={booth.id} kind="shutdown" isEnabled={booth.pinEnabled} />
            <PinSetting boothId={booth.id} kind="staff" isEnabled={booth.staffPinEnabled} />
            {!isOwner && <OwnerOnlyNotice />}
            <Text variant="caption" color="secondary" className="px-1">
              {strings.pin.footnote}
            </Text>
          </ScreenContent>
        )}
      </BoothLoader>
    </Screen>
  );
}
