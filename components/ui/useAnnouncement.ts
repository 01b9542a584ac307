import { useEffect } from 'react';

import { useDevice } from '@/stores/deviceContext';

/** Speaks `message` whenever it changes. iOS has no live regions, so this is explicit. */
export function useAnnouncement(message: string | undefined): void {
  const device = useDevice();
  useEffect(() => {
    if (message) device.announceMessage(message);
  }, [device, message]);
}
