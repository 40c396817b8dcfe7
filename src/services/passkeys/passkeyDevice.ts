import type {
  PasskeyAssertion,
  PasskeyAttestation,
  PasskeyCreationOptions,
  PasskeyRequestOptions,
} from '@boothline/domain';

export type PasskeyDeviceErrorCode = 'passkeyMissing' | 'passkeyDuplicate' | 'passkeyFailed';

/** The phone's passkey prompts. Each resolves with null if the user dismisses it. */
export interface PasskeyDevice {
  /** The domain that this build is associated with, or null if the phone cannot use passkeys. */
  domain: string | null;
  /** Labels the passkeys that are created here. */
  name: string | undefined;
  createCredential(options: PasskeyCreationOptions): Promise<PasskeyAttestation | null>;
  getCredential(options: PasskeyRequestOptions): Promise<PasskeyAssertion | null>;
}
