import { HOUR_MS } from '@boothline/domain';

import type { OperatorClient } from '../../dev/backend/operatorClient';

/** Saves an event that began an hour ago and lasts four more, unless `fields` differ. */
export function saveEvent(owner: OperatorClient, boothId: string, fields: object = {}) {
  return owner.call('saveEvent', {
    name: 'Garden Wedding',
    customerName: 'Rosewood Events',
    startsAt: new Date(Date.now() - HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() + 4 * HOUR_MS).toISOString(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    boothIds: [boothId],
    albumEnabled: true,
    ...fields,
  });
}
