import { HOUR_MS } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createAlbum } from '../../../dev/app/testing/fakeAlbumServices';
import { createTemplate } from '../../../dev/app/testing/fakeTemplateServices';
import { createBooth, createEvent } from '../../../dev/app/testing/testDocuments';
import { openTab, pressButton, renderApp } from '../../testing/renderApp';

const SCREENS = [
  { tab: 'Fleet', path: [], ownerButtons: ['Add Booth'] },
  { tab: 'Fleet', path: [/Mirror 1/], ownerButtons: ['Edit'] },
  { tab: 'Fleet', path: ['Account'], ownerButtons: ['Company name', /Team/] },
  { tab: 'Calendar', path: [], ownerButtons: [/Add event/i] },
  { tab: 'Calendar', path: [/Wedding/], ownerButtons: ['Edit'] },
  { tab: 'Templates', path: [], ownerButtons: [/New template/i] },
  { tab: 'Templates', path: [/Garden/], ownerButtons: [/^Edit/, /Rename/, /Duplicate/, /Delete/] },
];

describe.each(['owner', 'staff'] as const)('%s', (role) => {
  test.each(SCREENS)(
    '$tab $path has $ownerButtons only for the owner',
    async ({ tab, path, ownerButtons }) => {
      const now = Date.now();
      await renderApp({
        role,
        booths: [createBooth({ name: 'Mirror 1' })],
        events: [createEvent({ name: 'Wedding', startsAt: now - HOUR_MS, endsAt: now + HOUR_MS })],
        album: createAlbum(),
        templates: [createTemplate({ name: 'Garden' })],
      });
      await openTab(tab);
      for (const name of path) await pressButton(name);

      const shownButtons = ownerButtons.filter(
        (name) => screen.queryAllByRole('button', { name }).length > 0,
      );
      expect(shownButtons).toEqual(role === 'owner' ? ownerButtons : []);
    },
  );
});
