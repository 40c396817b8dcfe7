import { z } from 'zod';

import { CallableError } from '../requests/errors';

export interface RelyingParty {
  /** The domain that passkeys are bound to. */
  id: string;
  /** The accepted values of `clientDataJSON.origin`. */
  origins: string[];
  /** `TEAMID.bundle.identifier` */
  iosAppId?: string;
  androidApp?: { packageName: string; certificateFingerprints: string[] };
}

export interface PasskeyConfig {
  /** Returns null if the deployment has no passkeys. */
  getRelyingParty(): RelyingParty | null;
}

const FINGERPRINT_PATTERN = '[0-9A-F]{2}(:[0-9A-F]{2}){31}';

export const PASSKEY_VARIABLE_SCHEMAS = {
  PASSKEY_IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be TEAMID.bundle.identifier')
    .optional(),
  PASSKEY_ANDROID_APP: z
    .string()
    .regex(
      new RegExp(`^[\\w.]+(,${FINGERPRINT_PATTERN})+$`, 'i'),
      'must be the package name and its SHA-256 certificate fingerprints, separated by commas',
    )
    .optional(),
};

interface PasskeyVariables {
  PUBLIC_ORIGIN: string;
  PASSKEY_IOS_APP_ID?: string;
  PASSKEY_ANDROID_APP?: string;
}

/** Android reports the hash of the app's signing certificate in place of a web origin. */
function getAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url');
  return `android:apk-key-hash:${hash}`;
}

/** The domain is that of `PUBLIC_ORIGIN`, which serves the association files. */
export function createRelyingParty(variables: PasskeyVariables): RelyingParty | null {
  const { PUBLIC_ORIGIN, PASSKEY_IOS_APP_ID: iosAppId, PASSKEY_ANDROID_APP } = variables;
  const [packageName, ...fingerprints] = PASSKEY_ANDROID_APP?.split(',') ?? [];
  if (!iosAppId && !packageName) return null;

  const id = new URL(PUBLIC_ORIGIN).hostname;
  const certificateFingerprints = fingerprints.map((fingerprint) => fingerprint.toUpperCase());
  return {
    id,
    origins: [...(iosAppId ? [`https://${id}`] : []), ...fingerprints.map(getAndroidOrigin)],
    iosAppId,
    androidApp: packageName ? { packageName, certificateFingerprints } : undefined,
  };
}

export function requireRelyingParty(passkeyConfig: PasskeyConfig): RelyingParty {
  const relyingParty = passkeyConfig.getRelyingParty();
  if (!relyingParty) throw new CallableError('passkeysUnavailable', 'No passkey app is configured');
  return relyingParty;
}
