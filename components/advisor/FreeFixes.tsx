import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';

import { createStyleHook } from '@/components/theme/theme';
import { getCardStyle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listStandIns } from '@/services/fit/fitCounts';
import { formatFreeFix } from '@/services/text/adviceText';
import { formatCount } from '@/services/text/format';
import { listKeyNames } from '@/services/text/keyText';
import type { FreeFix } from '@/types/fit';

const MAX_FIXES_PER_KIND = 3;

interface FreeFixesProps {
  fixes: readonly FreeFix[];
  onApply(fix: FreeFix): void;
}

function describeFilledKeys({ filledResults }: FreeFix): string {
  const standInCount = listStandIns(filledResults).length;
  const keyNames = listKeyNames(filledResults.map(({ position }) => position)).join(', ');
  return standInCount > 0
    ? `With ${formatCount(standInCount, 'wrong legend')}: ${keyNames}`
    : keyNames;
}

export function FreeFixes({ fixes, onApply }: FreeFixesProps): ReactElement | null {
  const styles = useStyles();
  const shownFixes = partition(fixes, (fix) => fix.kind === 'ENABLE_SET').flatMap<FreeFix>(
    (group) => group.slice(0, MAX_FIXES_PER_KIND),
  );

  if (fixes.length === 0) return null;
  return (
    <Section title="Free fixes" hint="Use what you own first.">
      {shownFixes.map((fix) => (
        <Touchable
          key={formatFreeFix(fix)}
          label={formatFreeFix(fix)}
          accessibilityHint={describeFilledKeys(fix)}
          onPress={() => onApply(fix)}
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
