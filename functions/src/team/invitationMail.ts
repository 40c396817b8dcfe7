import { DAY_MS, INVITATION_TTL_MS, type ReceivedInvitation } from '@boothline/domain';
import escapeHtml from 'escape-html';

import { renderMailHtml } from '../accounts/mailLayout';
import type { Mail } from '../adapters/mailer';

const VALIDITY = `The invitation expires in ${INVITATION_TTL_MS / DAY_MS} days.`;
const REASSURANCE = 'If you weren’t expecting it, you can ignore this email.';

/** `organizationName` is user input. It is reduced to one line, and escaped in the HTML part. */
export function createInvitationMail(
  to: string,
  { organizationName, ownerEmail }: Omit<ReceivedInvitation, 'id'>,
): Mail {
  const name = organizationName.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  const subject = `Join ${name} on Boothline`;
  const introduction = `${ownerEmail} has invited you to help run the photo booths of ${name}.`;
  const instruction = `Open the Boothline app, sign in as ${to}, and tap Join team.`;
  return {
    to,
    subject,
    text: `${introduction}\n\n${instruction}\n\n${VALIDITY} ${REASSURANCE}\n`,
    html: renderMailHtml(
      subject,
      `<p style="margin:0">${escapeHtml(introduction)}</p>
      <p style="margin:24px 0;padding:16px;background:#f3f4f6;border-radius:12px;font-weight:600">${escapeHtml(instruction)}</p>
      <p style="margin:0;color:#4b5563;font-size:14px">${VALIDITY} ${REASSURANCE}</p>`,
    ),
  };
}
