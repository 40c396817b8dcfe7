import type { AlertType } from '@boothline/domain';

import type { Tone } from '../../theme/tones';
import type { IconName } from '../ui/Icon';

export const ALERT_STYLES: Record<AlertType, { icon: IconName; tone: Tone }> = {
  paperLow: { icon: 'print', tone: 'warning' },
  paperRunOut: { icon: 'hourglass', tone: 'warning' },
  ribbonLow: { icon: 'film', tone: 'warning' },
  printerError: { icon: 'alert-circle', tone: 'danger' },
  softwareCrash: { icon: 'flash-off', tone: 'danger' },
  offline: { icon: 'cloud-offline', tone: 'neutral' },
};
