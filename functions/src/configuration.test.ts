import { expect, test } from 'vitest';

import { readConfiguration } from './configuration';

const VALID = {
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Boothline <a@example.com>',
  EXPO_PUSH_URL: 'https://push.example.com',
  EXPO_ACCESS_TOKEN: 'token',
};

test('returns only the configuration variables', () => {
  expect(readConfiguration({ ...VALID, PATH: '/bin' })).toEqual(VALID);
});

test.each(Object.keys(VALID))('names %s when it is missing or empty', (name) => {
  expect(() => readConfiguration({ ...VALID, [name]: undefined })).toThrow(`${name} must be set`);
  expect(() => readConfiguration({ ...VALID, [name]: '' })).toThrow(`${name} must be set`);
});

test('does not reveal a malformed secret', () => {
  expect(() => readConfiguration({ ...VALID, SMTP_URL: 'https://u:secret@example.com' })).toThrow(
    /^Invalid server configuration: SMTP_URL must be set to an smtp:\/\/ or smtps:\/\/ URL$/,
  );
});
