import { type Clock, systemClock } from '@boothline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { type AuthService, createAuthService } from './auth/authService';
import { type BoothService, createBoothService } from './booths/boothService';
import { type CommandService, createCommandService } from './commands/commandService';
import { type ConnectionService, createConnectionService } from './connection/connectionService';
import { createDeviceMonitor, type DeviceMonitor } from './connection/deviceMonitor';
import type { FirebaseClient } from './firebase/firebaseClient';
import {
  createOrganizationService,
  type OrganizationService,
} from './organization/organizationService';

export type KeyValueStorage = Pick<
  typeof AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'
>;

/** Everything that the app needs from outside: the backend and the phone. */
export interface Services {
  auth: AuthService;
  booths: BoothService;
  commands: CommandService;
  connection: ConnectionService;
  organization: OrganizationService;
  device: DeviceMonitor;
  deviceClock: Clock;
  storage: KeyValueStorage;
}

export function createServices(firebase: FirebaseClient): Services {
  return {
    auth: createAuthService(firebase),
    booths: createBoothService(firebase),
    commands: createCommandService(firebase),
    connection: createConnectionService(firebase),
    organization: createOrganizationService(firebase),
    device: createDeviceMonitor(),
    deviceClock: systemClock,
    storage: AsyncStorage,
  };
}
