import type { Clock } from '@boothline/domain';
import { createStore, type StoreApi } from 'zustand';

import { createRandomId } from '../services/createRandomId';
import {
  type Conflict,
  type Draft,
  DRAFT_VERSION,
  type DraftIdentity,
  hasSameContent,
  type TemplateContent,
} from '../services/templates/draft';
import type { DraftFiles, StoredDrafts } from '../services/templates/draftFiles';

/** Content that the server has confirmed. */
export interface SavedContent extends TemplateContent {
  revision: number;
  updatedAt: number;
}

export interface DraftState {
  /** By `templateId`. */
  drafts: Record<string, Draft>;
  /** By `copyId`, until dismissed. */
  conflicts: Record<string, Conflict>;
  /** Why a draft's pending save failed, by `templateId`. */
  saveErrors: Record<string, Error>;
  /** Saves that the listener may not have delivered yet, by `templateId`. */
  recentSaves: Record<string, SavedContent>;
  /** Whether the last write of a draft to the phone failed. */
  hasWriteFailed: boolean;
}

export interface SaveResult {
  templateId: string;
  revision: number;
  conflict: Conflict['kind'] | null;
}

/** One user's drafts. Each change is written to the phone at once. */
export interface DraftStore extends StoreApi<DraftState> {
  load(stored: StoredDrafts): void;
  /** Keeps `content` on the phone. An earlier Save stays pending with its own content. */
  editDraft(identity: DraftIdentity, content: TemplateContent): void;
  /** Keeps `content` on the phone, and queues it for the server. */
  requestSave(identity: DraftIdentity, content: TemplateContent): void;
  discardDraft(templateId: string): void;
  /** Gives the draft a new `draftId`, so that a conflict makes another copy. */
  renewDraftId(templateId: string): void;
  /** Records that the server stored `sent`. Edits made since then stay a draft. */
  completeSave(identity: DraftIdentity, sent: TemplateContent, result: SaveResult): void;
  dismissConflict(copyId: string): void;
}

/** Returns `record` with `key` set, or removed if `value` is null. */
export function setEntry<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value | null,
): Record<string, Value> {
  const entries = Object.entries(record).filter(([otherKey]) => otherKey !== key);
  return Object.fromEntries(value === null ? entries : [...entries, [key, value]]);
}

export function createDraftStore(files: DraftFiles, clock: Clock): DraftStore {
  const store = createStore<DraftState>(() => ({
    drafts: {},
    conflicts: {},
    saveErrors: {},
    recentSaves: {},
    hasWriteFailed: false,
  }));

  function setDraft(templateId: string, draft: Draft | null): void {
    store.setState(({ drafts }) => ({ drafts: setEntry(drafts, templateId, draft) }));
    files.writeDraft(templateId, draft).then(
      () => store.setState({ hasWriteFailed: false }),
      () => store.setState({ hasWriteFailed: true }),
    );
  }

  function putDraft(
    { templateId, draftId, baseRevision }: DraftIdentity,
    content: TemplateContent,
    pendingSave: TemplateContent | null,
  ): void {
    const header = { version: DRAFT_VERSION, templateId, draftId, baseRevision } as const;
    setDraft(templateId, { ...header, content, pendingSave, updatedAt: clock.now() });
  }

  function clearSaveError(templateId: string): void {
    store.setState(({ saveErrors }) => ({ saveErrors: setEntry(saveErrors, templateId, null) }));
  }

  function setConflict(copyId: string, conflict: Conflict | null): void {
    store.setState(({ conflicts }) => ({ conflicts: setEntry(conflicts, copyId, conflict) }));
    files.writeConflict(copyId, conflict).catch(console.warn);
  }

  return {
    ...store,

    load: ({ drafts, conflicts }) =>
      store.setState({
        drafts: Object.fromEntries(drafts.map((draft) => [draft.templateId, draft])),
        conflicts: Object.fromEntries(conflicts.map((conflict) => [conflict.copyId, conflict])),
      }),

    editDraft: (identity, content) =>
      putDraft(
        identity,
        content,
        store.getState().drafts[identity.templateId]?.pendingSave ?? null,
      ),

    requestSave(identity, content) {
      putDraft(identity, content, content);
      clearSaveError(identity.templateId);
    },

    discardDraft(templateId) {
      setDraft(templateId, null);
      clearSaveError(templateId);
    },

    renewDraftId(templateId) {
      const draft = store.getState().drafts[templateId];
      if (draft) setDraft(templateId, { ...draft, draftId: createRandomId() });
    },

    completeSave({ templateId, draftId }, sent, { templateId: savedId, revision, conflict }) {
      const saved = { ...sent, revision, updatedAt: clock.now() };
      store.setState(({ recentSaves }) => ({ recentSaves: setEntry(recentSaves, savedId, saved) }));
      if (conflict)
        setConflict(savedId, { kind: conflict, templateId, copyId: savedId, name: sent.name });

      const draft = store.getState().drafts[templateId];
      if (draft?.draftId !== draftId || draft.pendingSave !== sent) return;
      const isFinished = hasSameContent(draft.content, sent);
      setDraft(templateId, isFinished ? null : { ...draft, pendingSave: null });
    },

    dismissConflict: (copyId) => setConflict(copyId, null),
  };
}
