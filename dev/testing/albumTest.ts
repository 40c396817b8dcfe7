import { getCollectionPath, getOrganizationPath } from '@boothline/domain';
import type { DocumentData } from 'firebase-admin/firestore';

import { createTestEvent, test as serverTest } from './serverTest';

export interface AlbumFixture {
  eventId: string;
  /** Saves the event again, with `fields` changed. */
  editEvent(fields: object): Promise<unknown>;
  getAlbum(): Promise<DocumentData | undefined>;
  /** Returns a whole collection of the organization, also one that only the server reads. */
  listDocuments(name: string): Promise<DocumentData[]>;
  /** Returns the keys of the organization's objects and unfinished multipart uploads. */
  listKeys(): Promise<string[]>;
}

/** The server's `test`, plus an event with an album that is in progress at the agent's booth. */
export const test = serverTest.extend<{ album: AlbumFixture }>({
  album: async ({ host, owner, agent }, use) => {
    const event = createTestEvent([agent.boothId], -1, 1);
    const { eventId } = await owner.call('saveEvent', event);
    const organizationPath = getOrganizationPath(owner.orgId);
    const albumRef = host.firestore.doc(`${getCollectionPath(owner.orgId, 'albums')}/${eventId}`);
    await use({
      eventId,
      editEvent: (fields) => owner.call('saveEvent', { ...event, id: eventId, ...fields }),
      getAlbum: async () => (await albumRef.get()).data(),
      async listDocuments(name) {
        const { docs } = await host.firestore.collection(`${organizationPath}/${name}`).get();
        return docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
      },
      listKeys: () => host.mediaStore.listKeys(`${organizationPath}/`),
    });
  },
});
