import { registerRootComponent } from 'expo';

import { createRootComponent } from '@/createRootComponent';
import type { Device } from '@/types/device';

// A module of its own because the dev server splits bundles only at files inside dev/.
export function registerApp(device: Device): void {
  registerRootComponent(createRootComponent(device));
}
