import type { AlertPushData } from '@boothline/domain';

import type { Unsubscribe } from '../subscription';

/** `askable` means that the system dialog can be shown. After `denied`, only Settings helps. */
export type PushPermission = 'granted' | 'askable' | 'denied';

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

/** The phone's side of push notifications. */
export interface PushDevice {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Opens the app's page in the phone's settings. */
  openSettings(): Promise<void>;
  getToken(): Promise<PushToken>;
  /** Invalidates the token and removes the notifications on display. */
  unregister(): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToTaps(onTap: (data: AlertPushData) => void): Unsubscribe;
}
