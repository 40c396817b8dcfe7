import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { playTapHaptic } from '../../services/haptics';
import { ListRow, type ListRowProps } from './List';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'tone' | 'isDisabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  function toggleSwitch(): void {
    playTapHaptic();
    onChange(!isOn);
  }

  // The whole row is the control, so the switch itself only shows the value.
  const indicator = (
    <View aria-hidden pointerEvents="none">
      <Switch value={isOn} disabled={isDisabled} />
    </View>
  );

  return (
    <Pressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.detail}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={toggleSwitch}
      className="active:bg-muted"
    >
      <ListRow {...rowProps} accessory={indicator} />
    </Pressable>
  );
}
