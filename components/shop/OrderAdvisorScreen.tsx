import type { ReactElement } from 'react';

import { AdvisorView } from '@/components/advisor/AdvisorScreen';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { navigateBack } from '@/components/ui/navigateBack';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { isOrderSolved, listFetchedSets } from '@/services/shop/orders';
import { useCollectionActions } from '@/stores/collectionContext';

import { useOrder, useOrderFit } from './orderContext';

export function OrderAdvisorScreen(): ReactElement {
  const { order } = useOrder();
  const { deleteSet } = useCollectionActions();
  const fit = useOrderFit();
  const footer = (
    <>
      {listFetchedSets(order, fit.sets).map((set) => (
        <Row key={set.id} justify="space-between">
          <Text variant="mono">{`Fetched: ${set.name}`}</Text>
          <TextButton title="Put back" icon="rotate-ccw" onPress={() => deleteSet(set.id)} />
        </Row>
      ))}
      <Button
        variant={isOrderSolved(order, fit) ? 'primary' : 'secondary'}
        title="Back to the order"
        onPress={() => navigateBack()}
      />
    </>
  );
  return <AdvisorView fit={fit} footer={footer} />;
}
