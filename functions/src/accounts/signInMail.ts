import { MINUTE_MS, SIGN_IN_CODE_TTL_MS } from '@boothline/domain';

import type { Mail } from '../adapters/mailer';
import { renderMailHtml } from './mailLayout';

const INSTRUCTION = 'Enter this code in the Boothline app to sign in.';
const VALIDITY = `It works once and expires in ${SIGN_IN_CODE_TTL_MS / MINUTE_MS} minutes.`;
const REASSURANCE = 'If you didn’t ask for it, you can ignore this email.';

/** `code` consists of digits, so it needs no HTML escaping. */
export function createSignInMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Boothline sign-in code`,
    text: `${INSTRUCTION}\n\n${code}\n\n${VALIDITY} ${REASSURANCE}\n`,
    html: renderMailHtml(
      'Sign in to Boothline',
      `<p style="margin:0">${INSTRUCTION}</p>
      <p style="margin:24px 0;padding:16px;background:#f3f4f6;border-radius:12px;text-align:center;font:700 32px/1.25 Menlo,Consolas,monospace;letter-spacing:8px">${code}</p>
      <p style="margin:0;color:#4b5563;font-size:14px">${VALIDITY} ${REASSURANCE}</p>`,
    ),
  };
}
