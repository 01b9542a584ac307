import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { createFetchedSetDraft, listFetchedSets } from '@/services/shop/orders';
import { formatCount } from '@/services/text/format';
import {
  useCollection,
  useCollectionActions,
  type KitActionProps,
} from '@/stores/collectionContext';
import { useDevice } from '@/stores/deviceContext';

import { useOrder } from './orderContext';

export function FetchKitsButton({ kits }: KitActionProps): ReactElement {
  const device = useDevice();
  const { order } = useOrder();
  const { addSet } = useCollectionActions();
  const fetchedCount = useCollection(({ sets }) => listFetchedSets(order, sets).length);
  const isAllowed = fetchedCount + kits.length <= order.maxKitCount;
  const allowance =
    order.maxKitCount === 0 ? 'no new kits' : `${formatCount(order.maxKitCount, 'kit')} in all`;

  function fetchKits(): void {
    for (const kit of kits) addSet(createFetchedSetDraft(order, kit));
    device.playHaptic('light');
  }

  return (
    <>
      <Button title="Fetch from the back room" disabled={!isAllowed} onPress={fetchKits} />
      {!isAllowed && (
        <Text
          variant="mono"
          color="mutedText"
          align="center"
        >{`The ticket allows ${allowance}.`}</Text>
      )}
    </>
  );
}
