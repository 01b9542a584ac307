import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { SHOP_ORDERS } from '@/services/shop/orders';
import type { ShopOrder } from '@/types/shop';

import { CustomerHeading } from './CustomerHeading';
import { Stamp } from './Stamp';

export function HandOverSheet({
  order,
  onClose,
}: {
  order: ShopOrder;
  onClose(): void;
}): ReactElement {
  const buttonTitle = order.index < SHOP_ORDERS.length ? 'Next customer' : 'Close up for the day';

  function returnToShop(): void {
    onClose();
    router.dismissTo('/shop');
  }

  return (
    <Sheet
      title="Handed over"
      footer={<Button title={buttonTitle} onPress={returnToShop} />}
      onClose={returnToShop}
    >
      <CustomerHeading order={order}>
        <Stamp isAnimated />
      </CustomerHeading>
      <Text>{`“${order.thanks}”`}</Text>
      <Notice title="What you learned" message={order.lesson} />
    </Sheet>
  );
}
