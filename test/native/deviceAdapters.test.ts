import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as MediaLibrary from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import { phoneDevice } from '@/services/device/phoneDevice';

// Expo's modules are replaced here, so these tests cover the adapters' logic, not the platforms.
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

const PNG_FILE = { name: 'capwright-fit.png', base64: 'AQID' };

function createFile(directory, name) {
  const file = new File(directory, name);
  file.create({ overwrite: true });
  return file;
}

function stubPick(pickedFile, convertedFile) {
  const image = {
    width: 4,
    height: 3,
    release() {},
    saveAsync: async () => ({ uri: convertedFile.uri }),
  };
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: pickedFile.uri }],
  });
  ImageManipulator.manipulate.mockReturnValue({ release() {}, renderAsync: async () => image });
}

beforeEach(() => jest.clearAllMocks());

test('sharing offers the written PNG', async () => {
  await phoneDevice.sharing.shareFile(PNG_FILE);
  const [uri, options] = shareAsync.mock.lastCall;
  expect([...(await new File(uri).bytes())]).toEqual([1, 2, 3]);
  expect(options.mimeType).toBe('image/png');
});

test('saving asks for add-only access', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await phoneDevice.sharing.saveToPhotos(PNG_FILE)).toBe('saved');
  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true, []);
});

test('a denied save creates no asset', async () => {
  MediaLibrary.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await phoneDevice.sharing.saveToPhotos(PNG_FILE)).toBe('denied');
  expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();
});

test('limited photo access counts as granted', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
    granted: false,
    accessPrivileges: 'limited',
  });
  expect(await phoneDevice.photos.requestAccess()).toBe('granted');
});

test('picking a photo leaves no copy in the cache', async () => {
  const files = [createFile(Paths.cache, 'picked.heic'), createFile(Paths.cache, 'converted.png')];
  stubPick(...files);
  expect((await phoneDevice.photos.pickPhoto()).status).toBe('picked');
  expect(files.map((file) => file.exists)).toEqual([false, false]);
});

test('a picked file outside the cache is never deleted', async () => {
  const originalFile = createFile(Paths.document, 'original.jpg');
  stubPick(originalFile, createFile(Paths.cache, 'converted.png'));
  await phoneDevice.photos.pickPhoto();
  expect(originalFile.exists).toBe(true);
});
