import { xor } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';
import { KIT_TYPES, type KitType } from '@/types/catalog';

import type { KitSelection } from './useKitSelection';

const SHORTCUTS: Record<string, readonly KitType[]> = {
  'Standard 104': ['BASE', 'MODIFIERS', 'ARROWS_NAV', 'NUMPAD'],
  '60% only': ['BASE', 'MODIFIERS'],
  Everything: KIT_TYPES,
};

export function KitShortcuts({ selectedKits, requestKits }: KitSelection): ReactElement {
  return (
    <Section title="What came in the box?" hint="Pick one, or tick single kits further down.">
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
    </Section>
  );
}
