import { z } from 'zod';

import { MINUTE_MS } from './time';

export const MAX_PASSKEYS_PER_USER = 10;
export const PASSKEY_NAME_MAX_LENGTH = 60;
export const PASSKEY_CHALLENGE_TTL_MS = 5 * MINUTE_MS;

/** Times are epoch milliseconds. */
export interface PasskeySummary {
  id: string;
  /** The phone on which the passkey was created. */
  name: string;
  createdAt: number;
  lastUsedAt: number | null;
}

/** The part of WebAuthn's `PublicKeyCredentialCreationOptionsJSON` that the server sends. */
export interface PasskeyCreationOptions {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
  excludeCredentials: { type: 'public-key'; id: string }[];
  authenticatorSelection: {
    residentKey: 'required';
    requireResidentKey: true;
    userVerification: 'required';
  };
  attestation: 'none';
  timeout: number;
}

/** Has no `allowCredentials`: the phone offers its discoverable credentials for `rpId`. */
export interface PasskeyRequestOptions {
  challenge: string;
  rpId: string;
  userVerification: 'required';
  timeout: number;
}

const BASE64URL_MAX_LENGTH = 16_384;
const base64UrlSchema = z
  .string()
  .max(BASE64URL_MAX_LENGTH)
  .regex(/^[\w-]+={0,2}$/);

export const passkeyAttestationSchema = z.object({
  id: base64UrlSchema,
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
});
export type PasskeyAttestation = z.infer<typeof passkeyAttestationSchema>;

export const passkeyAssertionSchema = z.object({
  id: base64UrlSchema,
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
    userHandle: base64UrlSchema,
  }),
});
export type PasskeyAssertion = z.infer<typeof passkeyAssertionSchema>;
