import AsyncStorage from '@react-native-async-storage/async-storage';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Linking } from 'react-native';

import type { Device } from '@/types/device';

import { deleteCacheFile, readBytes } from './cacheFiles';
import { playHaptic } from './haptics';
import { createPhotoLibrary } from './photoLibrary';
import { sharing } from './sharing';
import { hideSplashScreen } from './splashScreen';

function keepScreenAwake(): () => void {
  const tag = randomUUID();
  // On Android both calls reject once the activity is gone, which releases the lock anyway.
  activateKeepAwakeAsync(tag).catch(noop);
  return () => void deactivateKeepAwake(tag).catch(noop);
}

export const phoneDevice: Device = {
  storage: AsyncStorage,
  photos: createPhotoLibrary({ readBytes, deleteFile: deleteCacheFile }),
  sharing,
  playHaptic,
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  keepScreenAwake,
  openSettings: () => void Linking.openSettings(),
  hideSplashScreen,
  getCurrentDate: () => new Date(),
  createId: randomUUID,
};
