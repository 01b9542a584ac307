import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { GraphicsProvider } from '@/components/plate/graphicsContext';
import { CollectionProvider } from '@/stores/collectionContext';
import type { OpenedDatabase } from '@/stores/openDatabase';

import { APP_ACTIONS } from './appActions';
import { CrashScreen } from './CrashScreen';
import { LoadFailureScreen } from './LoadFailureScreen';
import { SaveStatusFrame } from './SaveStatusFrame';
import { ScreenStack } from './ScreenStack';
import { useStartup } from './useStartup';

function CollectionScreens({ collectionStore, saveStatusStore }: OpenedDatabase): ReactElement {
  const collectionContext = useMemo(
    () => ({ store: collectionStore, offeredActions: APP_ACTIONS }),
    [collectionStore],
  );
  return (
    <CollectionProvider value={collectionContext}>
      <SaveStatusFrame store={saveStatusStore}>
        {/* Below the store, so that recovering from an error keeps unsaved changes. */}
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => <CrashScreen retry={resetErrorBoundary} />}
        >
          <ScreenStack />
        </ErrorBoundary>
      </SaveStatusFrame>
    </CollectionProvider>
  );
}

export function RootLayout(): ReactElement | null {
  const startup = useStartup();
  if (!startup) return null;

  const { graphics, database, reopenDatabase } = startup;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <GraphicsProvider value={graphics}>
          <StatusBar style="auto" />
          {database.status === 'opened' ? (
            <CollectionScreens {...database} />
          ) : (
            <LoadFailureScreen failure={database} onRetry={reopenDatabase} />
          )}
        </GraphicsProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
