import { generateKeyPairSync, type KeyObject, randomUUID, sign } from 'node:crypto';

import type { StoreTransaction } from '@boothline/domain';
import { type StoreSettings, storeSettingsSchema } from '@boothline/functions';
import cors from 'cors';
import express, { Router } from 'express';
import { KJUR } from 'jsrsasign';
import { z } from 'zod';

const APP_ID = 'com.example.boothline';
/** The extensions by which Apple marks its intermediate and its signing certificate. */
export const MARKER_OIDS = {
  intermediate: '1.2.840.113635.100.6.2.1',
  leaf: '1.2.840.113635.100.6.11.1',
};
type MarkerOids = Partial<typeof MARKER_OIDS>;
const LEAF_NAME = 'Test signer';

const receiptSchema = z.object({
  platform: z.enum(['ios', 'android']),
  productId: z.string(),
  transactionId: z.string(),
});
export type FakeReceipt = z.infer<typeof receiptSchema>;

interface Signer {
  name: string;
  privateKey: KeyObject;
  /** Base64 DER. */
  certificate: string;
}

function createSigner(name: string, issuer?: Signer, markerOid?: string): Signer {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: String(publicKey.export({ type: 'spki', format: 'pem' })),
    ext: [
      { extname: 'basicConstraints', cA: name !== LEAF_NAME },
      ...(markerOid ? [{ extname: markerOid, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: String((issuer?.privateKey ?? privateKey).export({ type: 'pkcs8', format: 'pem' })),
  });
  return { name, privateKey, certificate: certificate.getPEM().replace(/-----.*?-----|\s/g, '') };
}

interface StoreKeys extends Record<'root' | 'intermediate' | 'leaf', Signer> {
  play: { publicKey: KeyObject; privateKey: KeyObject };
}

function createKeys(markerOids: MarkerOids): StoreKeys {
  const root = createSigner('Test root');
  const intermediate = createSigner('Test intermediate', root, markerOids.intermediate);
  const leaf = createSigner(LEAF_NAME, intermediate, markerOids.leaf);
  return { root, intermediate, leaf, play: generateKeyPairSync('rsa', { modulusLength: 2048 }) };
}

function encodeJson(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signs transactions in both stores' formats, with keys that it generates on first use. */
export class FakeStore {
  private generatedKeys?: StoreKeys;

  constructor(private readonly markerOids: MarkerOids = MARKER_OIDS) {}

  private get keys(): StoreKeys {
    return (this.generatedKeys ??= createKeys(this.markerOids));
  }

  /** The settings under which the production verifier trusts this store. */
  getSettings(): StoreSettings {
    const playKey = this.keys.play.publicKey.export({ type: 'spki', format: 'der' });
    return storeSettingsSchema.parse({
      APP_STORE_BUNDLE_ID: APP_ID,
      APP_STORE_ROOT_CERTIFICATES: this.keys.root.certificate,
      PLAY_PACKAGE_NAME: APP_ID,
      PLAY_PUBLIC_KEY: playKey.toString('base64'),
    });
  }

  /** `fields` replace those of the signed payload. */
  signTransaction(receipt: FakeReceipt, fields: object = {}): StoreTransaction {
    const { platform, productId, transactionId } = receipt;
    const { root, intermediate, leaf, play } = this.keys;
    if (platform === 'android') {
      const purchaseData = JSON.stringify({
        packageName: APP_ID,
        productId,
        purchaseTime: Date.now(),
        purchaseState: 0,
        purchaseToken: transactionId,
        ...fields,
      });
      const signature = sign('sha1', Buffer.from(purchaseData), play.privateKey);
      return { platform, purchaseData, signature: signature.toString('base64') };
    }

    const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate);
    const payload = {
      transactionId: randomUUID(),
      originalTransactionId: transactionId,
      bundleId: APP_ID,
      productId,
      type: 'Non-Consumable',
      environment: 'Production',
      signedDate: Date.now(),
      ...fields,
    };
    const content = `${encodeJson({ alg: 'ES256', x5c })}.${encodeJson(payload)}`;
    const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' } as const;
    const signature = sign('sha256', Buffer.from(content), key).toString('base64url');
    return { platform, signedTransaction: `${content}.${signature}` };
  }

  /** `POST /transactions` signs the receipts that `FakeBilling` keeps. */
  createRouter(): Router {
    return Router()
      .use(cors(), express.json())
      .post('/transactions', ({ body }, response) => {
        const receipts = receiptSchema.array().safeParse(body).data;
        if (!receipts) return void response.status(400).send('The body must be a list of receipts');
        response.json(receipts.map((receipt) => this.signTransaction(receipt)));
      });
  }
}
