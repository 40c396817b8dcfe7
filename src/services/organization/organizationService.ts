import { getOrganizationPath, type Organization } from '@boothline/domain';
import { doc } from 'firebase/firestore';

import type { FirebaseClient } from '../firebase/firebaseClient';
import { subscribeToDocument } from '../firebase/listeners';
import type { Observer, Unsubscribe } from '../subscription';

export interface OrganizationService {
  subscribeToOrganization(orgId: string, observer: Observer<Organization | null>): Unsubscribe;
}

export function createOrganizationService({ firestore }: FirebaseClient): OrganizationService {
  return {
    subscribeToOrganization: (orgId, observer) =>
      subscribeToDocument<Organization>(doc(firestore, getOrganizationPath(orgId)), observer),
  };
}
