import { z } from 'zod';

import { isLoopbackHost } from './adapters/loopback';
import { PASSKEY_VARIABLE_SCHEMAS } from './passkeys/relyingParty';
import { storeSettingsSchema } from './shop/storeSettings';

function isSecureUrl(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname } = new URL(text);
  return protocol === 'https:' || (protocol === 'http:' && isLoopbackHost(hostname));
}

function isSecureOrigin(text: string): boolean {
  return isSecureUrl(text) && new URL(text).pathname === '/';
}

export const secureOriginSchema = z.custom<string>(
  (value) => isSecureOrigin(String(value)),
  'must be set to an https:// URL without a path',
);

const configurationSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be set to an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string({ error: 'must be set to the sender address' }).includes('@'),
  ...PASSKEY_VARIABLE_SCHEMAS,
  ...storeSettingsSchema.shape,
  EXPO_PUSH_URL: secureOriginSchema,
  EXPO_ACCESS_TOKEN: z.string({ error: 'must be set to an Expo access token' }).min(1),
  S3_ENDPOINT: secureOriginSchema,
  S3_REGION: z.string({ error: "must be set to the bucket's region" }).min(1),
  S3_BUCKET: z.string({ error: "must be set to the bucket's name" }).min(1),
  S3_ACCESS_KEY_ID: z.string({ error: 'must be set to an access key ID' }).min(1),
  S3_SECRET_ACCESS_KEY: z.string({ error: 'must be set to a secret access key' }).min(1),
  S3_FORCE_PATH_STYLE: z.stringbool({ error: 'must be true or false' }).optional(),
  PUBLIC_ORIGIN: secureOriginSchema.transform((url) => new URL(url).origin),
  ASSISTANT_URL: z
    .string()
    .refine((url) => url === '' || isSecureUrl(url), 'must be an https:// URL')
    .optional(),
  ASSISTANT_MODEL: z.string().optional(),
  ASSISTANT_API_KEY: z.string().optional(),
  UPLOAD_COMPLETION_URL: z.custom<string>(
    (value) => isSecureUrl(String(value)),
    'must be set to the https:// URL of the completeUpload function',
  ),
});
export type Configuration = z.infer<typeof configurationSchema>;

/** The variables that come from Secret Manager. */
export const SECRET_NAMES: (keyof Configuration)[] = [
  'SMTP_URL',
  'EXPO_ACCESS_TOKEN',
  'S3_SECRET_ACCESS_KEY',
];

const completeConfigurationSchema = configurationSchema.refine(
  ({ ASSISTANT_URL, ASSISTANT_MODEL, ASSISTANT_API_KEY }) =>
    !ASSISTANT_URL || (ASSISTANT_MODEL && ASSISTANT_API_KEY),
  { path: ['ASSISTANT_URL'], error: 'requires ASSISTANT_MODEL and ASSISTANT_API_KEY' },
);

/** Throws an error that names each missing or malformed variable, without its value. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const result = completeConfigurationSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid server configuration: ${problems.join('; ')}`);
}
