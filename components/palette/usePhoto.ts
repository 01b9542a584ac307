import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useGraphics } from '@/components/plate/graphicsContext';
import { createPhotoSampler, type PhotoSampler } from '@/services/palette/photoSampler';
import { useDevice } from '@/stores/deviceContext';
import type { PhotoAccess } from '@/types/device';

export interface PhotoState {
  /** Null until the user has answered the system prompt. */
  access: PhotoAccess | null;
  photo: PhotoSampler | null;
  /** Increases with each picked photo, even if it is the same file. */
  photoVersion: number;
  pickStatus: 'idle' | 'picking' | 'unreadable';
  pickPhoto(): Promise<void>;
}

/** Requests photo access, holds the picked photo, and frees it when the screen closes. */
export function usePhoto(onPicked: (photo: PhotoSampler) => void): PhotoState {
  const { photos } = useDevice();
  const { skia } = useGraphics().painter;
  const [access, setAccess] = useState<PhotoAccess | null>(null);
  const [photo, setPhoto] = useState<PhotoSampler | null>(null);
  const [photoVersion, setPhotoVersion] = useState(0);
  const [pickStatus, setPickStatus] = useState<PhotoState['pickStatus']>('idle');

  useEffect(() => {
    const updateAccess = (request: Promise<PhotoAccess>): void =>
      void request.then(setAccess, () => setAccess('denied'));
    updateAccess(photos.requestAccess());
    // The user may return from Settings with access granted.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updateAccess(photos.checkAccess());
    });
    return () => subscription.remove();
  }, [photos]);

  useEffect(() => () => photo?.dispose(), [photo]);

  async function pickPhoto(): Promise<void> {
    setPickStatus('picking');
    try {
      const result = await photos.pickPhoto();
      const sampler = result.status === 'picked' ? createPhotoSampler(skia, result.pngBytes) : null;
      setPickStatus(sampler || result.status === 'cancelled' ? 'idle' : 'unreadable');
      if (!sampler) return;
      setPhoto(sampler);
      setPhotoVersion((version) => version + 1);
      onPicked(sampler);
    } catch {
      setPickStatus('unreadable');
    }
  }

  return { access, photo, photoVersion, pickStatus, pickPhoto };
}
