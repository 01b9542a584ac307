import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/types/device';

import { writeCacheFile } from './cacheFiles';

export const sharing: Sharing = {
  async saveToPhotos(file) {
    const isWriteOnly = true;
    const { granted } = await requestPermissionsAsync(isWriteOnly, []);
    if (!granted) return 'denied';
    await Asset.create(writeCacheFile(file));
    return 'saved';
  },
  async shareFile(file) {
    await shareAsync(writeCacheFile(file), { mimeType: 'image/png', UTI: 'public.png' });
  },
};
