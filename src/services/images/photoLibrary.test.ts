import { launchImageLibraryAsync } from 'expo-image-picker';
import { requestPermissionsAsync } from 'expo-media-library';

import { phonePhotoAccess } from './phonePhotoAccess';
import { createPhotoLibrary } from './photoLibrary';

const mockContext = { renderAsync: jest.fn(), resize: jest.fn() };

jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}` })),
}));

function pickImage({
  granted = true,
  width = 800,
  height = 600,
  mimeType = 'image/png',
  keepsTransparency = false,
} = {}) {
  jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted } as never);
  jest
    .mocked(launchImageLibraryAsync)
    .mockResolvedValue({ assets: [{ uri: 'file:///original', mimeType }] } as never);
  mockContext.renderAsync.mockResolvedValue({
    width,
    height,
    saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///a.${format}` }),
  });
  return createPhotoLibrary(phonePhotoAccess).pickImage({ keepsTransparency });
}

beforeEach(() => jest.clearAllMocks());

test('returns the bytes of the converted file', async () => {
  expect(await pickImage()).toEqual({
    uri: 'file:///a.jpeg',
    bytes: 'bytes of file:///a.jpeg',
    extension: 'jpg',
    width: 800,
    height: 600,
  });
});

test.each([
  ['image/png', { uri: 'file:///a.png', extension: 'png' }],
  ['image/webp', { uri: 'file:///a.png', extension: 'png' }],
  ['image/heic', { uri: 'file:///a.jpeg', extension: 'jpg' }],
])('with keepsTransparency, converts %s to %j', async (mimeType, expected) => {
  expect(await pickImage({ mimeType, keepsTransparency: true })).toMatchObject(expected);
});

test('asks for no broad photo permission', async () => {
  await pickImage();

  expect(requestPermissionsAsync).toHaveBeenCalledWith(false, []);
});

test.each([
  [{ width: 6000, height: 4000 }, [[{ width: 2160 }]]],
  [{ width: 3000, height: 4000 }, [[{ height: 2160 }]]],
  [{ width: 800, height: 600 }, []],
])('scales %j by its longer side, and never up', async (size, expectedCalls) => {
  await pickImage(size);

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});

test('reports denied access without opening the picker', async () => {
  await expect(pickImage({ granted: false })).rejects.toMatchObject({ code: 'photoAccessDenied' });
  expect(launchImageLibraryAsync).not.toHaveBeenCalled();
});

test('reports a file that cannot be decoded', async () => {
  mockContext.renderAsync.mockRejectedValueOnce(new Error('unknown format'));

  await expect(pickImage()).rejects.toMatchObject({ code: 'notAnImage' });
});
