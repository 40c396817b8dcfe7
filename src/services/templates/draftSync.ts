import { getImageNames, MINUTE_MS, SECOND_MS } from '@boothline/domain';

import type { ConnectionStore } from '../../stores/connectionStore';
import { type DraftStore, type SaveResult, setEntry } from '../../stores/draftStore';
import { ServiceError, hasErrorCode } from '../serviceError';
import type { Unsubscribe } from '../subscription';
import { withTimeout } from '../withTimeout';
import type { Draft, TemplateContent } from './draft';
import type { TemplateImages } from './templateImages';
import type { TemplateService } from './templateService';

export const SAVE_RETRY_DELAY_MS = 30 * SECOND_MS;
const SAVE_TIMEOUT_MS = MINUTE_MS;

interface DraftSyncDependencies {
  drafts: DraftStore;
  connection: ConnectionStore;
  templates: TemplateService;
  images: TemplateImages;
  /** Returns the images that saved templates use, which need no upload. */
  getStoredImageNames(): string[];
}

/** Whether the same request may succeed later without the operator changing anything. */
function isTransientError(error: Error): boolean {
  if (!(error instanceof ServiceError)) return true;
  return hasErrorCode(error, 'timeout', 'unreachable', 'uploadFailed', 'rateLimited');
}

/** Whether the draft's conflict copy has been edited since, so that the draft may not replace it. */
function isDraftIdTaken(error: Error): boolean {
  return error instanceof ServiceError && error.details.field === 'draftId';
}

/** Sends each pending save to the server, one at a time, whenever the app is online. */
export function startDraftSync(dependencies: DraftSyncDependencies): Unsubscribe {
  const { drafts, connection, templates, images, getStoredImageNames } = dependencies;
  const uploadedImageNames = new Set<string>();
  let isSaving = false;
  let isStopped = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function uploadAndSave(
    { templateId, draftId, baseRevision }: Draft,
    content: TemplateContent,
    storedImageNames: string[],
  ): Promise<SaveResult> {
    // The next user may have signed in, whose credentials a request would carry.
    const assertRunning = (): void => {
      if (isStopped) throw new Error(`The session ended during the save of ${templateId}`);
    };
    for (const imageName of getImageNames(content.layout)) {
      if (storedImageNames.includes(imageName)) continue;
      assertRunning();
      await images.uploadImage(imageName);
      uploadedImageNames.add(imageName);
    }
    assertRunning();
    const request = { id: templateId, draftId, baseRevision, ...content };
    return withTimeout(templates.saveTemplate(request), SAVE_TIMEOUT_MS);
  }

  async function saveDraft(draft: Draft, content: TemplateContent): Promise<void> {
    const storedImageNames = [...getStoredImageNames(), ...uploadedImageNames];
    const result = await uploadAndSave(draft, content, storedImageNames).catch((error: unknown) => {
      // The server removes the images that no template uses.
      if (hasErrorCode(error, 'templateImageMissing')) return uploadAndSave(draft, content, []);
      throw error;
    });
    if (!isStopped) drafts.completeSave(draft, content, result);
  }

  function retryTransientErrors(): void {
    const entries = Object.entries(drafts.getState().saveErrors);
    const saveErrors = Object.fromEntries(entries.filter(([, error]) => !isTransientError(error)));
    drafts.setState({ saveErrors });
  }

  function recordError({ templateId, pendingSave }: Draft, error: Error): void {
    const state = drafts.getState();
    if (isStopped || state.drafts[templateId]?.pendingSave !== pendingSave) return;
    if (isDraftIdTaken(error)) return drafts.renewDraftId(templateId);
    drafts.setState({ saveErrors: setEntry(state.saveErrors, templateId, error) });
    clearTimeout(retryTimer);
    retryTimer = setTimeout(retryTransientErrors, SAVE_RETRY_DELAY_MS);
  }

  function saveNextDraft(): void {
    if (isSaving || isStopped || connection.getState().status !== 'online') return;
    const state = drafts.getState();
    const draft = Object.values(state.drafts).find(
      ({ templateId, pendingSave }) => pendingSave && !state.saveErrors[templateId],
    );
    if (!draft?.pendingSave) return;
    isSaving = true;
    void saveDraft(draft, draft.pendingSave)
      .catch((error: Error) => recordError(draft, error))
      .then(() => {
        isSaving = false;
        saveNextDraft();
      });
  }

  const unsubscribeFromDrafts = drafts.subscribe(saveNextDraft);
  const unsubscribeFromConnection = connection.subscribe(({ status }, previous) => {
    if (status !== 'online' || previous.status === 'online') return;
    retryTransientErrors();
    saveNextDraft();
  });
  saveNextDraft();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribeFromDrafts();
    unsubscribeFromConnection();
  };
}
