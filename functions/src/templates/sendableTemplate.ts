import {
  canSendLayout,
  getSlotArrangement,
  type RemoteTemplate,
  type Template,
  TEMPLATE_URL_TTL_SEC,
  type TemplateFile,
} from '@boothline/domain';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';

import { type AgentCredentials, readAsAgent } from '../agentApi/agentToken';
import { getCollection } from '../database/references';
import type { Dependencies } from '../dependencies';
import { AgentError, CallableError } from '../requests/errors';

export interface TemplateKey {
  orgId: string;
  templateId: string;
}

export async function requireSendableTemplate(
  firestore: Firestore,
  { orgId, templateId }: TemplateKey,
): Promise<Template<Timestamp>> {
  const template = (
    await getCollection(firestore, orgId, 'templates').doc(templateId).get()
  ).data();
  const details = { field: 'templateId' };
  if (!template) {
    throw new CallableError('templateNotFound', `Template ${templateId} does not exist`, details);
  }
  if (!canSendLayout(template.layout)) {
    throw new CallableError('templateHasNoSlot', `Template ${templateId} has no slot`, details);
  }
  return template;
}

/** Returns the latest revision. An agent asks before each download, so its URLs are never stale. */
export async function getRemoteTemplate(
  { firestore, mediaStore }: Dependencies,
  templateId: string,
  credentials: AgentCredentials,
): Promise<RemoteTemplate> {
  const templateRef = getCollection(firestore, credentials.orgId, 'templates').doc(templateId);
  const [snapshot] = await readAsAgent(firestore, credentials, [templateRef]);
  const template = snapshot.data();
  if (!template || !canSendLayout(template.layout)) {
    throw new AgentError(
      'templateNotFound',
      `Template ${templateId} does not exist or has no slot`,
    );
  }

  async function signFile({ key, sha256 }: TemplateFile): Promise<RemoteTemplate['overlay']> {
    return { url: await mediaStore.getUrl(key, TEMPLATE_URL_TTL_SEC), sha256 };
  }
  const { name, revision, layout, overlay, sheet } = template;
  return {
    templateId,
    revision,
    name,
    ...getSlotArrangement(layout),
    layout,
    overlay: await signFile(overlay),
    sheet: sheet && (await signFile(sheet)),
  };
}
