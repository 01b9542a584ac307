import type { Device } from '@/types/device';

import { createRequiredContext } from './requiredContext';

export const [DeviceProvider, useDevice] = createRequiredContext<Device>('DeviceProvider');
