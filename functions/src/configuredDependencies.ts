import { createExpoPushClient } from './adapters/expoPushClient';
import { createExpoPushService } from './adapters/expoPushService';
import { createS3MediaStore } from './adapters/s3MediaStore';
import { createSmtpMailer } from './adapters/smtpMailer';
import { createAssistant } from './assistant/assistantSettings';
import type { Configuration } from './configuration';
import type { Dependencies } from './dependencies';
import { createRelyingParty } from './passkeys/relyingParty';
import { createPurchaseVerifier } from './shop/purchaseVerifier';

/** The dependencies that need no configuration. `createFunctions` may read only these at once. */
export type BaseDependencies = Pick<
  Dependencies,
  'firestore' | 'auth' | 'clock' | 'loadGalleryFiles'
>;

export function createConfiguredDependencies(
  baseDependencies: BaseDependencies,
  configuration: Configuration,
): Omit<Dependencies, keyof BaseDependencies> {
  const pushClient = createExpoPushClient({
    url: configuration.EXPO_PUSH_URL,
    accessToken: configuration.EXPO_ACCESS_TOKEN,
  });
  return {
    assistant: createAssistant(configuration),
    mailer: createSmtpMailer({ url: configuration.SMTP_URL, from: configuration.MAIL_FROM }),
    mediaStore: createS3MediaStore({
      endpoint: configuration.S3_ENDPOINT,
      region: configuration.S3_REGION,
      bucket: configuration.S3_BUCKET,
      accessKeyId: configuration.S3_ACCESS_KEY_ID,
      secretAccessKey: configuration.S3_SECRET_ACCESS_KEY,
      forcePathStyle: configuration.S3_FORCE_PATH_STYLE,
    }),
    passkeyConfig: { getRelyingParty: () => createRelyingParty(configuration) },
    purchaseVerifier: createPurchaseVerifier(() => configuration),
    push: createExpoPushService(baseDependencies, pushClient),
    publicOrigin: configuration.PUBLIC_ORIGIN,
    uploadCompletionUrl: configuration.UPLOAD_COMPLETION_URL,
  };
}
