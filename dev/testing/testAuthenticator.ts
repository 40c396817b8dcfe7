import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

import { EXPO_PORT } from '../launcher/ports';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const ATTESTED_DATA = 0x40;
const AAGUID_BYTE_COUNT = 16;

const computeDigest = (data) => createHash('sha256').update(data).digest();
const encodeBase64Url = (bytes) => Buffer.from(bytes).toString('base64url');

/** One ES256 credential in software. Like a synced passkey, it reports a counter of 0. */
export class TestAuthenticator {
  origin = `http://localhost:${EXPO_PORT}`;
  isUserVerified = true;
  attestationFormat = 'none';
  keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  userHandle = '';
  private readonly credentialId = randomBytes(16);

  createCredential({ challenge, rp, user }) {
    this.userHandle = user.id;
    const { x, y } = this.keyPair.publicKey.export({ format: 'jwk' });
    // COSE: kty EC2, alg ES256, crv P-256, then the coordinates.
    const coseKey = new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x, 'base64url')],
      [-3, Buffer.from(y, 'base64url')],
    ]);
    const authData = Buffer.concat([
      this.createAuthenticatorData(rp.id, ATTESTED_DATA),
      Buffer.alloc(AAGUID_BYTE_COUNT),
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map([
      ['fmt', this.attestationFormat],
      ['attStmt', new Map()],
      ['authData', authData],
    ]);
    return {
      id: encodeBase64Url(this.credentialId),
      response: {
        clientDataJSON: encodeBase64Url(this.createClientData('webauthn.create', challenge)),
        attestationObject: encodeBase64Url(isoCBOR.encode(attestation)),
      },
    };
  }

  getCredential({ challenge, rpId }) {
    const clientData = this.createClientData('webauthn.get', challenge);
    const authenticatorData = this.createAuthenticatorData(rpId);
    const signedData = Buffer.concat([authenticatorData, computeDigest(clientData)]);
    return {
      id: encodeBase64Url(this.credentialId),
      response: {
        clientDataJSON: encodeBase64Url(clientData),
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(sign('sha256', signedData, this.keyPair.privateKey)),
        userHandle: this.userHandle,
      },
    };
  }

  private createClientData(type, challenge) {
    return JSON.stringify({ type, challenge, origin: this.origin });
  }

  private createAuthenticatorData(rpId, extraFlags = 0) {
    const flags = USER_PRESENT | (this.isUserVerified ? USER_VERIFIED : 0) | extraFlags;
    return Buffer.concat([computeDigest(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  }
}

export async function addTestPasskey(operator, authenticator = new TestAuthenticator()) {
  const credential = authenticator.createCredential(
    await operator.call('startPasskeyRegistration', {}),
  );
  await operator.call('finishPasskeyRegistration', { name: 'Phone', credential });
  return authenticator;
}
