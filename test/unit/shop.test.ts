import { range } from 'es-toolkit';

import { createKeycapSet } from '@/services/catalog/caps';
import { computeFit } from '@/services/fit/computeFit';
import { countResults } from '@/services/fit/fitCounts';
import {
  createFetchedSetDraft,
  createOrderCollection,
  getOrderState,
  isOrderSolved,
  SHOP_ORDERS,
} from '@/services/shop/orders';
import { KIT_TYPES } from '@/types/catalog';

/** Tries every combination of switches, slack and at most one fetched kit. */
function listSolutions(order) {
  const {
    keyboards: [keyboard],
    sets,
  } = createOrderCollection(order);
  return range(2 ** sets.length).flatMap((switchMask) =>
    [null, ...KIT_TYPES].flatMap((kit) => {
      const switchedSets = sets.map((set, index) => ({
        ...set,
        enabled: Boolean(switchMask & (1 << index)),
      }));
      const fetchedSets = kit
        ? [createKeycapSet('fetched', createFetchedSetDraft(order, kit))]
        : [];
      return range(21)
        .map((tenths) => ({ switchedSets, kit, slackMm: tenths / 10 }))
        .filter(({ slackMm }) =>
          isOrderSolved(order, computeFit(keyboard, [...switchedSets, ...fetchedSets], slackMm)),
        );
    }),
  );
}

describe.each([
  [1, 13, { requiredSetIndexes: [0, 1], minSlackMm: 0, kits: [null] }],
  [2, 87, { requiredSetIndexes: [2], minSlackMm: 0, kits: [null] }],
  [3, 1, { requiredSetIndexes: [0, 1], minSlackMm: 1.1, kits: [null] }],
  [4, 4, { requiredSetIndexes: [0], minSlackMm: 0, kits: ['ISO'] }],
  [5, 8, { requiredSetIndexes: [0, 1], minSlackMm: 0.6, kits: ['TSANGAN_WKL'] }],
])('order %d', (orderIndex, missingCount, expectedSolution) => {
  const order = SHOP_ORDERS[orderIndex - 1];

  test(`starts unsolved, with ${missingCount} missing`, () => {
    const {
      keyboards: [keyboard],
      sets,
    } = createOrderCollection(order);
    const fit = computeFit(keyboard, sets, keyboard.slackMm);
    expect(countResults(fit.results).MISSING).toBe(missingCount);
    expect(isOrderSolved(order, fit)).toBe(false);
  });

  test('can be solved, and only in the intended way', () => {
    const solutions = listSolutions(order);
    expect({
      requiredSetIndexes: range(order.sets.length).filter((index) =>
        solutions.every(({ switchedSets }) => switchedSets[index].enabled),
      ),
      minSlackMm: Math.min(...solutions.map(({ slackMm }) => slackMm)),
      kits: [...new Set(solutions.map(({ kit }) => kit))],
    }).toEqual(expectedSolution);
  });
});

test('only the order after the last completed one is open', () => {
  const states = SHOP_ORDERS.map(({ index }) =>
    getOrderState(index, [{ index: 1, state: 'DONE' }]),
  );
  expect(states).toEqual(['DONE', 'OPEN', 'LOCKED', 'LOCKED', 'LOCKED']);
});
