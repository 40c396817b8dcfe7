import { containsTime } from '@boothline/domain';

import type { BoothServices } from '../openBoothServices';
import { enterPin } from '../pin/enterPin';
import type { PinVerdict } from '../pin/pinVerifier';

/** `lock` and `event` apply without a staff PIN, where only the app opens the setup page. */
export type SetupRestriction = 'staffPin' | 'lock' | 'event';

export interface SetupAccess {
  /** Returns null while anyone at the PC may use the setup page. */
  getRestriction(): SetupRestriction | null;
  /** Starts a timed unlock if `pin` is the staff PIN. The shutdown PIN counts as wrong. */
  submitStaffPin(pin: string): Promise<PinVerdict>;
}

export function createSetupAccess({ config, lock, pins, serverClock }: BoothServices): SetupAccess {
  return {
    getRestriction() {
      if (lock.isSetupUnlocked()) return null;
      if (config.get()?.staffPinHash) return 'staffPin';
      if (lock.isLocked()) return 'lock';
      const events = config.get()?.events ?? [];
      return events.some((event) => containsTime(event, serverClock.now())) ? 'event' : null;
    },
    submitStaffPin: (pin) => enterPin({ pins, lock }, pin, ['staff']),
  };
}
