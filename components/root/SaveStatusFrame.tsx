import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore, type StoreApi } from 'zustand';

import { SCREEN_PADDING } from '@/components/theme/metrics';
import { createStyleHook } from '@/components/theme/theme';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { SaveStatus } from '@/stores/openDatabase';

interface SaveStatusFrameProps {
  store: StoreApi<SaveStatus>;
  children: ReactNode;
}

/** Shows a "Not saved" banner above every screen until a failed write has been repeated. */
export function SaveStatusFrame({ store, children }: SaveStatusFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasFailed = useStore(store, (status) => status.hasFailed);
  const screenInsets = useMemo(
    () => (hasFailed ? { ...insets, top: 0 } : insets),
    [hasFailed, insets],
  );
  useAnnouncement(hasFailed ? 'Not saved' : undefined);
  return (
    <Column fill>
      {hasFailed && (
        <Row role="alert" gap={10} style={[styles.banner, { paddingTop: insets.top + 4 }]}>
          <Icon name="alert-triangle" color="missing" />
          <Column fill>
            <Text variant="label" color="missing">
              Not saved
            </Text>
            <Text variant="caption" color="mutedText">
              Your changes last only while the app is open.
            </Text>
          </Column>
          <TextButton title="Retry" onPress={store.getState().saveNow} />
        </Row>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 4,
    backgroundColor: colors.surface,
    borderBottomWidth: 2,
    borderBottomColor: colors.missing,
  },
}));
