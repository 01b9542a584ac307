import { sumBy } from 'es-toolkit';
import { useCallback, useEffect, type ReactElement } from 'react';

import { SCREEN_PADDING } from '@/components/theme/metrics';
import { createStyleHook } from '@/components/theme/theme';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { countResults } from '@/services/fit/fitCounts';
import { useCollection } from '@/stores/collectionContext';
import { listFits } from '@/stores/fitCache';
import { useBackgroundResult } from '@/stores/useBackgroundResult';
import type { Collection } from '@/types/collection';
import type { Task } from '@/types/task';

const DISMISS_TIMEOUT_MS = 12_000;

export interface UndoableChange {
  /** What the user did: "Olive on". */
  cause: string;
  before: Collection;
  after: Collection;
  undo(): void;
}

interface ChangeSnackbarProps {
  change: UndoableChange;
  keyboardId: string | undefined;
  onUndo(): void;
  onDismiss(): void;
}

function* countMissingKeys(
  { keyboards, sets }: Collection,
  keyboardId: string | undefined,
): Task<number> {
  const countedKeyboards = keyboards.filter(
    ({ id }) => keyboardId === undefined || id === keyboardId,
  );
  return sumBy(yield* listFits(countedKeyboards, sets), (fit) => countResults(fit.results).MISSING);
}

function* describeChange(
  { cause, before, after }: UndoableChange,
  keyboardId: string | undefined,
): Task<{ result: string; cause: string }> {
  const keyboardCount = keyboardId === undefined ? after.keyboards.length : 1;
  if (keyboardCount === 0) return { result: cause, cause: 'No keyboard to fit yet' };

  const beforeCount = yield* countMissingKeys(before, keyboardId);
  const afterCount = yield* countMissingKeys(after, keyboardId);
  return {
    result:
      beforeCount === afterCount
        ? `Still ${afterCount} missing`
        : `${beforeCount} missing → ${afterCount}`,
    cause: keyboardCount > 1 ? `${cause}, across ${keyboardCount} keyboards` : cause,
  };
}

export function ChangeSnackbar({
  change,
  keyboardId,
  onUndo,
  onDismiss,
}: ChangeSnackbarProps): ReactElement | null {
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
