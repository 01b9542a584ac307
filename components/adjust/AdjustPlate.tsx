import { isEqual } from 'es-toolkit';
import type { ReactElement } from 'react';

import { LivePlate } from '@/components/plate/LivePlate';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { addKey } from '@/services/adjust/keyEdits';
import { layOutKeyRows, listKeyAddresses } from '@/services/adjust/keyRows';
import { listKeySlots } from '@/services/adjust/keySlots';
import { ACCENT_CAP_COLORS, EMPTY_SOCKET_APPEARANCE } from '@/services/plate/plateColors';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createCapKey, createPlateKey } from '@/services/plate/plateKeys';
import { formatCount } from '@/services/text/format';
import { formatKeyName, formatRow } from '@/services/text/keyText';
import type { Profile } from '@/types/catalog';

import type { KeyEditor } from './useKeyEditor';

export function AdjustPlate({
  editor,
  profile,
}: {
  editor: KeyEditor;
  profile: Profile;
}): ReactElement {
  const { keyRows, selection, selectKey, applyEdit } = editor;
  const positions = layOutKeyRows(keyRows);
  const addresses = listKeyAddresses(keyRows);
  const slots = listKeySlots(keyRows);
  const selectedIndex = addresses.findIndex((address) => isEqual(address, selection));
  useAnnouncement(
    selection
      ? `${formatKeyName(positions[selectedIndex])}, ${formatRow(selection.row)}`
      : undefined,
  );

  const drawing = buildPlateDrawing([
    ...positions.map((position, index) => ({
      ...createCapKey(position, profile),
      ...(index === selectedIndex && { ...ACCENT_CAP_COLORS, isSelected: true }),
    })),
    ...slots.map((slot) =>
      createPlateKey({ ...slot, label: '' }, { ...EMPTY_SOCKET_APPEARANCE, mark: 'PLUS' }),
    ),
  ]);

  function pressKey(id: string): void {
    const slot = slots.find((other) => other.id === id);
    if (slot) applyEdit(addKey(keyRows, slot));
    else selectKey(addresses[positions.findIndex((position) => position.id === id)]);
  }

  const keyCount = formatCount(positions.length, 'key');
  const previousIndex = selectedIndex > 0 ? selectedIndex - 1 : addresses.length - 1;
  return (
    <LivePlate
      hasFixedHeight
      drawing={drawing}
      label={`Plate to adjust, ${keyCount}`}
      onPressKey={pressKey}
    >
      <Row>
        <Column fill>
          <Text variant="mono" color="mutedText">
            {keyCount}
          </Text>
        </Column>
        <IconButton
          icon="chevron-left"
          color="mutedText"
          label="Select previous key"
          onPress={() => selectKey(addresses[previousIndex])}
        />
        <IconButton
          icon="chevron-right"
          color="mutedText"
          label="Select next key"
          onPress={() => selectKey(addresses[(selectedIndex + 1) % addresses.length])}
        />
      </Row>
    </LivePlate>
  );
}
