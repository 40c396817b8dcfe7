import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useConnection';
import { playTapHaptic } from '../../services/haptics';
import { ListRow, type ListRowProps } from '../ui/List';
import { ErrorNotice } from '../ui/Notice';

interface SettingSwitchProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone'> {
  isOn: boolean;
  isReadOnly?: boolean;
  onSave(isOn: boolean): Promise<void>;
}

/** A row that saves as soon as it is switched, and shows a failure below itself. */
export function SettingSwitch({
  isOn,
  isReadOnly = false,
  onSave,
  ...rowProps
}: SettingSwitchProps): ReactElement {
  const save = useAction(onSave);
  const isDisabled = useIsOffline() || isReadOnly;

  function toggleSetting(): void {
    playTapHaptic();
    save.run(!isOn);
  }

  // The whole row is the control, so the switch itself only shows the value.
  const indicator = (
    <View aria-hidden pointerEvents="none">
      <Switch value={isOn} disabled={isDisabled} />
    </View>
  );

  return (
    <View>
      <Pressable
        role="switch"
        aria-label={rowProps.title}
        accessibilityHint={rowProps.detail}
        aria-checked={isOn}
        disabled={isDisabled}
        onPress={toggleSetting}
        className="active:bg-muted"
      >
        <ListRow {...rowProps} accessory={indicator} />
      </Pressable>
      {save.error && (
        <View className="px-4 pb-3">
          <ErrorNotice error={save.error} />
        </View>
      )}
    </View>
  );
}
