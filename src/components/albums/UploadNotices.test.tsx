import { screen } from '@testing-library/react-native';

import { createBooth } from '../../../dev/app/testing/testDocuments';
import { openEvent } from '../../testing/openEvent';
import { pressButton, renderApp } from '../../testing/renderApp';

async function openBooth(uploadFields: object) {
  const uploads = { waitingCount: 0, refusedCount: 0, refusedFiles: [], ...uploadFields };
  await renderApp({ booths: [createBooth({ uploads })] });
  await pressButton(/Mirror 1/);
}

test('the confirmation of Shutdown warns of waiting uploads', async () => {
  await openBooth({ waitingCount: 12 });
  expect(screen.getByText('12 files waiting to upload')).toBeOnTheScreen();
  await pressButton('Shutdown');
  expect(screen.getByText(/album stays incomplete/)).toBeOnTheScreen();
});

test('Event Detail names a file that its booth refused', async () => {
  const refusedFiles = [{ fileName: 'a.jpg', reason: 'truncated' as const }];
  const uploads = { waitingCount: 0, refusedCount: 1, refusedFiles };
  await openEvent({ booths: [createBooth({ uploads })] });
  expect(screen.getByText('a.jpg: incomplete or damaged')).toBeOnTheScreen();
});

test('a refused file is named with its reason', async () => {
  await openBooth({
    refusedCount: 1,
    refusedFiles: [{ fileName: '写真.JPG', reason: 'tooLarge' }],
  });
  expect(screen.getByText('写真.JPG: too large')).toBeOnTheScreen();
});
