import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Modal } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { createPhotos } from '../../../dev/app/testing/fakeAlbumServices';
import { createEvent } from '../../../dev/app/testing/testDocuments';
import { MEDIA_PAGE_SIZE } from '../../hooks/useAlbum';
import { ServiceError } from '../../services/serviceError';
import { openEvent } from '../../testing/openEvent';
import {
  advanceTime,
  applyChange,
  chooseOption,
  getButton,
  pressButton,
} from '../../testing/renderApp';

async function selectPhotos(...times: string[]) {
  await applyChange(() => fireEvent(getButton(new RegExp(`^Photo.*${times[0]}`)), 'longPress'));
  for (const time of times.slice(1)) {
    await applyChange(() => fireEvent.press(screen.getByRole('checkbox', { name: RegExp(time) })));
  }
}

/** Returns the first `onIndexChange`, because `Gallery` captures it in a worklet only on mount. */
async function openViewer(time: RegExp) {
  await pressButton(time);
  const nativeEvent = { layout: { x: 0, y: 0, width: 400, height: 600 } };
  await applyChange(() =>
    fireEvent(screen.getByRole('img', { name: time }), 'layout', { nativeEvent }),
  );
  const { onIndexChange } = screen.UNSAFE_getByType(Gallery).props;
  return (index: number) => applyChange(() => onIndexChange(index));
}

test('a photo appears in the empty gallery when it arrives', async () => {
  const { albumSources } = await openEvent();
  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  await applyChange(() => albumSources.photos.emit(createPhotos(1)));
  expect(getButton('Photo, Sat 12 Jun, 20:30')).toBeOnTheScreen();
});

test('an event without an album says why it has no photos', async () => {
  await openEvent({ events: [createEvent({ albumEnabled: false })] });
  await chooseOption('Gallery');
  expect(screen.getByText('The album is off')).toBeOnTheScreen();
});

test('the gallery reads one page, and more at its end', async () => {
  const { services } = await openEvent({ photos: createPhotos(200) });
  const getCounts = () =>
    services.albums.subscribeToPhotos.mock.calls.map(([, page]) => page.count);
  expect(getCounts()).toEqual([MEDIA_PAGE_SIZE]);
  await applyChange(screen.UNSAFE_getAllByType(FlashList).at(-1)!.props.onEndReached);
  expect(getCounts()).toEqual([MEDIA_PAGE_SIZE, 2 * MEDIA_PAGE_SIZE]);
});

test('the owner deletes the selected photos after confirming', async () => {
  const { services } = await openEvent({ photos: createPhotos(3) });
  await selectPhotos('20:30', '20:28');
  await pressButton('Delete');
  await pressButton('Delete 2 photos');
  expect(services.albums.deleteMedia).toHaveBeenCalledWith('photos', ['photo0', 'photo2']);
  expect(screen.getAllByRole('button', { name: /^Photo,/ })).toHaveLength(1);
});

test('a failed deletion keeps the selection', async () => {
  const { services } = await openEvent({ photos: createPhotos(1) });
  services.albums.deleteMedia.mockRejectedValue(new ServiceError('unreachable', ''));
  await selectPhotos('20:30');
  await pressButton('Delete');
  await pressButton('Delete 1 photo');
  expect(screen.getByText(/Can’t reach Boothline/)).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('staff can select but not delete', async () => {
  await openEvent({ role: 'staff', photos: createPhotos(1) });
  await selectPhotos('20:30');
  expect(getButton('Save')).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('saving again after a failure skips the photos that were saved', async () => {
  const { services } = await openEvent({ photos: createPhotos(2) });
  const { saveToLibrary } = services.mediaSharing;
  saveToLibrary
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new ServiceError('downloadFailed', ''));
  await selectPhotos('20:30', '20:29');
  await pressButton('Save');
  await pressButton('Save');
  expect(saveToLibrary.mock.calls.map(([{ url }]) => url.at(-1))).toEqual(['0', '1', '1']);
  expect(screen.getByText('2 saved to your photos')).toBeOnTheScreen();
});

test('the viewer shares the original', async () => {
  const { services } = await openEvent({ photos: createPhotos(2) });
  await pressButton(/20:29/);
  await pressButton('Share');
  expect(services.mediaSharing.shareFile).toHaveBeenCalledWith({
    url: 'https://media.example/original1',
    fileName: 'Photo-2027-06-12-202900.jpg',
    contentType: 'image/jpeg',
  });
});

test('a denied permission to save leads to Settings', async () => {
  const { services } = await openEvent({ photos: createPhotos(1) });
  services.mediaSharing.saveToLibrary.mockRejectedValue(new ServiceError('photoAccessDenied', ''));
  await pressButton(/20:30/);
  await pressButton('Save');
  await pressButton('Open Settings');
  expect(services.photoLibrary.openSettings).toHaveBeenCalled();
});

test('the viewer stays on its photo when another arrives', async () => {
  const photos = createPhotos(3);
  const { albumSources } = await openEvent({ photos: photos.slice(1) });
  await pressButton(/20:29/);
  await applyChange(() => albumSources.photos.emit(photos));
  expect(screen.getByRole('heading', { name: 'Sat 12 Jun, 20:29' })).toBeOnTheScreen();
});

test('the viewer moves to the next photo after a deletion, and closes after the last', async () => {
  await openEvent({ photos: createPhotos(2) });
  await pressButton(/20:30/);
  await pressButton('Delete');
  await pressButton('Delete this photo');
  expect(screen.getByRole('heading', { name: 'Sat 12 Jun, 20:29' })).toBeOnTheScreen();
  await pressButton('Delete');
  await pressButton('Delete this photo');
  expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
});

test('Delete applies to the visible photo after a swipe there and back', async () => {
  const { services } = await openEvent({ photos: createPhotos(3) });
  const swipeTo = await openViewer(/20:30/);
  await swipeTo(1);
  await swipeTo(0);
  await pressButton('Delete');
  await pressButton('Delete this photo');
  expect(services.albums.deleteMedia).toHaveBeenCalledWith('photos', ['photo0']);
});

test('the viewer follows a swipe to a photo that loaded after it opened', async () => {
  const photos = createPhotos(2);
  const { albumSources } = await openEvent({ photos: photos.slice(0, 1) });
  const swipeTo = await openViewer(/20:30/);
  await applyChange(() => albumSources.photos.emit(photos));
  await swipeTo(1);
  expect(screen.getByRole('heading', { name: 'Sat 12 Jun, 20:29' })).toBeOnTheScreen();
});

test('a swipe cancels the confirmation of a deletion', async () => {
  await openEvent({ photos: createPhotos(2) });
  const swipeTo = await openViewer(/20:30/);
  await pressButton('Delete');
  await swipeTo(1);
  expect(screen.queryByRole('button', { name: 'Delete this photo' })).toBeNull();
});

test('the viewer confirms a deletion without a nested modal, and shows its failure', async () => {
  const { services } = await openEvent({ photos: createPhotos(1) });
  services.albums.deleteMedia.mockRejectedValue(new ServiceError('unreachable', ''));
  await pressButton(/20:30/);
  await pressButton('Delete');
  await pressButton('Delete this photo');
  const modals = screen.UNSAFE_getAllByType(Modal);
  expect(modals.filter(({ props }) => props.visible !== false)).toHaveLength(1);
  expect(screen.getByText(/Can’t reach Boothline/)).toBeOnTheScreen();
});

describe('an image that failed to load', () => {
  const getImages = (key: string) =>
    screen.UNSAFE_queryAllByType(Image).filter(({ props }) => props.source?.cacheKey === key);
  const failImage = (key: string) => applyChange(getImages(key)[0].props.onError);

  test('is retried from its tile, together with the other failed ones', async () => {
    const photos = createPhotos(3);
    const { services } = await openEvent({ photos });
    const failedKeys = photos.slice(0, 2).map(({ thumbnailKey }) => thumbnailKey);
    for (const key of failedKeys) await failImage(key);
    expect(failedKeys.flatMap(getImages)).toHaveLength(0);
    services.albums.getMediaUrl.mockClear();

    await pressButton('Retry loading photo');

    expect(services.albums.getMediaUrl.mock.calls.flat()).toEqual(failedKeys);
    expect(failedKeys.flatMap(getImages)).toHaveLength(2);
    expect(screen.queryByLabelText('Retry loading photo')).toBeNull();
  });

  test('is retried from the viewer, also after the retry has got no URL', async () => {
    const [photo] = createPhotos(1);
    const { services } = await openEvent({ photos: [photo] });
    await openViewer(/^Photo,/);
    await failImage(photo.previewKey);
    services.albums.getMediaUrl.mockRejectedValue(new ServiceError('unreachable', ''));
    await pressButton('Retry');
    await advanceTime(5000);
    expect(screen.getByText('Can’t load the full photo')).toBeOnTheScreen();

    services.albums.getMediaUrl.mockResolvedValue('https://media.example/renewed');
    await pressButton('Retry');

    expect(getImages(photo.previewKey)).toHaveLength(1);
    expect(screen.queryByText('Can’t load the full photo')).toBeNull();
  });

  test('is retried when the network returns', async () => {
    const [photo] = createPhotos(1);
    const { sources } = await openEvent({ photos: [photo] });
    await applyChange(() => sources.network.emit(false));
    await failImage(photo.thumbnailKey);

    await applyChange(() => sources.network.emit(true));

    expect(getImages(photo.thumbnailKey)).toHaveLength(1);
  });
});
