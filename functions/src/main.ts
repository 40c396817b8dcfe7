import { systemClock } from '@boothline/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onInit, setGlobalOptions } from 'firebase-functions';

import type { Mailer } from './adapters/mailer';
import { createSmtpMailer } from './adapters/smtpMailer';
import { readConfiguration, SECRET_NAMES } from './configuration';
import { createFunctions } from './createFunctions';

setGlobalOptions({ secrets: SECRET_NAMES });

// Secrets are unavailable while a deployment loads this module. `onInit` precedes every handler.
let mailer: Mailer;
onInit(() => {
  const { SMTP_URL, MAIL_FROM } = readConfiguration(process.env);
  mailer = createSmtpMailer({ url: SMTP_URL, from: MAIL_FROM });
});

const app = initializeApp();

export = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  mailer: { send: (mail) => mailer.send(mail) },
  clock: systemClock,
});
