import { documentIdSchema, layoutSchema, templateNameSchema } from '@boothline/domain';
import { z } from 'zod';

import { createRandomId } from '../createRandomId';

/** docs/template-editor.md describes the format. Raise this with a migration in `draftFiles`. */
export const DRAFT_VERSION = 1;

const contentSchema = z.object({ name: templateNameSchema, layout: layoutSchema });
export type TemplateContent = z.infer<typeof contentSchema>;

export const draftSchema = z.object({
  version: z.literal(DRAFT_VERSION),
  templateId: documentIdSchema,
  draftId: documentIdSchema,
  /** The revision from which the draft began, or 0 for a new template. */
  baseRevision: z.int().min(0),
  /** The latest edit. */
  content: contentSchema,
  /** The content at the last Save, until the server has it. */
  pendingSave: contentSchema.nullable(),
  updatedAt: z.number(),
});
export type Draft = z.infer<typeof draftSchema>;

/** What the server needs in order to tell a conflict from a repeated save. */
export type DraftIdentity = Pick<Draft, 'templateId' | 'draftId' | 'baseRevision'>;

/** A save that the server stored as the separate template `copyId`. */
export const conflictSchema = z.object({
  kind: z.enum(['changed', 'deleted']),
  templateId: documentIdSchema,
  copyId: documentIdSchema,
  name: z.string(),
});
export type Conflict = z.infer<typeof conflictSchema>;

/** Without arguments, the identity of a new template. */
export function createDraftIdentity(
  templateId: string = createRandomId(),
  baseRevision = 0,
): DraftIdentity {
  return { templateId, draftId: createRandomId(), baseRevision };
}

export function hasSameContent(first: TemplateContent, second: TemplateContent): boolean {
  // Parsing puts the keys in the schema's order.
  const serializeContent = (content: TemplateContent): string =>
    JSON.stringify(contentSchema.safeParse(content).data ?? content);
  return serializeContent(first) === serializeContent(second);
}
