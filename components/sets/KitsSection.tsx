import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { KitPicture } from '@/components/catalog/KitPicture';
import { CheckMark } from '@/components/ui/CheckMark';
import { ChoiceTile } from '@/components/ui/ChoiceGroup';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { countCaps } from '@/services/catalog/caps';
import { getKit } from '@/services/catalog/kits';
import { formatCount } from '@/services/text/format';
import { KIT_NAMES } from '@/services/text/names';
import { KIT_TYPES } from '@/types/catalog';

import type { KitSelection } from './useKitSelection';

export function KitsSection({ selectedKits, editedKits, requestKits }: KitSelection): ReactElement {
  return (
    <Section title="Kits" hint="Each kit adds its typical caps.">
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
    </Section>
  );
}

const styles = StyleSheet.create({ kit: { flexGrow: 1, paddingHorizontal: 8 } });
