import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ThemeNameContext } from '@/components/theme/theme';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { getOrderState, SHOP_ORDERS } from '@/services/shop/orders';
import { useCollection } from '@/stores/collectionContext';

import { CounterScene } from './CounterScene';
import { DoneOrderCard } from './DoneOrderCard';
import { LockedOrderCard } from './LockedOrderCard';
import { OpenOrderCard } from './OpenOrderCard';

const OPENING =
  'Nobody brings typewriters any more. They bring keyboards, and today the counter is yours.';
const ENDING =
  'The bell is still and five keyboards have gone home whole. Hester leaves the lamp on for you. There is one board left to fit: your own.';

const ORDER_CARDS = { LOCKED: LockedOrderCard, OPEN: OpenOrderCard, DONE: DoneOrderCard };

export function ShopScreen(): ReactElement {
  const progress = useCollection(({ shopOrders }) => shopOrders);
  const entries = SHOP_ORDERS.map((order) => ({
    order,
    state: getOrderState(order.index, progress),
  }));
  const isFinished = entries.every(({ state }) => state === 'DONE');
  // Done orders go last, so the waiting customer is always at the counter.
  const queue = sortBy(entries, [({ state }) => state === 'DONE', ({ order }) => order.index]);
  return (
    <ThemeNameContext value="shop">
      <Screen
        isInTabs
        header={
          <TabHeader
            title="Quill & Platen"
            subtitle={`Typewriter shop · ${progress.length} of ${entries.length} served`}
          />
        }
      >
        <ScrollBody gap={14}>
          <CounterScene signText={isFinished ? 'THE END' : 'OPEN'} />
          <Text>{isFinished ? ENDING : OPENING}</Text>
          {queue.map(({ order, state }) => {
            const OrderCard = ORDER_CARDS[state];
            return (
              <OrderCard
                key={order.index}
                order={order}
                onOpen={() => router.navigate(`/order/${order.index}`)}
              />
            );
          })}
        </ScrollBody>
      </Screen>
    </ThemeNameContext>
  );
}
