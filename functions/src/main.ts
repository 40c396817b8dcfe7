import { systemClock } from '@boothline/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit, setGlobalOptions } from 'firebase-functions';

import { createExpoPushClient, type ExpoPushClient } from './adapters/expoPushClient';
import { createExpoPushService } from './adapters/expoPushService';
import type { Mailer } from './adapters/mailer';
import { createSmtpMailer } from './adapters/smtpMailer';
import { readConfiguration, SECRET_NAMES } from './configuration';
import { createFunctions } from './createFunctions';

setGlobalOptions({ secrets: SECRET_NAMES });

// Secrets are unavailable while a deployment loads this module. `onInit` precedes every handler.
let mailer: Mailer;
let pushClient: ExpoPushClient;
onInit(() => {
  const { SMTP_URL, MAIL_FROM, EXPO_PUSH_URL, EXPO_ACCESS_TOKEN } = readConfiguration(process.env);
  mailer = createSmtpMailer({ url: SMTP_URL, from: MAIL_FROM });
  pushClient = createExpoPushClient({ url: EXPO_PUSH_URL, accessToken: EXPO_ACCESS_TOKEN });
});

const app = initializeApp();
const firestore = getFirestore(app);

export = createFunctions({
  firestore,
  auth: getAuth(app),
  mailer: { send: (mail) => mailer.send(mail) },
  push: createExpoPushService(
    { firestore, clock: systemClock },
    {
      sendMessages: (messages) => pushClient.sendMessages(messages),
      getReceipts: (ticketIds) => pushClient.getReceipts(ticketIds),
    },
  ),
  clock: systemClock,
});
