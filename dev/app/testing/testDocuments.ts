import type { Alert, Booth, Event, PrinterStatus } from '@boothline/domain';

import type { WithId } from '../../../src/services/subscription';

export function createBooth(fields: Partial<WithId<Booth>> = {}): WithId<Booth> {
  return {
    id: 'booth1',
    orgId: 'org1',
    name: 'Mirror 1',
    agentVersion: '0.1.0',
    os: 'Windows 11',
    state: 'idle',
    online: true,
    lastSeenAt: Date.now(),
    restartDeadline: null,
    lat: null,
    lng: null,
    locatedAt: null,
    isConnectionLost: false,
    counterVisible: true,
    counterLabel: 'Prints',
    counterBaseline: 0,
    pinEnabled: false,
    staffPinEnabled: false,
    unlockedUntil: null,
    screen: null,
    isDisplayDown: false,
    lockEnforced: false,
    lockImageKey: null,
    pairedAt: Date.now(),
    pairingId: 'earlierPairing',
    ...fields,
  };
}

export function createPrinterStatus(fields: Partial<PrinterStatus> = {}): WithId<PrinterStatus> {
  return {
    id: fields.boothId ?? 'booth1',
    boothId: 'booth1',
    brand: 'DNP',
    model: 'DS620',
    paperPct: 64,
    ribbonPct: 63,
    remainingPrints: 256,
    totalPrints: 500,
    error: null,
    updatedAt: Date.now(),
    ...fields,
  };
}

export function createAlert(fields: Partial<WithId<Alert>> = {}): WithId<Alert> {
  return {
    id: 'alert1',
    userId: 'user1',
    boothId: 'booth1',
    type: 'paperLow',
    title: 'Mirror 1: paper low',
    message: '14% · 56 prints left',
    createdAt: Date.now(),
    readAt: null,
    clearedAt: null,
    ...fields,
  };
}

/** An event from 18:00 to 23:00 on the tests' date, in the zone of the test run. */
export function createEvent(fields: Partial<WithId<Event>> = {}): WithId<Event> {
  return {
    id: 'event1',
    orgId: 'org1',
    name: 'Garden Wedding',
    customerName: 'The bride',
    customerPhone: null,
    startsAt: new Date(2027, 5, 12, 18).getTime(),
    endsAt: new Date(2027, 5, 12, 23).getTime(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    boothIds: ['booth1'],
    address: null,
    notes: null,
    templateId: null,
    albumEnabled: true,
    ...fields,
  };
}
