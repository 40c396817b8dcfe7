import { systemClock } from '@boothline/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit, setGlobalOptions } from 'firebase-functions';

import { createExpoPushClient, type ExpoPushClient } from './adapters/expoPushClient';
import { createExpoPushService } from './adapters/expoPushService';
import type { Mailer } from './adapters/mailer';
import type { MediaStore } from './adapters/mediaStore';
import { createS3MediaStore } from './adapters/s3MediaStore';
import { createSmtpMailer } from './adapters/smtpMailer';
import { readConfiguration, SECRET_NAMES } from './configuration';
import { createFunctions } from './createFunctions';
import { readGalleryFiles } from './publicPages/galleryFiles';

setGlobalOptions({ secrets: SECRET_NAMES });

// Secrets are unavailable while a deployment loads this module. `onInit` precedes every handler.
let mailer: Mailer;
let pushClient: ExpoPushClient;
let mediaStore: MediaStore;
onInit(() => {
  const configuration = readConfiguration(process.env);
  const { SMTP_URL, MAIL_FROM, EXPO_PUSH_URL, EXPO_ACCESS_TOKEN } = configuration;
  mailer = createSmtpMailer({ url: SMTP_URL, from: MAIL_FROM });
  pushClient = createExpoPushClient({ url: EXPO_PUSH_URL, accessToken: EXPO_ACCESS_TOKEN });
  mediaStore = createS3MediaStore({
    endpoint: configuration.S3_ENDPOINT,
    region: configuration.S3_REGION,
    bucket: configuration.S3_BUCKET,
    accessKeyId: configuration.S3_ACCESS_KEY_ID,
    secretAccessKey: configuration.S3_SECRET_ACCESS_KEY,
    forcePathStyle: configuration.S3_FORCE_PATH_STYLE,
  });
});

const app = initializeApp();
const firestore = getFirestore(app);

export = createFunctions({
  firestore,
  auth: getAuth(app),
  loadGalleryFiles: () => readGalleryFiles(__dirname),
  mailer: { send: (mail) => mailer.send(mail) },
  push: createExpoPushService(
    { firestore, clock: systemClock },
    {
      sendMessages: (messages) => pushClient.sendMessages(messages),
      getReceipts: (ticketIds) => pushClient.getReceipts(ticketIds),
    },
  ),
  mediaStore: {
    put: (key, bytes, contentType) => mediaStore.put(key, bytes, contentType),
    getUrl: (key, ttlSec) => mediaStore.getUrl(key, ttlSec),
    delete: (key) => mediaStore.delete(key),
    getUploadUrl: (options) => mediaStore.getUploadUrl(options),
  },
  clock: systemClock,
});
