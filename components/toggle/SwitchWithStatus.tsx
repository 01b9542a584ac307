import { useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { describeSetStatus } from '@/services/fit/setStatus';
import { listFits } from '@/stores/fitCache';
import { createRequiredContext } from '@/stores/requiredContext';
import { useBackgroundResult } from '@/stores/useBackgroundResult';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

import { SetSwitch } from './SetSwitch';
import type { SwitchSets } from './useUndoableChanges';

// The sets come through a context so that a toggle re-renders status lines, not whole cards.
const [StatusSetsProvider, useStatusSets] =
  createRequiredContext<readonly KeycapSet[]>('StatusSetsProvider');
export { StatusSetsProvider };

export interface SwitchWithStatusProps {
  set: KeycapSet;
  /** The keyboards that the status describes. Must be memoized. */
  keyboards: readonly Keyboard[];
  onSwitch: SwitchSets;
  /** Shown before the switch. */
  children: ReactNode;
}

/** A set's switch, above what the set supplies now and what the switch will do. */
export function SwitchWithStatus({
  set,
  keyboards,
  onSwitch,
  children,
}: SwitchWithStatusProps): ReactElement {
  const sets = useStatusSets();
  const setId = set.id;
  const createStatusTask = useCallback(
    function* () {
      const listedSet = sets.find(({ id }) => id === setId);
      return listedSet && (yield* describeSetStatus(yield* listFits(keyboards, sets), listedSet));
    },
    [keyboards, sets, setId],
  );
  const status = useBackgroundResult(createStatusTask, setId).value;

  return (
    <>
      <Row>
        {children}
        {/* The key stops a recycled row from animating to its new set's state. */}
        <SetSwitch key={setId} set={set} hint={status?.previewText} onSwitch={onSwitch} />
      </Row>
      {keyboards.length > 0 && (
        <Row accessible gap={12} align="flex-start" justify="space-between" style={styles.status}>
          <Text variant="detail">{status?.supplyText}</Text>
          <Text variant="detail" color="mutedText" align="right" style={styles.preview}>
            {status?.previewText}
          </Text>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 20, marginTop: 4 },
  preview: { flexShrink: 0, maxWidth: '50%' },
});
