import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { useCollectionActions } from '@/stores/collectionContext';
import { useDevice } from '@/stores/deviceContext';

const DRAG_DELAY_MS = 180;
const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface ReorderControlsProps {
  name: string;
  index: number;
  setCount: number;
  /** Shown beside the handle until the move buttons replace it. */
  children: ReactNode;
}

/** A handle that starts a drag when held, and reveals move buttons when tapped. */
export function ReorderControls({
  name,
  index,
  setCount,
  children,
}: ReorderControlsProps): ReactElement {
  const device = useDevice();
  const { moveSet } = useCollectionActions();
  const startDrag = useReorderableDrag();
  const [isExpanded, setIsExpanded] = useState(false);

  function moveSetBy(offset: -1 | 1): void {
    const toIndex = index + offset;
    if (toIndex < 0 || toIndex >= setCount) return;
    moveSet(index, toIndex);
    device.announceMessage(`${name} is now ${toIndex + 1} of ${setCount}`);
  }

  function beginReorder(): void {
    device.playHaptic('light');
    startDrag();
  }

  return (
    <Row style={styles.controls}>
      {isExpanded ? (
        <>
          <IconButton
            icon="arrow-up"
            color="accent"
            label={`Move ${name} up`}
            disabled={index === 0}
            onPress={() => moveSetBy(-1)}
          />
          <IconButton
            icon="arrow-down"
            color="accent"
            label={`Move ${name} down`}
            disabled={index === setCount - 1}
            onPress={() => moveSetBy(1)}
          />
        </>
      ) : (
        children
      )}
      <IconButton
        icon="menu"
        color={isExpanded ? 'accent' : 'mutedText'}
        label={`Reorder ${name}`}
        aria-expanded={isExpanded}
        accessibilityActions={MOVE_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveSetBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={beginReorder}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ controls: { marginLeft: 'auto', marginRight: -10 } });
