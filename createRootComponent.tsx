import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { DeviceProvider } from '@/stores/deviceContext';
import type { Device } from '@/types/device';

/** The whole app, running on `device`. Each entry point registers the result. */
export function createRootComponent(device: Device): ComponentType {
  const routes = require.context('./app');
  return function Root(): ReactElement {
    return (
      <DeviceProvider value={device}>
        <ExpoRoot context={routes} />
      </DeviceProvider>
    );
  };
}
