import { useState, type ReactElement } from 'react';

import { FitView } from '@/components/fit/FitView';
import { Button } from '@/components/ui/Button';
import { createOrderCollection, isOrderSolved, listOrderConditions } from '@/services/shop/orders';
import { useCollectionStore } from '@/stores/collectionContext';
import { useDevice } from '@/stores/deviceContext';

import { HandOverSheet } from './HandOverSheet';
import { HintSheet } from './HintSheet';
import { useOrder, useOrderFit } from './orderContext';
import { Ticket } from './Ticket';

export function OrderScreen(): ReactElement {
  const device = useDevice();
  const store = useCollectionStore();
  const { order, completeOrder } = useOrder();
  const fit = useOrderFit();
  const [openSheet, setOpenSheet] = useState<'HINTS' | 'HAND_OVER' | null>(null);

  function resetOrder(): void {
    store.setState(createOrderCollection(order));
    device.announceMessage('The order is reset');
  }

  function submitOrder(): void {
    completeOrder();
    device.playHaptic('success');
    setOpenSheet('HAND_OVER');
  }

  return (
    <>
      <FitView
        fit={fit}
        banner={
          <Ticket
            order={order}
            conditions={listOrderConditions(order, fit)}
            isStamped={openSheet === 'HAND_OVER'}
            onShowHints={() => setOpenSheet('HINTS')}
            onReset={resetOrder}
          />
        }
        primaryAction={
          <Button
            grow
            title="Hand it over"
            disabled={!isOrderSolved(order, fit)}
            onPress={submitOrder}
          />
        }
      />
      {openSheet === 'HINTS' && <HintSheet order={order} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'HAND_OVER' && (
        <HandOverSheet order={order} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
