import { z } from 'zod';

import { documentIdSchema } from '../documentId';
import type { SignedUpload } from '../image';
import { createLineSchema } from '../text';
import { type Layout, layoutSchema, type TemplateSize } from './layout';
import {
  TEMPLATE_IMAGE_MAX_BYTES,
  templateImageNameSchema,
  templateKeySchema,
} from './templateKeys';

export const TEMPLATE_NAME_MAX_LENGTH = 60;
export const MAX_TEMPLATES_PER_ORGANIZATION = 500;
export const SEND_TEMPLATE_MAX_BOOTH_COUNT = 100;
export const TEMPLATE_URL_BATCH_SIZE = 100;

export const templateNameSchema = createLineSchema(TEMPLATE_NAME_MAX_LENGTH);

export interface TemplateFile {
  key: string;
  sha256: string;
}

/** `organizations/{orgId}/templates/{id}` */
export interface Template<Time = number> {
  orgId: string;
  name: string;
  size: TemplateSize;
  layout: Layout;
  /** 1 when created. Each save that changes something adds 1. */
  revision: number;
  /** The draft that wrote this revision. */
  draftId: string;
  /** A JPEG at half the print's size, with sample photos. Each revision has its own key. */
  previewKey: string;
  /** The PNG with transparent photo slots. */
  overlay: TemplateFile;
  /** For a strip: the overlay twice, on a 4x6 sheet. */
  sheet: TemplateFile | null;
  /** Every stored object that the template uses. */
  objectKeys: string[];
  source: 'own' | 'shop';
  shopItemId: string | null;
  createdAt: Time;
  updatedAt: Time;
}

export type TemplateDeliveryFailure =
  /** A newer template was sent to the booth first. */
  | 'superseded'
  /** The template was deleted, or lost its last photo slot, first. */
  | 'templateUnavailable'
  /** `errorText` says why. */
  | 'boothError';

/** `organizations/{orgId}/templateDeliveries/{id}`. Its `sendTemplate` command has the same ID. */
export interface TemplateDelivery<Time = number> {
  templateId: string;
  templateName: string;
  boothId: string;
  /** Shared by the deliveries of one `sendTemplate` call. */
  sendId: string;
  status: 'queued' | 'delivered' | 'failed';
  failure: TemplateDeliveryFailure | null;
  /** In an operator's words. */
  errorText: string | null;
  createdBy: string;
  createdAt: Time;
  updatedAt: Time;
}

export const TEMPLATE_REQUEST_SCHEMAS = {
  saveTemplate: z.object({
    /** For a new template, a random value. */
    id: documentIdSchema,
    /**
     * A random value other than `id`, constant while one draft is edited. A draft never conflicts
     * with its own saves, so a request whose response was lost can be repeated, even with changes.
     */
    draftId: documentIdSchema,
    /** The revision from which the draft began, or 0 for a new template. */
    baseRevision: z.int().min(0),
    name: templateNameSchema,
    layout: layoutSchema,
  }),
  deleteTemplate: z.object({ templateId: documentIdSchema }),
  sendTemplate: z.object({
    templateId: documentIdSchema,
    boothIds: z
      .array(documentIdSchema)
      .min(1)
      .max(SEND_TEMPLATE_MAX_BOOTH_COUNT)
      .transform((boothIds) => [...new Set(boothIds)]),
    /** A random value. Repeating a request with the same one sends nothing more. */
    sendId: documentIdSchema,
  }),
  createTemplateImageUpload: z.object({
    imageName: templateImageNameSchema,
    byteCount: z.int().min(1).max(TEMPLATE_IMAGE_MAX_BYTES),
  }),
  getTemplateUrls: z.object({
    keys: z.array(templateKeySchema).min(1).max(TEMPLATE_URL_BATCH_SIZE),
  }),
};

export interface TemplateResponses {
  /**
   * With a `conflict`, the draft was stored as a separate template whose ID is `draftId`, and the
   * template `id` was left as it was.
   */
  saveTemplate: { templateId: string; revision: number; conflict: 'changed' | 'deleted' | null };
  deleteTemplate: Record<string, never>;
  /** In the order of `boothIds`. */
  sendTemplate: { deliveryIds: string[] };
  createTemplateImageUpload: SignedUpload & { key: string };
  /** In the order of `keys`. They are valid for `TEMPLATE_URL_TTL_SEC`. */
  getTemplateUrls: { urls: string[] };
}

export const TEMPLATE_ERROR_CODES = [
  'templateNotFound',
  'templateHasNoSlot',
  'templateLimitReached',
  /** `field` names an image that was never uploaded, or has been removed as unused. */
  'templateImageMissing',
  /** `field` names an image that is not a readable JPEG or PNG. */
  'templateImageInvalid',
  /** `field` names a text with a character that its font lacks. */
  'templateTextUnsupported',
] as const;
