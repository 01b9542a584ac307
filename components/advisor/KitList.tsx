import type { ReactElement } from 'react';

import { KitPicture } from '@/components/catalog/KitPicture';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { countCaps } from '@/services/catalog/caps';
import { getKit } from '@/services/catalog/kits';
import { KIT_NAMES } from '@/services/text/names';
import type { KitType } from '@/types/catalog';

export const TYPICAL_CONTENTS_HINT =
  'Kit contents are typical, so compare with the seller’s picture before you buy.';

export function KitList({ kits }: { kits: readonly KitType[] }): ReactElement {
  return (
    <Column gap={8}>
      {kits.map((kitType) => (
        <Row key={kitType} gap={12}>
          <Column fill>
            <KitPicture kitType={kitType} />
          </Column>
          <Column fill>
            <Text role="heading" variant="heading">
              {KIT_NAMES[kitType]}
            </Text>
            <Text
              variant="detail"
              color="mutedText"
            >{`Kit of ${countCaps(getKit(kitType).caps)}`}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
