import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';

import { ShapeChoice } from '@/components/catalog/ShapeChoice';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import {
  addKey,
  canSplitKey,
  changeKey,
  moveKey,
  removeKey,
  splitKey,
} from '@/services/adjust/keyEdits';
import { getRowKeys, type KeyAddress } from '@/services/adjust/keyRows';
import { listKeySlots } from '@/services/adjust/keySlots';
import { FIXED_WIDTHS_U } from '@/services/layout/geometry';
import { formatLegend, formatRow } from '@/services/text/keyText';
import type { Shape } from '@/types/catalog';

import { KeyForm } from './KeyForm';
import type { KeyEditor } from './useKeyEditor';

export function SelectedKeyPanel({
  editor,
  address,
}: {
  editor: KeyEditor;
  address: KeyAddress;
}): ReactElement {
  const { keyRows, formVersion, applyEdit } = editor;
  const key = getRowKeys(keyRows, address.row)[address.index];

  function changeShape(shape: Shape): void {
    applyEdit(
      changeKey(keyRows, address, {
        label: key.label,
        shape,
        widthU: FIXED_WIDTHS_U[shape] ?? key.widthU,
      }),
    );
  }

  function addKeyAtRowEnd(): void {
    const rowSlots = listKeySlots(keyRows).filter(({ row }) => row === address.row);
    applyEdit(addKey(keyRows, rowSlots[rowSlots.length - 1]));
  }

  return (
    <Section
      title={`${formatLegend(key.label)} key`}
      action={
        <Text variant="mono" color="mutedText">
          {upperFirst(formatRow(address.row))}
        </Text>
      }
    >
      <KeyForm
        key={formVersion}
        spec={key}
        onChange={(spec, fieldName) => applyEdit(changeKey(keyRows, address, spec), fieldName)}
      />
      <Row wrap gap={8}>
        <Button
          isIconOnly
          variant="secondary"
          title="Move left"
          icon="arrow-left"
          onPress={() => applyEdit(moveKey(keyRows, address, -1))}
        />
        <Button
          isIconOnly
          variant="secondary"
          title="Move right"
          icon="arrow-right"
          onPress={() => applyEdit(moveKey(keyRows, address, 1))}
        />
        <Button
          grow
          variant="secondary"
          title="Split"
          disabled={!canSplitKey(key)}
          onPress={() => applyEdit(splitKey(keyRows, address))}
        />
        <Button
          grow
          variant="danger"
          title="Remove"
          onPress={() => applyEdit(removeKey(keyRows, address))}
        />
      </Row>
      <ShapeChoice value={key.shape} onChange={changeShape} />
      <TextButton title="Add a key to this row" icon="plus" onPress={addKeyAtRowEnd} />
    </Section>
  );
}
