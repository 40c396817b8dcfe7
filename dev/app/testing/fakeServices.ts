import {
  type Booth,
  type Command,
  PAIRING_CODE_TTL_MS,
  type PrinterStatus,
  type Role,
  systemClock,
} from '@boothline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Session } from '../../../src/services/auth/authService';
import type { Services } from '../../../src/services/createServices';
import type { DocumentMap, Observer, WithId } from '../../../src/services/subscription';

/** A value with listeners, which get the current one when they subscribe. */
export class FakeSource<Data> {
  readonly observers = new Set<Observer<Data>>();
  /** While false, listeners get nothing, as with an unreachable server. */
  isDelivering = true;

  constructor(public data: Data) {}

  subscribe(observer: Observer<Data>) {
    this.observers.add(observer);
    queueMicrotask(() => this.isDelivering && observer.onData(this.data, true));
    return () => void this.observers.delete(observer);
  }

  listen(onChange: (data: Data) => void) {
    return this.subscribe({ onData: onChange, onError: () => {} });
  }

  emit(data = this.data) {
    this.data = data;
    if (this.isDelivering) for (const observer of [...this.observers]) observer.onData(data, true);
  }

  fail(error: Error) {
    for (const observer of this.observers) observer.onError(error);
    this.observers.clear();
  }
}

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

function toDocumentMap<Data>(documents: WithId<Data>[]): DocumentMap<Data> {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

export interface FakeServicesOptions {
  role?: Role;
  isSignedIn?: boolean;
  booths?: WithId<Booth>[];
  printerStatuses?: WithId<PrinterStatus>[];
}

/** The app's services in memory. Tests drive `sources` and inspect the mocked writes. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const { role = 'owner', isSignedIn = true, booths = [], printerStatuses = [] } = options;
  const sources = {
    userId: new FakeSource(isSignedIn ? 'user1' : null),
    session: new FakeSource<Session | null>({
      userId: 'user1',
      email: `${role}@example.com`,
      orgId: 'org1',
      role,
    }),
    organization: new FakeSource({ name: 'Golden Hour', ownerId: 'user1', createdAt: 0 }),
    booths: new FakeSource(toDocumentMap(booths)),
    printerStatuses: new FakeSource(toDocumentMap(printerStatuses)),
    latestCommand: new FakeSource<WithId<Command>[]>([]),
    network: new FakeSource(true),
    foreground: new FakeSource(true),
  };

  function putBooth(booth: WithId<Booth>) {
    sources.booths.emit({ ...sources.booths.data, [booth.id]: booth });
  }

  const services: Services = {
    auth: {
      requestSignInCode: jest.fn(async () => {}),
      signInWithCode: jest.fn(async () => sources.userId.emit('user1')),
      signOut: jest.fn(async () => sources.userId.emit(null)),
      subscribeToUserId: (onChange) => sources.userId.listen(onChange),
      subscribeToSession: (_userId, onChange) => sources.session.listen(onChange),
    },
    organization: {
      subscribeToOrganization: (_orgId, observer) => sources.organization.subscribe(observer),
    },
    booths: {
      subscribeToBooths: (_orgId, observer) => sources.booths.subscribe(observer),
      subscribeToPrinterStatuses: (_orgId, observer) => sources.printerStatuses.subscribe(observer),
      createPairingCode: jest.fn(async () => ({
        code: 'K7M4QX',
        expiresAt: Date.now() + PAIRING_CODE_TTL_MS,
        pairingId: 'pairing1',
      })),
      updateBooth: jest.fn(async (_orgId, boothId, settings) =>
        putBooth({ ...sources.booths.data[boothId], ...settings }),
      ),
      deleteBooth: jest.fn(async (boothId) =>
        sources.booths.emit(
          toDocumentMap(Object.values(sources.booths.data).filter(({ id }) => id !== boothId)),
        ),
      ),
    },
    commands: {
      subscribeToLatestCommand: (_orgId, _boothId, observer) =>
        sources.latestCommand.subscribe(observer),
      sendCommand: jest.fn(async (_orgId, command) =>
        sources.latestCommand.emit([
          { ...command, id: 'command1', payload: {}, status: 'pending', createdAt: Date.now() },
        ]),
      ),
    },
    connection: {
      reconnect: jest.fn(async () => queueMicrotask(() => sources.booths.emit())),
      fetchServerTime: jest.fn(async () => Date.now()),
    },
    device: {
      subscribeToNetwork: (onChange) => sources.network.listen(onChange),
      subscribeToForeground(onChange) {
        const observer = { onData: onChange, onError: () => {} };
        sources.foreground.observers.add(observer);
        return () => void sources.foreground.observers.delete(observer);
      },
    },
    deviceClock: systemClock,
    storage: AsyncStorage,
  };

  return {
    services: jest.mocked(services),
    sources,
    putBooth,
    setNetworkConnected(isConnected: boolean) {
      sources.booths.isDelivering = isConnected;
      sources.network.emit(isConnected);
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
