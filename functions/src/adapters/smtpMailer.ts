import { SECOND_MS } from '@boothline/domain';
import { createTransport } from 'nodemailer';

import { isLoopbackHost } from './loopback';
import type { Mailer } from './mailer';

/** Shorter than the 15 s for which the app waits, so that it can show the failure. */
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

interface ConnectionOptions {
  host: string;
  port: number;
  secure: boolean;
  requireTLS: boolean;
  auth?: { user: string; pass: string };
}

/** Ignores the query of `smtpUrl`, through which nodemailer would let TLS be turned off. */
export function getConnectionOptions(smtpUrl: string): ConnectionOptions {
  const { protocol, hostname, port, username, password } = new URL(smtpUrl);
  const host = hostname.replace(/^\[|\]$/g, '');
  const secure = protocol === 'smtps:';
  return {
    host,
    port: Number(port) || (secure ? 465 : 587),
    secure,
    requireTLS: !isLoopbackHost(hostname),
    ...(username && {
      auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
    }),
  };
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    ...getConnectionOptions(url),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
