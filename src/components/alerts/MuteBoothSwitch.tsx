import type { ReactElement } from 'react';

import { useIsBoothMuted, useSaveBoothMuted } from '../../hooks/useAlertPrefs';
import { SettingSwitch } from '../layout/SettingSwitch';
import type { ListRowProps } from '../ui/List';

interface MuteBoothSwitchProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  boothId: string;
}

export function MuteBoothSwitch({ boothId, ...rowProps }: MuteBoothSwitchProps): ReactElement {
  return (
    <SettingSwitch
      {...rowProps}
      isOn={useIsBoothMuted(boothId)}
      onSave={useSaveBoothMuted(boothId)}
    />
  );
}
