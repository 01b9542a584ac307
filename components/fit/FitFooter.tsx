import { memo, type ReactElement, type ReactNode } from 'react';

import { useWindowClass } from '@/components/theme/useWindowClass';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { PROFILE_NAMES } from '@/services/text/names';
import { useOfferedActions } from '@/stores/collectionContext';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

interface FitFooterProps {
  keyboard: Keyboard;
  primaryAction?: ReactNode;
}

export const FitFooter = memo(function FitFooter({
  keyboard,
  primaryAction,
}: FitFooterProps): ReactElement {
  const { openAdvisor, openPullRun, openExport } = useOfferedActions();
  const { isNarrow } = useWindowClass();
  const destinations = [
    { title: 'Advisor', icon: 'package', open: openAdvisor },
    { title: 'Pull run', icon: 'check-square', open: openPullRun },
    { title: 'Export', icon: 'share', open: openExport },
  ] as const;
  return (
    <Row wrap gap={8}>
      {destinations.map(
        ({ title, icon, open }, index) =>
          open && (
            <Button
              key={title}
              grow
              title={title}
              icon={isNarrow ? undefined : icon}
              variant={index === 0 && !primaryAction ? 'primary' : 'secondary'}
              onPress={() => open(keyboard)}
            />
          ),
      )}
      {primaryAction}
    </Row>
  );
});

interface SoloFooterProps {
  set: KeycapSet;
  keyboard: Keyboard;
  onExit(): void;
}

export function SoloFooter({ set, keyboard, onExit }: SoloFooterProps): ReactElement {
  const profileSuffix =
    set.profile === keyboard.profile ? '' : `, as ${PROFILE_NAMES[set.profile]}`;
  const title = `Trying ${set.name} alone${profileSuffix}`;
  useAnnouncement(title);
  return (
    <Row gap={12}>
      <Column fill>
        <Text variant="label" color="accent">
          {title}
        </Text>
        <Text variant="caption" color="mutedText">
          A preview: your switches are unchanged.
        </Text>
      </Column>
      <Button title="Done" onPress={onExit} />
    </Row>
  );
}
