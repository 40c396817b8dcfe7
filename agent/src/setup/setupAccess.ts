import type { BoothServices } from '../openBoothServices';
import { enterPin } from '../pin/enterPin';
import type { PinVerdict } from '../pin/pinVerifier';

/** What opens the setup page: the staff PIN, or where there is none, only the app. */
export type SetupRestriction = 'staffPin' | 'lock';

export interface SetupAccess {
  /** Returns null while anyone at the PC may use the setup page. */
  getRestriction(): SetupRestriction | null;
  /** Starts a timed unlock if `pin` is the staff PIN. The shutdown PIN counts as wrong. */
  submitStaffPin(pin: string): Promise<PinVerdict>;
}

export function createSetupAccess({ config, lock, pins }: BoothServices): SetupAccess {
  return {
    getRestriction() {
      if (lock.hasTimedUnlock()) return null;
      if (config.get()?.staffPinHash) return 'staffPin';
      return lock.isLocked() ? 'lock' : null;
    },
    submitStaffPin: (pin) => enterPin({ pins, lock }, pin, ['staff']),
  };
}
