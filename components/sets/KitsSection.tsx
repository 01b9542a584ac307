import { difference, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { KitPicture } from '@/components/catalog/KitPicture';
import { Chip } from '@/components/ui/Chip';
import { CheckMark } from '@/components/ui/CheckMark';
import { ChoiceTile } from '@/components/ui/ChoiceGroup';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { countCaps } from '@/services/catalog/caps';
import { getKit } from '@/services/catalog/kits';
import { isKitEdited, listSelectedKits, selectKits } from '@/services/catalog/kitSelection';
import { formatCount, joinWords } from '@/services/text/format';
import { KIT_NAMES } from '@/services/text/names';
import { KIT_TYPES, type KitType } from '@/types/catalog';
import type { CapDraft } from '@/types/keycapSet';

const SHORTCUTS: Record<string, readonly KitType[]> = {
  'Standard 104': ['BASE', 'MODIFIERS', 'ARROWS_NAV', 'NUMPAD'],
  '60% only': ['BASE', 'MODIFIERS'],
  Everything: KIT_TYPES,
};

interface KitsSectionProps {
  caps: readonly CapDraft[];
  onChange(caps: CapDraft[]): void;
}

export function KitsSection({ caps, onChange }: KitsSectionProps): ReactElement {
  const [pendingKits, setPendingKits] = useState<readonly KitType[] | null>(null);
  const selectedKits = listSelectedKits(caps);
  const editedKits = selectedKits.filter((kitType) => isKitEdited(caps, kitType));

  function applyKits(kitTypes: readonly KitType[]): void {
    setPendingKits(null);
    onChange(selectKits(caps, kitTypes));
  }

  function requestKits(kitTypes: readonly KitType[]): void {
    if (difference(editedKits, kitTypes).length > 0) setPendingKits(kitTypes);
    else applyKits(kitTypes);
  }

  return (
    <Section title="Kits" hint="Tick what came in the box. Each kit adds its typical caps.">
      <Row wrap gap={8}>
        {Object.entries(SHORTCUTS).map(([title, kitTypes]) => (
          <Chip
            key={title}
            title={title}
            isActive={xor(kitTypes, selectedKits).length === 0}
            onPress={() => requestKits(kitTypes)}
          />
        ))}
      </Row>
      <Grid columnCount={2}>
        {KIT_TYPES.map((kitType) => (
          <ChoiceTile
            key={kitType}
            role="checkbox"
            label={`${KIT_NAMES[kitType]} kit`}
            isSelected={selectedKits.includes(kitType)}
            onPress={() => requestKits(xor(selectedKits, [kitType]))}
          >
            <Column gap={8} style={styles.kit}>
              <KitPicture kitType={kitType} />
              <Row gap={4}>
                <Column fill>
                  <Text variant="label">{KIT_NAMES[kitType]}</Text>
                  <Text variant="caption" color="mutedText">
                    {editedKits.includes(kitType)
                      ? 'Edited'
                      : formatCount(countCaps(getKit(kitType).caps), 'cap')}
                  </Text>
                </Column>
                <CheckMark isChecked={selectedKits.includes(kitType)} />
              </Row>
            </Column>
          </ChoiceTile>
        ))}
      </Grid>
      {pendingKits && (
        <ConfirmSheet
          title="Remove edited caps?"
          message={`You changed caps in ${joinWords(difference(editedKits, pendingKits).map((kitType) => KIT_NAMES[kitType]))}. Unticking removes them, with your changes.`}
          confirmTitle="Remove"
          onCancel={() => setPendingKits(null)}
          onConfirm={() => applyKits(pendingKits)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ kit: { flexGrow: 1, paddingHorizontal: 8 } });
