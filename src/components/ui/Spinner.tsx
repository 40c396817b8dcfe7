import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { strings } from '../../locales/en';
import type { ColorToken } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';

export function Spinner({ color = 'primary' }: { color?: ColorToken }): ReactElement {
  return <ActivityIndicator color={usePalette()[color]} aria-label={strings.common.loading} />;
}
