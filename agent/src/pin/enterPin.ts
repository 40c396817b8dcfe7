import { STAFF_UNLOCK_MINUTES, type PinKind } from '@boothline/domain';

import type { BoothServices } from '../openBoothServices';
import type { PinVerdict } from './pinVerifier';

/** Verifies `pin`, and starts a timed unlock if it is the staff PIN. */
export async function enterPin(
  { pins, lock }: Pick<BoothServices, 'pins' | 'lock'>,
  pin: string,
  acceptedKinds: PinKind[],
): Promise<PinVerdict> {
  const verdict = await pins.verifyPin(pin, acceptedKinds);
  if (verdict === 'staff') lock.extendTimedUnlock(STAFF_UNLOCK_MINUTES);
  return verdict;
}
