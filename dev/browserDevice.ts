import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { createPhotoLibrary } from '@/services/device/photoLibrary';
import type { Device, PngFile } from '@/types/device';

/** Records a call that a browser cannot perform, in `window.deviceCalls`, for tests to read. */
function recordCall(description: string): void {
  const host = window as { deviceCalls?: string[] };
  (host.deviceCalls ??= []).push(description);
}

function downloadFile({ name, base64 }: PngFile): void {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${base64}`;
  link.download = name;
  link.click();
}

export const browserDevice: Device = {
  storage: AsyncStorage,
  photos: createPhotoLibrary({
    readBytes: async (blobUri) => new Uint8Array(await (await fetch(blobUri)).arrayBuffer()),
    deleteFile: (blobUri) => URL.revokeObjectURL(blobUri),
  }),
  sharing: {
    async saveToPhotos(file) {
      downloadFile(file);
      return 'saved';
    },
    async shareFile(file) {
      recordCall(`share: ${file.name}`);
      downloadFile(file);
    },
  },
  playHaptic: (pattern) => recordCall(`haptic: ${pattern}`),
  announceMessage: (message) => recordCall(`announce: ${message}`),
  keepScreenAwake() {
    recordCall('keepAwake: on');
    return () => recordCall('keepAwake: off');
  },
  openSettings: () => recordCall('openSettings'),
  hideSplashScreen: () => recordCall('hideSplashScreen'),
  getCurrentDate: () => new Date(),
  createId: randomUUID,
};
