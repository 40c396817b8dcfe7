import { MINUTE_MS, SIGN_IN_CODE_TTL_MS } from '@boothline/domain';

import type { Mail } from '../adapters/mailer';

const INSTRUCTION = 'Enter this code in the Boothline app to sign in.';
const VALIDITY = `It works once and expires in ${SIGN_IN_CODE_TTL_MS / MINUTE_MS} minutes.`;
const REASSURANCE = 'If you didn’t ask for it, you can ignore this email.';

/** `code` consists of digits, so it needs no HTML escaping. */
export function createSignInMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Boothline sign-in code`,
    text: `${INSTRUCTION}\n\n${code}\n\n${VALIDITY} ${REASSURANCE}\n`,
    html: `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Your Boothline sign-in code</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f3f4f6;color:#111827;font:16px/1.5 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
  <table role="presentation" align="center" width="100%" style="max-width:440px;background:#ffffff;border-radius:16px">
    <tr><td style="padding:32px">
      <h1 style="margin:0 0 8px;font-size:22px">Sign in to Boothline</h1>
      <p style="margin:0">${INSTRUCTION}</p>
      <p style="margin:24px 0;padding:16px;background:#f3f4f6;border-radius:12px;text-align:center;font:700 32px/1.25 Menlo,Consolas,monospace;letter-spacing:8px">${code}</p>
      <p style="margin:0;color:#4b5563;font-size:14px">${VALIDITY} ${REASSURANCE}</p>
    </td></tr>
  </table>
</body>
</html>`,
  };
}
