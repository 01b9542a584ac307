import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';

import { createStyleHook } from '@/components/theme/theme';
import type { SwitchSets } from '@/components/toggle/useSetSwitching';
import { getCardStyle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listStandIns } from '@/services/fit/fitCounts';
import { formatFreeFix } from '@/services/text/adviceText';
import { formatCount, formatMillimetres } from '@/services/text/format';
import { listKeyNames } from '@/services/text/keyText';
import { useCollectionActions } from '@/stores/collectionContext';
import { useDevice } from '@/stores/deviceContext';
import type { FreeFix } from '@/types/fit';
import type { Keyboard } from '@/types/keyboard';

const MAX_FIXES_PER_KIND = 3;

interface FreeFixesProps {
  keyboard: Keyboard;
  fixes: readonly FreeFix[];
  onSwitch: SwitchSets;
}

function describeFilledKeys({ filledResults }: FreeFix): string {
  const standInCount = listStandIns(filledResults).length;
  const keyNames = listKeyNames(filledResults.map(({ position }) => position)).join(', ');
  return standInCount > 0
    ? `With ${formatCount(standInCount, 'wrong legend')}: ${keyNames}`
    : keyNames;
}

export function FreeFixes({ keyboard, fixes, onSwitch }: FreeFixesProps): ReactElement | null {
  const styles = useStyles();
  const device = useDevice();
  const { updateKeyboard } = useCollectionActions();
  const shownFixes = partition(fixes, (fix) => fix.kind === 'ENABLE_SET').flatMap<FreeFix>(
    (group) => group.slice(0, MAX_FIXES_PER_KIND),
  );

  function applyFix(fix: FreeFix): void {
    if (fix.kind === 'ENABLE_SET') {
      onSwitch([fix.set.id], true);
    } else {
      updateKeyboard(keyboard.id, { slackMm: fix.slackMm });
      device.playHaptic('light');
      device.announceMessage(`Slack is now ${formatMillimetres(fix.slackMm)}`);
    }
  }

  if (fixes.length === 0) return null;
  return (
    <Section title="Free fixes" hint="Use what you own first.">
      {shownFixes.map((fix) => (
        <Touchable
          key={formatFreeFix(fix)}
          label={formatFreeFix(fix)}
          accessibilityHint={describeFilledKeys(fix)}
          onPress={() => applyFix(fix)}
          style={styles.fix}
        >
          <Icon
            name={fix.kind === 'ENABLE_SET' ? 'toggle-right' : 'sliders'}
            color="exact"
            size={22}
          />
          <Column fill>
            <Text variant="strong">{formatFreeFix(fix)}</Text>
            <Text variant="detail" color="mutedText" numberOfLines={2}>
              {describeFilledKeys(fix)}
            </Text>
          </Column>
          <Text variant="label" color="accent">
            Apply
          </Text>
        </Touchable>
      ))}
    </Section>
  );
}

const useStyles = createStyleHook((theme) => ({
  fix: {
    ...getCardStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 10,
  },
}));
