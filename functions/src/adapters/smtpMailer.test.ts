import { expect, test } from 'vitest';

import { getConnectionOptions } from './smtpMailer';

test.each([
  ['smtp://mail.example.com', true],
  ['smtp://mail.example.com?requireTLS=false&ignoreTLS=true', true],
  ['smtp://localhost.example.com', true],
  ['smtp://localhost', false],
  ['smtp://127.0.0.1:2525', false],
  ['smtp://[::1]:2525', false],
])('%s has requireTLS %s', (url, expected) => {
  expect(getConnectionOptions(url).requireTLS).toBe(expected);
});

test('smtps uses implicit TLS, with decoded credentials', () => {
  expect(getConnectionOptions('smtps://a%40example.com:p%2Fw@mail.example.com')).toMatchObject({
    host: 'mail.example.com',
    port: 465,
    secure: true,
    auth: { user: 'a@example.com', pass: 'p/w' },
  });
});
