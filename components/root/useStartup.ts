import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { loadGraphics, type Graphics } from '@/components/plate/graphicsContext';
import { FONT_ASSETS } from '@/components/theme/fonts';
import { ICON_FONT_ASSETS } from '@/components/ui/Icon';
import { useDevice } from '@/stores/deviceContext';
import { openDatabase, type FailedDatabase, type OpenedDatabase } from '@/stores/openDatabase';

interface Resources {
  graphics: Graphics;
  database: OpenedDatabase | FailedDatabase;
}

interface Startup extends Resources {
  reopenDatabase(): Promise<void>;
}

/** Loads the fonts and the collection behind the splash screen. Null until both are ready. */
export function useStartup(): Startup | null {
  const device = useDevice();
  const [resources, setResources] = useState<Resources | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    Promise.all([
      loadGraphics(),
      loadFonts({ ...FONT_ASSETS, ...ICON_FONT_ASSETS }),
      openDatabase(device),
    ])
      .then(([graphics, , database]) => setResources({ graphics, database }), setError)
      .finally(device.hideSplashScreen);
  }, [device]);

  // Rethrown during rendering, where the route's error boundary can catch it.
  if (error) throw error;
  if (!resources) return null;
  return {
    ...resources,
    reopenDatabase: async () =>
      setResources({ ...resources, database: await openDatabase(device) }),
  };
}
