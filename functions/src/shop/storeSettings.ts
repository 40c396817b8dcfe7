import { createPublicKey, type KeyObject, X509Certificate } from 'node:crypto';

import { z } from 'zod';

const appIdSchema = z.string().regex(/^[\w-]+(\.[\w-]+)+$/, 'must be like com.example.app');

function splitList(text: string): string[] {
  return text.split(',').map((value) => value.trim());
}

function parseCertificates(text: string): X509Certificate[] {
  return splitList(text).map((value) => new X509Certificate(Buffer.from(value, 'base64')));
}

function parsePublicKey(text: string): KeyObject {
  return createPublicKey({ key: Buffer.from(text, 'base64'), format: 'der', type: 'spki' });
}

function createParsedSchema<Value>(
  parse: (text: string) => Value,
  message: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });
}

/** A store whose variables are incomplete has its purchases refused. */
export const storeSettingsSchema = z
  .object({
    APP_STORE_BUNDLE_ID: appIdSchema,
    APP_STORE_ROOT_CERTIFICATES: createParsedSchema(
      parseCertificates,
      'must be base64 DER certificates, separated by commas',
    ),
    APP_STORE_SANDBOX_ORG_IDS: z.string().transform(splitList),
    PLAY_PACKAGE_NAME: appIdSchema,
    PLAY_PUBLIC_KEY: createParsedSchema(parsePublicKey, 'must be a base64 RSA public key'),
  })
  .partial();
export type StoreSettings = z.infer<typeof storeSettingsSchema>;
