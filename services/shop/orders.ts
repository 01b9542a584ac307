import { createKeycapSet } from '@/services/catalog/caps';
import { createKitCaps, parseCapRows } from '@/services/catalog/kits';
import { countResults } from '@/services/fit/fitCounts';
import { formatCount, formatMillimetres } from '@/services/text/format';
import { KIT_NAMES } from '@/services/text/names';
import type { KitType } from '@/types/catalog';
import { EMPTY_COLLECTION, type Collection, type ShopOrderProgress } from '@/types/collection';
import type { Fit } from '@/types/fit';
import type { KeycapSet, SetDraft } from '@/types/keycapSet';
import type { OrderCondition, OrderSetDef, OrderState, ShopOrder } from '@/types/shop';

import orderData from './orders.json';

export const SHOP_ORDERS = orderData as ShopOrder[];
export const ORDER_KEYBOARD_ID = 'order';

export function getOrderState(
  orderIndex: number,
  progress: readonly ShopOrderProgress[],
): OrderState {
  const doneIndexes = progress.map(({ index }) => index);
  if (doneIndexes.includes(orderIndex)) return 'DONE';
  return orderIndex === 1 || doneIndexes.includes(orderIndex - 1) ? 'OPEN' : 'LOCKED';
}

function createOrderSet(
  { kits, lostLegends = [], singleCaps = {}, enabled, ...details }: OrderSetDef,
  index: number,
): KeycapSet {
  const caps = [
    ...createKitCaps(kits).filter(({ legend }) => !lostLegends.includes(legend)),
    ...parseCapRows(singleCaps).map((cap) => ({ ...cap, kitType: null })),
  ];
  return { ...createKeycapSet(`order-set-${index}`, { ...details, caps }), enabled };
}

export function createOrderCollection({ index, keyboard, sets }: ShopOrder): Collection {
  return {
    ...EMPTY_COLLECTION,
    keyboards: [{ ...keyboard, id: ORDER_KEYBOARD_ID, name: `Order No. ${index}`, createdAt: '' }],
    sets: sets.map(createOrderSet),
  };
}

/** Each fetched kit becomes a set of its own, after the customer's. */
export function createFetchedSetDraft(
  { keyboard: { profile, stem } }: ShopOrder,
  kit: KitType,
): SetDraft {
  return { name: `${KIT_NAMES[kit]} kit`, profile, stem, palette: [], caps: createKitCaps([kit]) };
}

export function listFetchedSets(order: ShopOrder, sets: readonly KeycapSet[]): KeycapSet[] {
  return sets.slice(order.sets.length);
}

export function listOrderConditions(order: ShopOrder, fit: Fit): OrderCondition[] {
  const { targetMaxMissing, targetMaxSlack, maxKitCount } = order;
  return [
    {
      text: `${targetMaxMissing} missing`,
      isMet: countResults(fit.results).MISSING <= targetMaxMissing,
    },
    { text: `Slack ≤ ${formatMillimetres(targetMaxSlack)}`, isMet: fit.slackMm <= targetMaxSlack },
    {
      text: maxKitCount === 0 ? 'No new kits' : `${formatCount(maxKitCount, 'kit')} at most`,
      isMet: listFetchedSets(order, fit.sets).length <= maxKitCount,
    },
  ];
}

export function isOrderSolved(order: ShopOrder, fit: Fit): boolean {
  return listOrderConditions(order, fit).every(({ isMet }) => isMet);
}
