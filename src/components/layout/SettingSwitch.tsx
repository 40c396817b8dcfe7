import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useIsAppOffline } from '../../hooks/useConnection';
import { ErrorNotice } from '../ui/Notice';
import { SwitchRow, type SwitchRowProps } from '../ui/SwitchRow';

interface SettingSwitchProps extends Omit<SwitchRowProps, 'isDisabled' | 'onChange'> {
  isReadOnly?: boolean;
  onSave(isOn: boolean): Promise<void>;
}

/** A row that saves as soon as it is switched, and shows a failure below itself. */
export function SettingSwitch({
  isReadOnly = false,
  onSave,
  ...rowProps
}: SettingSwitchProps): ReactElement {
  const save = useAction(onSave);
  const isOffline = useIsAppOffline();
  return (
    <View>
      <SwitchRow {...rowProps} isDisabled={isOffline || isReadOnly} onChange={save.run} />
      {save.error && (
        <View className="px-4 pb-3">
          <ErrorNotice error={save.error} />
        </View>
      )}
    </View>
  );
}
