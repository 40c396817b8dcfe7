import type { GuideId } from '@boothline/domain/src/help';

import type { IconName } from '../ui/Icon';

export const GUIDE_ICONS: Record<GuideId, IconName> = {
  'first-booth': 'camera',
  'dslrbooth-lumabooth': 'desktop',
  'self-built-booths': 'construct',
  'dnp-printers': 'print',
  'citizen-printers': 'print',
  'printer-errors': 'warning',
  alerts: 'notifications',
  events: 'calendar',
  'event-night': 'moon',
  'booth-controls': 'power',
  lock: 'lock-closed',
  pins: 'keypad',
  offline: 'cloud-offline',
  templates: 'color-palette',
  albums: 'images',
  uploads: 'cloud-upload',
  guestbook: 'mic',
  stats: 'stats-chart',
  team: 'people',
  account: 'person-circle',
};
