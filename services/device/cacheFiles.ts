import { File, Paths } from 'expo-file-system';

import type { PngFile } from '@/types/device';

/** Returns the URI of the written file. */
export function writeCacheFile({ name, base64 }: PngFile): string {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(base64, { encoding: 'base64' });
  return file.uri;
}

export function readBytes(uri: string): Promise<Uint8Array> {
  return new File(uri).bytes();
}

/** Ignores a `uri` outside the app's cache, so that an original photo can never be deleted. */
export function deleteCacheFile(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
