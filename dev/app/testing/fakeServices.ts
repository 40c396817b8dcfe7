import {
  type Alert,
  type AlertPrefs,
  type Booth,
  type BoothMessage,
  type Command,
  type Event,
  hasOverlap,
  PAIRING_CODE_TTL_MS,
  type PrinterStatus,
  type Role,
  systemClock,
  type Template,
} from '@boothline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Membership } from '../../../src/services/auth/authService';
import type { Services } from '../../../src/services/createServices';
import type { DocumentMap, WithId } from '../../../src/services/subscription';
import { FakeDateTimeInput } from '../FakeDateTimeInput';
import { FakeMapSurface } from '../FakeMapSurface';
import { FakePushDevice } from '../fakePushDevice';
import { createFakeAlbumServices, type FakeAlbumOptions } from './fakeAlbumServices';
import { createFakeAccountServices, type FakeAccountOptions } from './fakeAccountServices';
import { FakeChatService } from './fakeChatService';
import { createFakeEventNightServices } from './fakeEventNightServices';
import { createFakeShopServices } from './fakeShopServices';
import { FakeSource } from './fakeSource';
import { createFakeTemplateServices } from './fakeTemplateServices';

function toDocumentMap<Data>(documents: WithId<Data>[]): DocumentMap<Data> {
  return Object.fromEntries(documents.map((document) => [document.id, document]));
}

export interface FakeServicesOptions extends FakeAccountOptions, FakeAlbumOptions {
  role?: Role;
  isSignedIn?: boolean;
  booths?: WithId<Booth>[];
  printerStatuses?: WithId<PrinterStatus>[];
  events?: WithId<Event>[];
  templates?: WithId<Template>[];
  alerts?: WithId<Alert>[];
  alertPrefs?: Partial<AlertPrefs>;
}

/** The app's services in memory. Tests drive `sources` and inspect the mocked writes. */
export function createFakeServices(options: FakeServicesOptions = {}) {
  const { role = 'owner', isSignedIn = true, booths = [], printerStatuses = [] } = options;
  const sources = {
    userId: new FakeSource(isSignedIn ? 'user1' : null),
    session: new FakeSource<Membership>({
      userId: 'user1',
      email: `${role}@example.com`,
      orgId: 'org1',
      role,
    }),
    organization: new FakeSource({ name: 'Golden Hour', ownerId: 'user1', createdAt: 0 }),
    booths: new FakeSource(toDocumentMap(booths)),
    printerStatuses: new FakeSource(toDocumentMap(printerStatuses)),
    latestCommand: new FakeSource<WithId<Command>[]>([]),
    alerts: new FakeSource(options.alerts ?? []),
    alertPrefs: new FakeSource(options.alertPrefs ?? null),
    latestRefresh: new FakeSource<WithId<Command>[]>([]),
    events: new FakeSource(options.events ?? []),
    messages: new FakeSource<WithId<BoothMessage>[]>([]),
    network: new FakeSource(true),
    foreground: new FakeSource(true),
  };

  function putBooth(booth: WithId<Booth>) {
    sources.booths.emit({ ...sources.booths.data, [booth.id]: booth });
  }

  async function markRead(isMatch: (alert: WithId<Alert>) => boolean) {
    sources.alerts.emit(
      sources.alerts.data.map((alert) =>
        isMatch(alert) ? { ...alert, readAt: Date.now() } : alert,
      ),
    );
  }

  const albumFakes = createFakeAlbumServices(options, sources.events);
  const templateFakes = createFakeTemplateServices(options.templates);
  const eventNightFakes = createFakeEventNightServices(sources.alerts);
  const chat = new FakeChatService();
  const shopFakes = createFakeShopServices(templateFakes.sources.templates);
  const pushDevice = new FakePushDevice();
  const services: Services = {
    ...albumFakes.services,
    ...eventNightFakes.services,
    ...templateFakes.services,
    chat,
    ...shopFakes.services,
    pushDevice,
    pushRegistration: { register: jest.fn(async () => {}), unregister: jest.fn(async () => {}) },
    MapSurface: FakeMapSurface,
    DateTimeInput: FakeDateTimeInput,
    photoLibrary: {
      pickImage: jest.fn(async () => ({
        uri: 'file:///picked.jpg',
        bytes: new Uint8Array(3),
        extension: 'jpg' as const,
        width: 800,
        height: 600,
      })),
      openSettings: jest.fn(async () => {}),
    },
    images: {
      uploadImage: jest.fn(async (purpose) => `organizations/org1/${purpose}/image1.jpg`),
      getImageUrl: jest.fn(async (key) => `https://media.example/${key}`),
    },
    events: {
      subscribeToEvent: (_orgId, eventId, observer) =>
        sources.events.select(
          (events) => events.find(({ id }) => id === eventId) ?? null,
          observer,
        ),
      subscribeToRange: jest.fn((_orgId, range, observer) =>
        sources.events.select(
          (events) => events.filter((event) => hasOverlap(event, range)),
          observer,
        ),
      ),
      subscribeToUpcoming: (_orgId, { now, boothId }, observer) =>
        sources.events.select(
          (events) =>
            events.filter(
              ({ endsAt, boothIds }) => endsAt > now && (!boothId || boothIds.includes(boothId)),
            ),
          observer,
        ),
      saveEvent: jest.fn(async (target, draft) => {
        const id = 'id' in target ? target.id : target.idempotencyKey;
        const others = sources.events.data.filter((event) => event.id !== id);
        sources.events.emit([...others, { ...draft, id, orgId: 'org1' }]);
        return id;
      }),
      deleteEvent: jest.fn(async (eventId) =>
        sources.events.emit(sources.events.data.filter(({ id }) => id !== eventId)),
      ),
    },
    messages: {
      subscribeToMessages: (_orgId, _boothId, observer) => sources.messages.subscribe(observer),
      sendMessage: jest.fn(async (_orgId, id, message) =>
        sources.messages.emit([{ ...message, id, status: 'sent', sentAt: Date.now() }]),
      ),
    },
    alerts: {
      subscribeToAlerts: (_session, count, observer) =>
        sources.alerts.select((alerts) => alerts.slice(0, count), observer),
      subscribeToUnreadAlerts: (_session, observer) =>
        sources.alerts.select((alerts) => alerts.filter(({ readAt }) => readAt === null), observer),
      subscribeToPrefs: (_session, observer) => sources.alertPrefs.subscribe(observer),
      markRead: jest.fn((_session, alertIds) => markRead(({ id }) => alertIds.includes(id))),
      markAllRead: jest.fn(() => markRead(() => true)),
      updatePrefs: jest.fn(async (_session, settings) =>
        sources.alertPrefs.emit({ ...sources.alertPrefs.data, ...settings }),
      ),
      setBoothMuted: jest.fn(async (_session, boothId, isMuted) =>
        sources.alertPrefs.emit({ mutedBoothIds: isMuted ? [boothId] : [] }),
      ),
    },
    auth: {
      requestSignInCode: jest.fn(async () => {}),
      signInWithCode: jest.fn(async () => sources.userId.emit('user1')),
      signOut: jest.fn(async () => sources.userId.emit(null)),
      subscribeToUserId: (onChange) => sources.userId.listen(onChange),
      subscribeToSession: (_userId, onChange) => sources.session.listen(onChange),
    },
    ...createFakeAccountServices(sources, options),
    booths: {
      subscribeToBooths: (_orgId, observer) => sources.booths.subscribe(observer),
      subscribeToPrinterStatuses: (_orgId, observer) => sources.printerStatuses.subscribe(observer),
      createPairingCode: jest.fn(async () => ({
        code: 'K7M4QX',
        expiresAt: Date.now() + PAIRING_CODE_TTL_MS,
        pairingId: 'pairing1',
      })),
      updateBooth: jest.fn(async (_session, boothId, settings) =>
        putBooth({ ...sources.booths.data[boothId], ...settings }),
      ),
      setPin: jest.fn(async (boothId, kind, pin) =>
        putBooth({
          ...sources.booths.data[boothId],
          [kind === 'staff' ? 'staffPinEnabled' : 'pinEnabled']: pin !== null,
        }),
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
      subscribeToLatestRefresh: (_orgId, _boothId, observer) =>
        sources.latestRefresh.subscribe(observer),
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
    eventNightSources: eventNightFakes.sources,
    albumSources: albumFakes.sources,
    shopSources: shopFakes.sources,
    templateSources: templateFakes.sources,
    files: templateFakes.files,
    chat,
    pushDevice,
    putBooth,
    setNetworkConnected(isConnected: boolean) {
      sources.booths.isDelivering = isConnected;
      sources.network.emit(isConnected);
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
