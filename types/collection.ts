import type { Keyboard } from './keyboard';
import type { KeycapSet } from './keycapSet';

export interface PullRunProgress {
  keyboardId: string;
  /** Identifies the assignment that the steps were ticked for. */
  fingerprint: string;
  doneStepIndexes: number[];
}

/** Only completed orders are stored; LOCKED and OPEN derive from them. */
export interface ShopOrderProgress {
  index: number;
  state: 'DONE';
}

/** Everything that the app stores. */
export interface Collection {
  keyboards: Keyboard[];
  sets: KeycapSet[];
  pullProgress: PullRunProgress[];
  shopOrders: ShopOrderProgress[];
}

export const EMPTY_COLLECTION: Collection = {
  keyboards: [],
  sets: [],
  pullProgress: [],
  shopOrders: [],
};

/** A rejected edit changes nothing, and `message` is text for the user. */
export type EditResult = { isAccepted: true; id: string } | { isAccepted: false; message: string };
