import type { Clock } from '@boothline/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Mailer } from './adapters/mailer';
import type { MediaStore } from './adapters/mediaStore';
import type { PushService } from './adapters/pushService';
import type { AssistantService } from './assistant/assistantService';
import type { PasskeyConfig } from './passkeys/relyingParty';
import type { GalleryFiles } from './publicPages/galleryFiles';
import type { PurchaseVerifier } from './shop/purchaseVerifier';

/**
 * Everything that the functions use outside their own process. In production, only the
 * `BaseDependencies` exist before the first request.
 */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  assistant: AssistantService;
  loadGalleryFiles(): Promise<GalleryFiles>;
  mailer: Mailer;
  passkeyConfig: PasskeyConfig;
  purchaseVerifier: PurchaseVerifier;
  push: PushService;
  mediaStore: MediaStore;
  clock: Clock;
  /** The origin of album links, without a trailing slash. */
  readonly publicOrigin: string;
  /** The URL of the `completeUpload` function. */
  readonly uploadCompletionUrl: string;
}
