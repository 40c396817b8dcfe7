import type { Alert, Booth, PrinterStatus } from '@boothline/domain';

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
