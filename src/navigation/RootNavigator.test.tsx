import { Linking } from 'react-native';

import { createFakeServices } from '../../dev/app/testing/fakeServices';
import { applyChange, launchApp } from '../testing/renderApp';

test('a link whose event ID holds a slash requests a valid document ID', async () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener').mockClear();
  const fake = createFakeServices();
  const subscribeToEvent = jest.spyOn(fake.services.events, 'subscribeToEvent');
  await launchApp(fake);

  const [[, openUrl]] = addEventListener.mock.calls;
  await applyChange(() => openUrl({ url: 'boothline://events/a%2Fb' }));

  expect(subscribeToEvent.mock.calls[0][1]).toBe('a%2Fb');
});
