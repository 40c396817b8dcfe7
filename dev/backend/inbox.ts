import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { Mail } from '@boothline/functions';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './loopbackEnvironment';

export interface Inbox {
  smtpUrl: string;
  /** Returns the mail sent to `to`, or all mail, oldest first. */
  getEmails(to?: string): Mail[];
  stop(): Promise<void>;
}

/** Starts an SMTP server on loopback that keeps every message in memory. */
export async function startInbox(): Promise<Inbox> {
  const emails: Mail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) {
          emails.push({ to: address, subject, text, html: html || '' });
        }
        callback();
      }, callback);
    },
  });
  // Without a listener, a client that resets its connection would crash the process.
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));
  const server = smtpServer.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    getEmails: (to) => emails.filter((email) => !to || email.to === to.trim().toLowerCase()),
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
