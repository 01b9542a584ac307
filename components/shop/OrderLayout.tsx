import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { NotFoundScreen } from '@/components/root/NotFoundScreen';
import { ScreenStack } from '@/components/root/ScreenStack';
import { ThemeNameContext } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { createOrderCollection, getOrderState, SHOP_ORDERS } from '@/services/shop/orders';
import {
  CollectionProvider,
  useCollection,
  useCollectionActions,
  type CollectionContextValue,
} from '@/stores/collectionContext';
import { createCollectionStore } from '@/stores/collectionStore';
import { useDevice } from '@/stores/deviceContext';
import type { ShopOrder } from '@/types/shop';

import { FetchKitsButton } from './FetchKitsButton';
import { LockedOrderCard } from './LockedOrderCard';
import { OrderProvider } from './orderContext';

/** Gives the order's screens a store with no saver, so they cannot touch the user's data. */
function OrderScreens({ order }: { order: ShopOrder }): ReactElement {
  const device = useDevice();
  const { completeShopOrder } = useCollectionActions();
  const [collectionContext] = useState((): CollectionContextValue => ({
    store: createCollectionStore(createOrderCollection(order), device),
    offeredActions: {
      KitAction: FetchKitsButton,
      openAdvisor: () => router.navigate(`/order/${order.index}/advisor`),
    },
  }));
  return (
    <OrderProvider value={{ order, completeOrder: () => completeShopOrder(order.index) }}>
      <CollectionProvider value={collectionContext}>
        <ScreenStack />
      </CollectionProvider>
    </OrderProvider>
  );
}

function LockedOrderScreen({ order }: { order: ShopOrder }): ReactElement {
  return (
    <Screen>
      <EmptyState
        picture={<LockedOrderCard order={order} />}
        title="This order is still sealed"
        message="Customers are served in turn."
      >
        <Button title="Back to the counter" onPress={() => router.dismissTo('/shop')} />
      </EmptyState>
    </Screen>
  );
}

export function OrderLayout({ orderIndex }: { orderIndex: number }): ReactElement {
  const state = useCollection(({ shopOrders }) => getOrderState(orderIndex, shopOrders));
  const order = SHOP_ORDERS.find(({ index }) => index === orderIndex);
  if (!order) return <NotFoundScreen subject="Order" />;
  return (
    <ThemeNameContext value="shop">
      {state === 'LOCKED' ? <LockedOrderScreen order={order} /> : <OrderScreens order={order} />}
    </ThemeNameContext>
  );
}
