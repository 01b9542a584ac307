import { sumBy } from 'es-toolkit';
import { useCallback, useEffect, type ReactElement } from 'react';

import { SCREEN_PADDING } from '@/components/theme/metrics';
import { createStyleHook } from '@/components/theme/theme';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { countResults } from '@/services/fit/fitCounts';
import { formatCount } from '@/services/text/format';
import { useCollection } from '@/stores/collectionContext';
import { listFits } from '@/stores/fitCache';
import { useBackgroundResult } from '@/stores/useBackgroundResult';
import type { Collection } from '@/types/collection';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';
import type { Task } from '@/types/task';

const DISMISS_TIMEOUT_MS = 12_000;

export interface SwitchChange {
  switchedSets: KeycapSet[];
  enabled: boolean;
  before: Collection;
  after: Collection;
}

interface SwitchSnackbarProps {
  change: SwitchChange;
  keyboardId: string | undefined;
  onUndo(): void;
  onDismiss(): void;
}

function* countMissingKeys(keyboards: Keyboard[], sets: KeycapSet[]): Task<number> {
  return sumBy(yield* listFits(keyboards, sets), (fit) => countResults(fit.results).MISSING);
}

function* describeChange(
  { switchedSets, enabled, before, after }: SwitchChange,
  keyboardId: string | undefined,
): Task<{ result: string; cause: string }> {
  const keyboards = after.keyboards.filter(
    ({ id }) => keyboardId === undefined || id === keyboardId,
  );
  const subject =
    switchedSets.length === 1 ? switchedSets[0].name : formatCount(switchedSets.length, 'set');
  const cause = `${subject} ${enabled ? 'on' : 'off'}`;
  if (keyboards.length === 0) return { result: cause, cause: 'No keyboard to fit yet' };

  const beforeCount = yield* countMissingKeys(keyboards, before.sets);
  const afterCount = yield* countMissingKeys(keyboards, after.sets);
  return {
    result:
      beforeCount === afterCount
        ? `Still ${afterCount} missing`
        : `${beforeCount} missing → ${afterCount}`,
    cause: keyboards.length > 1 ? `${cause}, across ${keyboards.length} keyboards` : cause,
  };
}

export function SwitchSnackbar({
  change,
  keyboardId,
  onUndo,
  onDismiss,
}: SwitchSnackbarProps): ReactElement | null {
  const styles = useStyles();
  const isLatestChange = useCollection((collection) => collection === change.after);
  const text = useBackgroundResult(
    useCallback(() => describeChange(change, keyboardId), [change, keyboardId]),
  ).value;
  useAnnouncement(text && `${text.cause}. ${text.result.replace(' →', ', now')}`);
  useEffect(() => {
    const timeout = setTimeout(onDismiss, DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timeout);
  }, [change, onDismiss]);

  if (!text || !isLatestChange) return null;
  return (
    <Row gap={8} style={styles.snackbar}>
      <Column fill>
        <Text variant="strong" color="background">
          {text.result}
        </Text>
        <Text variant="caption" color="background" numberOfLines={1}>
          {text.cause}
        </Text>
      </Column>
      <TextButton title="Undo" icon="rotate-ccw" color="background" onPress={onUndo} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  snackbar: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    bottom: 8,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    boxShadow: '0 4px 14px #00000040',
  },
}));
