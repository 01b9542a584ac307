import { useState } from 'react';

import { useDevice } from '@/stores/deviceContext';
import type { PngFile } from '@/types/device';

export type Destination = 'photos' | 'share';

export interface DeliveryState {
  destination: Destination;
  status: 'pending' | 'saved' | 'shared' | 'denied' | 'failed';
}

interface Delivery {
  /** The latest attempt, or null before the first. */
  state: DeliveryState | null;
  deliverFile(destination: Destination): Promise<void>;
}

export function useDelivery(file: PngFile | undefined): Delivery {
  const { sharing } = useDevice();
  const [state, setState] = useState<DeliveryState | null>(null);

  async function deliverFile(destination: Destination): Promise<void> {
    if (!file) return;
    setState({ destination, status: 'pending' });
    try {
      if (destination === 'photos') {
        setState({ destination, status: await sharing.saveToPhotos(file) });
      } else {
        await sharing.shareFile(file);
        setState({ destination, status: 'shared' });
      }
    } catch {
      setState({ destination, status: 'failed' });
    }
  }

  return { state, deliverFile };
}
