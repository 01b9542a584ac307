export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type PhotoAccess = 'granted' | 'denied';

export type PickPhotoResult =
  /** `pngBytes` is upright, and at most MAX_PHOTO_SIDE_PX on its long side. */
  { status: 'picked'; pngBytes: Uint8Array } | { status: 'cancelled' } | { status: 'unreadable' };

export interface PhotoLibrary {
  /** May show the system prompt. */
  requestAccess(): Promise<PhotoAccess>;
  /** Never shows a prompt. */
  checkAccess(): Promise<PhotoAccess>;
  pickPhoto(): Promise<PickPhotoResult>;
}

export interface PngFile {
  name: string;
  base64: string;
}

/** Both calls reject when the file cannot be written. */
export interface Sharing {
  saveToPhotos(file: PngFile): Promise<'saved' | 'denied'>;
  /** Resolves when the share sheet closes. The platforms do not report a cancellation. */
  shareFile(file: PngFile): Promise<void>;
}

export type HapticPattern = 'light' | 'selection' | 'success';

/** Everything that the app needs from its host. The entry point passes one in. */
export interface Device {
  storage: KeyValueStorage;
  photos: PhotoLibrary;
  sharing: Sharing;
  playHaptic(pattern: HapticPattern): void;
  /** Speaks `message` through the screen reader, if one is running. */
  announceMessage(message: string): void;
  /** Returns a function that lets the screen sleep again. */
  keepScreenAwake(): () => void;
  openSettings(): void;
  hideSplashScreen(): void;
  getCurrentDate(): Date;
  createId(): string;
}
