import type { KitType } from './catalog';
import type { FitResult } from './fit';

export interface Suggestion {
  kits: KitType[];
  capCount: number;
  /** The drop in the MISSING count. */
  coveredCount: number;
  /** Stand-ins on the whole board after the purchase. */
  standInCount: number;
  /** True if this is listed for leaving fewer stand-ins than the first suggestion. */
  isLegendAlternative: boolean;
  coveredPositionIds: string[];
  /** The whole board, refitted with the kits. */
  results: FitResult[];
}

export interface LegendKit {
  kitType: KitType;
  replacedCount: number;
}
