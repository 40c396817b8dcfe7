import { randomUUID } from 'node:crypto';

import { getCollectionPath, type LayoutInput, layoutSchema } from '@boothline/domain';
import sharp from 'sharp';

import type { OperatorClient } from '../backend/operatorClient';
import type { TestHost } from './testHost';

export const TEST_SLOT = {
  id: 'photo',
  type: 'slot',
  x: 100,
  y: 100,
  width: 400,
  height: 300,
} as const;
export const TEST_TEXT = {
  id: 'title',
  type: 'text',
  text: 'Just married',
  font: 'serif',
  fontSize: 80,
  color: '#000000',
  x: 100,
  y: 1000,
  width: 400,
  height: 200,
} as const;

/** A red strip with one slot. */
export function createTestLayout(fields: Partial<LayoutInput> = {}) {
  return layoutSchema.parse({
    version: 1,
    format: '2x6',
    background: { color: '#ff0000' },
    layers: [TEST_SLOT],
    ...fields,
  });
}

/** A `saveTemplate` request from a new draft. */
export function createSaveRequest(fields = {}) {
  const ids = { id: randomUUID(), draftId: randomUUID() };
  return { ...ids, baseRevision: 0, name: 'Garden', layout: createTestLayout(), ...fields };
}

export async function addTemplate(owner: OperatorClient, fields = {}) {
  return (await owner.call('saveTemplate', createSaveRequest(fields))).templateId;
}

export async function getTemplate(host: TestHost, { orgId }: OperatorClient, templateId: string) {
  const templates = host.firestore.collection(getCollectionPath(orgId, 'templates'));
  return (await templates.doc(templateId).get()).data();
}

export function createSolidImage(background: string, width = 40, height = 40) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns `[red, green, blue, alpha]`. */
export async function readPixel(image: Uint8Array | string, left: number, top: number) {
  const pixel = sharp(image).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.ensureAlpha().raw().toBuffer())];
}
