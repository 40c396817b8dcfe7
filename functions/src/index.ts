// The workspace's exports, for hosts that supply their own dependencies. `main.ts` is deployed.
export type { Mail, Mailer } from './adapters/mailer';
export type {
  DownloadOptions,
  MediaStore,
  MultipartUpload,
  PartOptions,
  StoredPart,
  UploadOptions,
} from './adapters/mediaStore';
export type { PushService } from './adapters/pushService';
export {
  createS3Client,
  createS3MediaStore,
  type S3MediaStoreOptions,
} from './adapters/s3MediaStore';
export { createSmtpMailer } from './adapters/smtpMailer';
export type { AssistantService } from './assistant/assistantService';
export { guideAssistant } from './assistant/guideAssistant';
export { createFunctions } from './createFunctions';
export type { Dependencies } from './dependencies';
export type { PasskeyConfig, RelyingParty } from './passkeys/relyingParty';
export { PushTokenStore } from './push/pushTokenStore';
export { createPurchaseVerifier } from './shop/purchaseVerifier';
export { type StoreSettings, storeSettingsSchema } from './shop/storeSettings';
