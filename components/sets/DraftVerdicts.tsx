import { useCallback, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { VerdictTag } from '@/components/toggle/VerdictTag';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { createKeycapSet } from '@/services/catalog/caps';
import { useCollection } from '@/stores/collectionContext';
import { listVerdicts } from '@/stores/fitCache';
import { useBackgroundResult } from '@/stores/useBackgroundResult';
import type { SetDraft } from '@/types/keycapSet';

/** The verdict of the unsaved set on each keyboard. */
export function DraftVerdicts({
  profile,
  stem,
  caps,
}: Pick<SetDraft, 'profile' | 'stem' | 'caps'>): ReactElement | null {
  const keyboards = useCollection((collection) => collection.keyboards);
  const createTask = useCallback(
    () =>
      listVerdicts(
        keyboards,
        createKeycapSet('draft', { name: '', palette: [], profile, stem, caps }),
      ),
    [keyboards, profile, stem, caps],
  );
  const verdicts = useBackgroundResult(createTask, keyboards).value;

  if (keyboards.length === 0) return null;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      role="group"
      aria-label="Verdict per keyboard"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {keyboards.map((keyboard, index) => (
        <Column accessible key={keyboard.id} gap={2} align="flex-start">
          <Text variant="caption" color="mutedText">
            {keyboard.name}
          </Text>
          <VerdictTag verdict={verdicts?.[index]} />
        </Column>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ strip: { gap: 12 } });
