import { screen } from '@testing-library/react-native';

import { createClip } from '../../../dev/app/testing/fakeAlbumServices';
import { FakeVideoPlayer } from '../../../dev/app/testing/fakeVideoPlayer';
import { openEvent } from '../../testing/openEvent';
import { applyChange, chooseOption, getButton, pressButton } from '../../testing/renderApp';

const AUDIO_FIELDS = { kind: 'audio', contentType: 'audio/mp4' } as const;

async function openClip(clip = createClip()) {
  const fake = await openEvent({ clips: [clip] });
  await chooseOption('Guestbook');
  await pressButton(/message/);
  return fake;
}

test('a row says when and where its clip was recorded, and how long it is', async () => {
  await openEvent({ clips: [createClip()] });
  await chooseOption('Guestbook');
  expect(getButton(/Video message/)).toHaveTextContent(/20:15 · Mirror 10:42/);
});

test('a clip plays when it is opened', async () => {
  await openClip();
  expect(FakeVideoPlayer.latest).toMatchObject({
    url: 'https://media.example/clipOriginal',
    playing: true,
  });
});

test('an audio clip that has ended is ready to play again', async () => {
  await openClip(createClip(AUDIO_FIELDS));
  await pressButton('Forward 10 seconds');
  expect(screen.getByText('0:10')).toBeOnTheScreen();
  await applyChange(() => FakeVideoPlayer.latest.emit('playToEnd', {}));
  expect(screen.getByText('0:00')).toBeOnTheScreen();
  expect(getButton('Play')).toBeOnTheScreen();
});

test('Retry after a playback error signs a new address', async () => {
  const { services } = await openClip();
  services.albums.getMediaUrl.mockImplementation(
    () => new Promise((resolve) => setTimeout(resolve, 10, 'https://media.example/renewed')),
  );
  await applyChange(() => FakeVideoPlayer.latest.emit('statusChange', { status: 'error' }));
  await pressButton('Retry');
  await applyChange();
  expect(FakeVideoPlayer.latest.url).toBe('https://media.example/renewed');
});

test.each([
  ['an MP4 video', createClip(), 'saveToLibrary'],
  ['audio', createClip(AUDIO_FIELDS), 'shareFile'],
] as const)('Download of %s', async (_, clip, expectedMethod) => {
  const { services } = await openClip(clip);
  await pressButton('Download');
  expect(services.mediaSharing[expectedMethod]).toHaveBeenCalledTimes(1);
});

test('deleting the clip closes its player', async () => {
  await openClip();
  await pressButton('Delete');
  await pressButton('Delete this message');
  expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Download' })).toBeNull();
});
