import { File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { phoneMediaSharing } from './phoneMediaSharing';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = {
  url: 'https://media.example/original',
  fileName: 'Photo.jpg',
  contentType: 'image/jpeg',
} as const;
const LOCAL_URI = expect.stringMatching(/\/Photo\.jpg$/);
const downloadFile = jest.spyOn(File, 'downloadFileAsync');

function answerPermission(granted: boolean) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);
}

beforeEach(() => {
  jest.clearAllMocks();
  downloadFile.mockImplementation(async (_url, destination) => {
    destination.create();
    return destination as File;
  });
});

test('saving asks only for the permission to add, and adds the download', async () => {
  answerPermission(true);
  await phoneMediaSharing.saveToLibrary(FILE);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith(LOCAL_URI);
});

test('a denied permission downloads nothing', async () => {
  answerPermission(false);
  await expect(phoneMediaSharing.saveToLibrary(FILE)).rejects.toMatchObject({
    code: 'photoAccessDenied',
  });
  expect(downloadFile).not.toHaveBeenCalled();
});

test('the same file can be shared twice', async () => {
  await phoneMediaSharing.shareFile(FILE);
  await phoneMediaSharing.shareFile(FILE);
  expect(shareAsync).toHaveBeenNthCalledWith(2, LOCAL_URI, { mimeType: 'image/jpeg' });
});

test('a failed download is reported as such', async () => {
  downloadFile.mockRejectedValue(new Error('UnableToDownload'));
  await expect(phoneMediaSharing.shareFile(FILE)).rejects.toMatchObject({ code: 'downloadFailed' });
});

test('a share during a save does not delete the download of the save', async () => {
  answerPermission(true);
  let wasFilePresent = false;
  jest.mocked(Asset.create).mockImplementationOnce(async (uri) => {
    await phoneMediaSharing.shareFile({ ...FILE, fileName: 'Other.jpg' });
    wasFilePresent = new File(uri).exists;
    return {} as never;
  });
  await phoneMediaSharing.saveToLibrary(FILE);
  expect(wasFilePresent).toBe(true);
});

test('clearSharedFile deletes the file that was shared last', async () => {
  await phoneMediaSharing.shareFile(FILE);
  const [[uri]] = jest.mocked(shareAsync).mock.calls;
  expect(new File(uri).exists).toBe(true);
  await phoneMediaSharing.clearSharedFile();
  expect(new File(uri).exists).toBe(false);
});
