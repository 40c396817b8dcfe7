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
import type { AssistantService } from './assistant/assistantService';
import { createAssistant, getAssistantSecretNames } from './assistant/assistantSettings';
import { type Configuration, readConfiguration, SECRET_NAMES } from './configuration';
import { createFunctions } from './createFunctions';
import { createRelyingParty } from './passkeys/relyingParty';
import { readGalleryFiles } from './publicPages/galleryFiles';
import { createPurchaseVerifier } from './shop/purchaseVerifier';

// Every function loads this whole bundle, which alone takes over half of the default 256 MiB.
// The default of 100 instances exceeds a new project's Cloud Run quota.
setGlobalOptions({
  secrets: [...SECRET_NAMES, ...getAssistantSecretNames(__dirname, process.env.GCLOUD_PROJECT)],
  memory: '512MiB',
  maxInstances: 10,
});

// Secrets are unavailable while a deployment loads this module. `onInit` precedes every handler.
let configuration: Configuration;
let assistant: AssistantService;
let mailer: Mailer;
let pushClient: ExpoPushClient;
let mediaStore: MediaStore;
onInit(() => {
  configuration = readConfiguration(process.env);
  const { SMTP_URL, MAIL_FROM, EXPO_PUSH_URL, EXPO_ACCESS_TOKEN } = configuration;
  assistant = createAssistant(configuration);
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
  assistant: { answerQuestion: (request) => assistant.answerQuestion(request) },
  loadGalleryFiles: () => readGalleryFiles(__dirname),
  mailer: { send: (mail) => mailer.send(mail) },
  passkeyConfig: { getRelyingParty: () => createRelyingParty(configuration) },
  purchaseVerifier: createPurchaseVerifier(() => configuration),
  push: createExpoPushService(
    { firestore, clock: systemClock },
    {
      sendMessages: (messages) => pushClient.sendMessages(messages),
      getReceipts: (ticketIds) => pushClient.getReceipts(ticketIds),
    },
  ),
  mediaStore: {
    put: (key, bytes, contentType) => mediaStore.put(key, bytes, contentType),
    getUrl: (key, ttlSec, options) => mediaStore.getUrl(key, ttlSec, options),
    has: (key) => mediaStore.has(key),
    get: (key) => mediaStore.get(key),
    getStream: (key) => mediaStore.getStream(key),
    delete: (key) => mediaStore.delete(key),
    deletePrefix: (prefix) => mediaStore.deletePrefix(prefix),
    getUploadUrl: (options) => mediaStore.getUploadUrl(options),
    beginMultipartUpload: (key, contentType) => mediaStore.beginMultipartUpload(key, contentType),
    getPartUploadUrl: (upload, options) => mediaStore.getPartUploadUrl(upload, options),
    listParts: (upload) => mediaStore.listParts(upload),
    completeMultipartUpload: (upload, parts) => mediaStore.completeMultipartUpload(upload, parts),
    abortMultipartUpload: (upload) => mediaStore.abortMultipartUpload(upload),
  },
  get publicOrigin() {
    return configuration.PUBLIC_ORIGIN;
  },
  get uploadCompletionUrl() {
    return configuration.UPLOAD_COMPLETION_URL;
  },
  clock: systemClock,
});
