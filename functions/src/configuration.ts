import { z } from 'zod';

import { isLoopbackHost } from './adapters/loopback';

function isSecureOrigin(text: string): boolean {
  if (!URL.canParse(text)) return false;
  const { protocol, hostname, pathname } = new URL(text);
  const isSecure = protocol === 'https:' || (protocol === 'http:' && isLoopbackHost(hostname));
  return isSecure && pathname === '/';
}

const configurationSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be set to an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string({ error: 'must be set to the sender address' }).includes('@'),
  EXPO_PUSH_URL: z.custom<string>(
    (value) => isSecureOrigin(String(value)),
    'must be set to an https:// URL without a path',
  ),
  EXPO_ACCESS_TOKEN: z.string({ error: 'must be set to an Expo access token' }).min(1),
});
export type Configuration = z.infer<typeof configurationSchema>;

/** The variables that come from Secret Manager. */
export const SECRET_NAMES: (keyof Configuration)[] = ['SMTP_URL', 'EXPO_ACCESS_TOKEN'];

/** Throws an error that names each missing or malformed variable, without its value. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const result = configurationSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid server configuration: ${problems.join('; ')}`);
}
