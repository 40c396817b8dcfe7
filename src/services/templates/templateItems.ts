import type { Template } from '@boothline/domain';

import type { DraftState, SavedContent } from '../../stores/draftStore';
import type { DocumentMap } from '../subscription';
import { createDraftIdentity, type Draft, type DraftIdentity, type TemplateContent } from './draft';

/** A template as this phone shows it: the draft if there is one, or else the saved version. */
export interface TemplateItem extends TemplateContent {
  id: string;
  updatedAt: number;
  status: 'saved' | 'draft' | 'pending' | 'failed';
  /** Null until the server has the template. */
  saved: SavedContent | null;
  draft: Draft | null;
  saveError: Error | null;
}

type LocalState = Pick<DraftState, 'drafts' | 'saveErrors' | 'recentSaves'>;

function getStatus(draft: Draft | null, saveError: Error | null): TemplateItem['status'] {
  if (!draft) return 'saved';
  if (!draft.pendingSave) return 'draft';
  return saveError ? 'failed' : 'pending';
}

/** Returns the most recently changed first. */
export function listTemplateItems(
  templates: DocumentMap<Template>,
  { drafts, saveErrors, recentSaves }: LocalState,
): TemplateItem[] {
  const ids = Object.keys({ ...templates, ...recentSaves, ...drafts });
  const items = ids.flatMap((id): TemplateItem[] => {
    const recentSave = recentSaves[id];
    const isListenerBehind = recentSave && recentSave.revision > (templates[id]?.revision ?? 0);
    const saved = isListenerBehind ? recentSave : (templates[id] ?? null);
    const draft = drafts[id] ?? null;
    const latest = draft ? { ...draft.content, updatedAt: draft.updatedAt } : saved;
    if (!latest) return [];
    const { name, layout, updatedAt } = latest;
    const saveError = saveErrors[id] ?? null;
    const status = getStatus(draft, saveError);
    return [{ id, name, layout, updatedAt, status, saved, draft, saveError }];
  });
  return items.sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Returns the identity of the item's draft, or of a new draft from its saved revision. */
export function getDraftIdentity({ id, draft, saved }: TemplateItem): DraftIdentity {
  return draft ?? createDraftIdentity(id, saved?.revision);
}
