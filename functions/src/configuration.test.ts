import { expect, test } from 'vitest';

import { readConfiguration } from './configuration';

const VALID = {
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Boothline <a@example.com>',
  EXPO_PUSH_URL: 'https://push.example.com',
  EXPO_ACCESS_TOKEN: 'token',
  S3_ENDPOINT: 'https://storage.example.com',
  S3_REGION: 'eu-west-1',
  S3_BUCKET: 'media',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
  PUBLIC_ORIGIN: 'https://albums.example.com',
  UPLOAD_COMPLETION_URL: 'https://functions.example.com/completeUpload',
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

test.each(['http://push.example.com', 'https://push.example.com/api', 'push.example.com'])(
  'refuses EXPO_PUSH_URL %s',
  (url) =>
    expect(() => readConfiguration({ ...VALID, EXPO_PUSH_URL: url })).toThrow('EXPO_PUSH_URL'),
);

test('accepts EXPO_PUSH_URL without TLS on loopback', () => {
  const environment = { ...VALID, EXPO_PUSH_URL: 'http://127.0.0.1:4000' };

  expect(readConfiguration(environment)).toEqual(environment);
});

test.each(['ASSISTANT_MODEL', 'ASSISTANT_API_KEY'])('ASSISTANT_URL requires %s', (name) => {
  const environment = {
    ...VALID,
    ASSISTANT_URL: 'http://127.0.0.1:4000/v1/chat/completions',
    ASSISTANT_MODEL: 'model',
    ASSISTANT_API_KEY: 'key',
  };

  expect(readConfiguration(environment)).toEqual(environment);
  expect(() => readConfiguration({ ...environment, [name]: undefined })).toThrow(name);
});
