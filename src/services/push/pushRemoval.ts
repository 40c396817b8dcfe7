import type { Services } from '../createServices';

const PENDING_REMOVAL_KEY = 'pendingPushRemoval';

type PushServices = Pick<Services, 'pushDevice' | 'storage'>;

/** Invalidates the push token if a sign-out has not managed to yet. */
export async function completePushRemoval({ pushDevice, storage }: PushServices): Promise<void> {
  if ((await storage.getItem(PENDING_REMOVAL_KEY)) === null) return;
  await pushDevice.unregister();
  await storage.removeItem(PENDING_REMOVAL_KEY);
}

/** Android needs a network to invalidate a token, so the intent is stored until that succeeds. */
export async function requestPushRemoval(services: PushServices): Promise<void> {
  await services.storage.setItem(PENDING_REMOVAL_KEY, 'true');
  await completePushRemoval(services);
}

/** A new registration takes the token over, so an earlier sign-out must no longer invalidate it. */
export function cancelPushRemoval({ storage }: Pick<Services, 'storage'>): Promise<void> {
  return storage.removeItem(PENDING_REMOVAL_KEY);
}
