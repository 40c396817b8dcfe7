import { expect, test } from 'vitest';

import { createInvitationMail } from './invitationMail';

function createMail(organizationName: string) {
  return createInvitationMail('staff@example.com', {
    organizationName,
    ownerEmail: 'owner@example.com',
  });
}

test.each(['\r\n', '\n', '\u2028', '\u0085'])('the line break %j becomes a space', (lineBreak) => {
  const { subject, text } = createMail(`Booths${lineBreak}Bcc: other@example.com`);

  expect(subject).toBe('Join Booths Bcc: other@example.com on Boothline');
  expect(text).toContain('Booths Bcc: other@example.com');
});

test('markup in the company name stays text', () => {
  const { html } = createMail('<a href="x">Booths</a>');

  expect(html).not.toContain('<a ');
  expect(html).toContain('&lt;a href=&quot;x&quot;&gt;Booths&lt;/a&gt;');
});
