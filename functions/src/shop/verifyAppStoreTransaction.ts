import { X509Certificate } from 'node:crypto';

import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { PurchaseError } from './purchaseError';
import type { StoreSettings } from './storeSettings';
import { parsePayload, type VerifiedTransaction } from './verifiedTransaction';

/** Apple's roots also certify developers' keys. Only the App Store's chain has these extensions. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

const certificateSchema = z
  .string()
  .transform((text) => new X509Certificate(Buffer.from(text, 'base64')));
/** The third certificate is the sender's copy of the root, which proves nothing. */
const headerSchema = z.object({ x5c: z.tuple([certificateSchema, certificateSchema, z.string()]) });

function hasExtension({ raw }: X509Certificate, oid: string): boolean {
  const { extensions } = AsnConvert.parse(raw, Certificate).tbsCertificate;
  return extensions?.some(({ extnID }) => extnID === oid) ?? false;
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, time: number): boolean {
  return Date.parse(validFrom) <= time && time <= Date.parse(validTo);
}

/** Returns the payload of a JWS that the App Store signed, and the chain that certifies it. */
async function verifySignature(
  jws: string,
  roots: X509Certificate[],
): Promise<{ json: string; chain: X509Certificate[] }> {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const root = roots.find((candidate) => isIssuedBy(intermediate, candidate));
  if (!root || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c must be a chain to one of APP_STORE_ROOT_CERTIFICATES');
  }
  if (!hasExtension(leaf, LEAF_OID) || !hasExtension(intermediate, INTERMEDIATE_OID)) {
    throw new Error(`x5c must have the extensions ${LEAF_OID} and ${INTERMEDIATE_OID}`);
  }
  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  return { json: Buffer.from(payload).toString(), chain: [leaf, intermediate, root] };
}

/** Verifies a StoreKit 2 `JWSTransaction`. */
export async function verifyAppStoreTransaction(
  settings: StoreSettings,
  signedTransaction: string,
  orgId: string,
): Promise<VerifiedTransaction> {
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_ROOT_CERTIFICATES: roots } = settings;
  if (!bundleId || !roots) {
    const message = 'APP_STORE_BUNDLE_ID and APP_STORE_ROOT_CERTIFICATES must be set';
    throw new PurchaseError('purchasesUnavailable', message);
  }
  const { json, chain } = await verifySignature(signedTransaction, roots).catch((error: Error) => {
    throw new PurchaseError('purchaseInvalid', `signedTransaction is invalid: ${error.message}`);
  });

  const allowsSandbox = settings.APP_STORE_SANDBOX_ORG_IDS?.includes(orgId);
  const payloadSchema = z.object({
    bundleId: z.literal(bundleId),
    environment: z.enum(allowsSandbox ? ['Production', 'Sandbox'] : ['Production']),
    // A phone keeps a transaction for longer than the certificate that signed it is valid.
    signedDate: z
      .number()
      .refine(
        (time) => chain.every((certificate) => isValidAt(certificate, time)),
        'must be within the validity of every certificate',
      ),
    originalTransactionId: z.string().min(1),
    productId: z.string().min(1),
    revocationDate: z.number().optional(),
  });
  const { originalTransactionId, productId, revocationDate, signedDate } = parsePayload(
    payloadSchema,
    json,
  );
  const status = revocationDate === undefined ? 'purchased' : 'revoked';
  return { transactionId: originalTransactionId, productId, status, signedAt: signedDate };
}
