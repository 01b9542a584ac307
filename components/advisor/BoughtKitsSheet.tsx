import { useState, type ReactElement } from 'react';

import { PaletteStrip } from '@/components/palette/PaletteStrip';
import { createStyleHook } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { getCardStyle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createKitCaps } from '@/services/catalog/kits';
import { formatKitNames } from '@/services/text/adviceText';
import { KIT_NAMES, PROFILE_NAMES, STEM_NAMES } from '@/services/text/names';
import { suggestUniqueName } from '@/services/validation/names';
import {
  useCollection,
  useCollectionActions,
  type KitActionProps,
} from '@/stores/collectionContext';
import { useDevice } from '@/stores/deviceContext';
import type { EditResult } from '@/types/collection';
import type { KeycapSet } from '@/types/keycapSet';

export function BoughtKitsSheet({
  keyboard: { profile, stem },
  kits,
  onClose,
}: KitActionProps & { onClose(): void }): ReactElement {
  const styles = useStyles();
  const device = useDevice();
  const actions = useCollectionActions();
  const sets = useCollection((collection) => collection.sets);
  const [rejection, setRejection] = useState<string | null>(null);

  function finishEdit(result: EditResult, setName: string): void {
    if (!result.isAccepted) {
      setRejection(result.message);
      return;
    }
    actions.switchSets([result.id], true);
    device.playHaptic('success');
    device.announceMessage(`Added to ${setName}`);
    onClose();
  }

  function addToSet(set: KeycapSet): void {
    finishEdit(
      actions.updateSet(set.id, { ...set, caps: [...set.caps, ...createKitCaps(kits)] }),
      set.name,
    );
  }

  function addAsNewSet(): void {
    const baseName = `${PROFILE_NAMES[profile]} ${kits.length === 1 ? KIT_NAMES[kits[0]] : 'kits'}`;
    const name = suggestUniqueName(
      baseName,
      sets.map((set) => set.name),
    );
    finishEdit(
      actions.addSet({ name, profile, stem, palette: [], caps: createKitCaps(kits) }),
      name,
    );
  }

  const footer = (
    <>
      {rejection !== null && <Notice tone="error" message={rejection} />}
      <Button variant="secondary" title="Add as a new set" onPress={addAsNewSet} />
    </>
  );
  return (
    <Sheet title="Where do the caps go?" footer={footer} onClose={onClose}>
      <Text color="mutedText">{`${formatKitNames(kits)}, in ${PROFILE_NAMES[profile]} with ${STEM_NAMES[stem]} stems.`}</Text>
      <Column gap={8}>
        {sets
          .filter((set) => set.profile === profile && set.stem === stem)
          .map((set) => (
            <Touchable
              key={set.id}
              label={`Add to ${set.name}`}
              onPress={() => addToSet(set)}
              style={styles.setRow}
            >
              <Icon name="plus" color="accent" />
              <Column fill>
                <Text variant="strong">{set.name}</Text>
                {!set.enabled && (
                  <Text variant="caption" color="mutedText">
                    Will be switched on
                  </Text>
                )}
              </Column>
              <PaletteStrip palette={set.palette} swatchSize={16} />
            </Touchable>
          ))}
      </Column>
    </Sheet>
  );
}

const useStyles = createStyleHook((theme) => ({
  setRow: {
    ...getCardStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: theme.colors.controlBorder,
  },
}));
