import { type Clock, systemClock } from '@boothline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { type ActivityService, createActivityService } from './activity/activityService';
import { type AlbumService, createAlbumService } from './albums/albumService';
import type { MediaSharing } from './albums/mediaSharing';
import { type AlertService, createAlertService } from './alerts/alertService';
import { type AuthService, createAuthService } from './auth/authService';
import { type BoothService, createBoothService } from './booths/boothService';
import { type BulkService, createBulkService } from './bulk/bulkService';
import { type CommandService, createCommandService } from './commands/commandService';
import { type ConnectionService, createConnectionService } from './connection/connectionService';
import { createDeviceMonitor, type DeviceMonitor } from './connection/deviceMonitor';
import type { DateTimeInput } from './events/dateTimeInput';
import { createEventService, type EventService } from './events/eventService';
import type { FirebaseClient } from './firebase/firebaseClient';
import { type ChatService, createChatService } from './help/chatService';
import { createImageService, type ImageService } from './images/imageService';
import type { PhotoLibrary } from './images/photoLibrary';
import type { MapSurface } from './map/mapSurface';
import { createMessageService, type MessageService } from './messages/messageService';
import {
  createOrganizationService,
  type OrganizationService,
} from './organization/organizationService';
import type { PasskeyDevice } from './passkeys/passkeyDevice';
import { createPasskeyService, type PasskeyService } from './passkeys/passkeyService';
import type { PushDevice } from './push/pushDevice';
import { createPushRegistration, type PushRegistration } from './push/pushRegistration';
import { createTeamService, type TeamService } from './team/teamService';
import type { Billing } from './shop/billing';
import { createShopService, type ShopService } from './shop/shopService';
import { createStatsService, type StatsService } from './stats/statsService';
import type { FileStore } from './templates/fileStore';
import { createTemplateService, type TemplateService } from './templates/templateService';

export type KeyValueStorage = Pick<
  typeof AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** The parts that need native code, which the entry point hands in. */
export interface PhoneAdapters {
  pushDevice: PushDevice;
  passkeyDevice: PasskeyDevice;
  photoLibrary: PhotoLibrary;
  fileStore: FileStore;
  billing: Billing;
  mediaSharing: MediaSharing;
  DateTimeInput: DateTimeInput;
  MapSurface: MapSurface;
}

/** Everything that the app needs from outside: the backend and the phone. */
export interface Services extends PhoneAdapters {
  activity: ActivityService;
  albums: AlbumService;
  alerts: AlertService;
  auth: AuthService;
  booths: BoothService;
  bulk: BulkService;
  chat: ChatService;
  commands: CommandService;
  connection: ConnectionService;
  events: EventService;
  images: ImageService;
  messages: MessageService;
  organization: OrganizationService;
  passkeys: PasskeyService;
  team: TeamService;
  pushRegistration: PushRegistration;
  shop: ShopService;
  stats: StatsService;
  templates: TemplateService;
  device: DeviceMonitor;
  deviceClock: Clock;
  storage: KeyValueStorage;
}

export function createServices(firebase: FirebaseClient, adapters: PhoneAdapters): Services {
  return {
    ...adapters,
    activity: createActivityService(firebase),
    albums: createAlbumService(firebase),
    alerts: createAlertService(firebase),
    auth: createAuthService(firebase),
    booths: createBoothService(firebase),
    bulk: createBulkService(firebase),
    chat: createChatService(firebase),
    commands: createCommandService(firebase),
    connection: createConnectionService(firebase),
    events: createEventService(firebase),
    images: createImageService(firebase),
    messages: createMessageService(firebase),
    organization: createOrganizationService(firebase),
    passkeys: createPasskeyService(firebase, adapters.passkeyDevice),
    team: createTeamService(firebase),
    pushRegistration: createPushRegistration(firebase, adapters.pushDevice),
    shop: createShopService(firebase),
    stats: createStatsService(firebase),
    templates: createTemplateService(firebase),
    device: createDeviceMonitor(),
    deviceClock: systemClock,
    storage: AsyncStorage,
  };
}
