import { MINUTE_MS } from '@boothline/domain';
import { screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { pressButton, renderApp } from '../../testing/renderApp';

test.each([
  [false, 'Shut down 5 min ago'],
  [true, 'Last seen 5 min ago'],
])(
  'an offline booth with isConnectionLost %s reads "%s"',
  async (isConnectionLost, expectedText) => {
    const lastSeenAt = Date.now() - 5 * MINUTE_MS;
    const booth = createBooth({ online: false, state: 'offline', isConnectionLost, lastSeenAt });
    await renderApp({ booths: [booth] });
    await pressButton(/Last seen/);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
