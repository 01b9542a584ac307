import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoAccess, PhotoLibrary } from '@/types/device';
import { MAX_PHOTO_SIDE_PX } from '@/types/limits';

/** Access to the copies that the picker and the manipulator leave in the app's cache. */
export interface TemporaryFiles {
  readBytes(uri: string): Promise<Uint8Array>;
  deleteFile(uri: string): void;
}

function getAccess({
  granted,
  accessPrivileges,
}: ImagePicker.MediaLibraryPermissionResponse): PhotoAccess {
  return granted || accessPrivileges === 'limited' ? 'granted' : 'denied';
}

/** Decodes with the platform's codecs, which read HEIC and apply EXIF rotation. PNG is lossless. */
async function convertToPng(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const sharedObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    sharedObjects.push(image);
    if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE_PX) {
      const longSide = image.width >= image.height ? 'width' : 'height';
      image = await context.resize({ [longSide]: MAX_PHOTO_SIDE_PX }).renderAsync();
      sharedObjects.push(image);
    }
    return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
  }
}

export function createPhotoLibrary(files: TemporaryFiles): PhotoLibrary {
  return {
    requestAccess: async () => getAccess(await ImagePicker.requestMediaLibraryPermissionsAsync()),
    checkAccess: async () => getAccess(await ImagePicker.getMediaLibraryPermissionsAsync()),
    async pickPhoto() {
      const temporaryUris: string[] = [];
      try {
        const { canceled, assets } = await ImagePicker.launchImageLibraryAsync({
          mediaTypes: ['images'],
          quality: 1,
        });
        if (canceled) return { status: 'cancelled' };
        temporaryUris.push(assets[0].uri);
        const pngUri = await convertToPng(assets[0].uri);
        temporaryUris.push(pngUri);
        return { status: 'picked', pngBytes: await files.readBytes(pngUri) };
      } catch {
        return { status: 'unreadable' };
      } finally {
        temporaryUris.forEach((uri) => files.deleteFile(uri));
      }
    },
  };
}
