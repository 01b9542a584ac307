import type { ReactElement } from 'react';

import { useTheme } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Screen } from '@/components/ui/Screen';

import { TabIcon } from './TabIcon';

/** Draws without Skia, which may be what failed. */
export function CrashScreen({ retry }: { retry(): void }): ReactElement {
  const { colors } = useTheme();
  const picture = (
    <Column align="center">
      <TabIcon name="sets" size={112} color={colors.accent} />
    </Column>
  );
  return (
    <Screen>
      <EmptyState
        picture={picture}
        title="Something came loose"
        message="Capwright hit an error. Your keyboards and sets are unharmed."
      >
        <Button title="Try again" icon="rotate-cw" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
