import { ORDER_KEYBOARD_ID } from '@/services/shop/orders';
import { createRequiredContext } from '@/stores/requiredContext';
import { useFit } from '@/stores/useFit';
import type { Fit } from '@/types/fit';
import type { ShopOrder } from '@/types/shop';

interface ActiveOrder {
  order: ShopOrder;
  /** The one write that an order makes to the user's collection. */
  completeOrder(): void;
}

export const [OrderProvider, useOrder] = createRequiredContext<ActiveOrder>('OrderProvider');

export function useOrderFit(): Fit {
  const fit = useFit(ORDER_KEYBOARD_ID);
  if (!fit) throw new Error('useOrderFit requires the collection of an order');
  return fit;
}
