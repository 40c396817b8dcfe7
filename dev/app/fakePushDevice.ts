import type { AlertPushData } from '@boothline/domain';

import type { PushDevice, PushPermission, PushToken } from '../../src/services/push/pushDevice';
import type { Unsubscribe } from '../../src/services/subscription';

/** Stands in for the phone's notifications. The development console shows what is sent to it. */
export class FakePushDevice implements PushDevice {
  permission: PushPermission = 'askable';
  /** The user's answer to the permission dialog. */
  answer: PushPermission = 'granted';
  settingsOpenCount = 0;
  private token: string | null = null;
  private readonly tapListeners = new Set<(data: AlertPushData) => void>();

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<PushPermission> {
    this.permission = this.answer;
    return this.permission;
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }

  async getToken(): Promise<PushToken> {
    this.token ??= `ExponentPushToken[${Math.random().toString(36).slice(2)}]`;
    return { token: this.token, platform: 'ios' };
  }

  async unregister(): Promise<void> {
    this.token = null;
  }

  subscribeToTaps(onTap: (data: AlertPushData) => void): Unsubscribe {
    this.tapListeners.add(onTap);
    return () => void this.tapListeners.delete(onTap);
  }

  tapNotification(data: AlertPushData): void {
    for (const onTap of this.tapListeners) onTap(data);
  }
}
