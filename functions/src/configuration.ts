import { z } from 'zod';

const configurationSchema = z.object({
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    hostname: /./,
    error: 'must be set to an smtp:// or smtps:// URL',
  }),
  MAIL_FROM: z.string({ error: 'must be set to the sender address' }).includes('@'),
});
export type Configuration = z.infer<typeof configurationSchema>;

/** The variables that come from Secret Manager. */
export const SECRET_NAMES: (keyof Configuration)[] = ['SMTP_URL'];

/** Throws an error that names each missing or malformed variable, without its value. */
export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const result = configurationSchema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`Invalid server configuration: ${problems.join('; ')}`);
}
