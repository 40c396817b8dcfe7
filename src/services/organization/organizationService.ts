import { DELETION_CONFIRMATION, getOrganizationPath, type Organization } from '@boothline/domain';
import { doc, updateDoc } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { rethrowAsServiceError } from '../firebase/firebaseErrors';
import { subscribeToDocument } from '../firebase/listeners';
import type { Observer, Unsubscribe } from '../subscription';

export interface OrganizationService {
  subscribeToOrganization(orgId: string, observer: Observer<Organization | null>): Unsubscribe;
  renameOrganization(orgId: string, name: string): Promise<void>;
  /** For a user without an organization. */
  createOrganization(): Promise<void>;
  /** Deletes the user and, for an owner, the organization. The server then ends the session. */
  requestDeletion(): Promise<void>;
}

export function createOrganizationService({
  firestore,
  callFunction,
}: FirebaseClient): OrganizationService {
  return {
    subscribeToOrganization: (orgId, observer) =>
      subscribeToDocument<Organization>(doc(firestore, getOrganizationPath(orgId)), observer),
    renameOrganization: (orgId, name) =>
      updateDoc(doc(firestore, getOrganizationPath(orgId)), { name }).catch(rethrowAsServiceError),
    async createOrganization() {
      await callFunction('createOrganization', {});
    },
    async requestDeletion() {
      await callFunction('requestDeletion', { confirmation: DELETION_CONFIRMATION });
    },
  };
}
