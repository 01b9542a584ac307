import type { KitType, Profile, Stem } from './catalog';
import type { BoardPreset } from './keyboard';

export type OrderState = 'LOCKED' | 'OPEN' | 'DONE';

export type CustomerId = 'novelist' | 'clerk' | 'setter' | 'translator' | 'founder';

export interface OrderSetDef {
  name: string;
  profile: Profile;
  stem: Stem;
  enabled: boolean;
  palette: string[];
  kits: KitType[];
  lostLegends?: string[];
  /** Row notation, keyed by row index. */
  singleCaps?: Partial<Record<string, string>>;
}

export interface ShopOrder {
  index: number;
  customer: { id: CustomerId; name: string; trade: string };
  request: string;
  thanks: string;
  lesson: string;
  hints: string[];
  keyboard: BoardPreset & { profile: Profile; stem: Stem; slackMm: number };
  sets: OrderSetDef[];
  targetMaxMissing: number;
  targetMaxSlack: number;
  maxKitCount: number;
}

export interface OrderCondition {
  text: string;
  isMet: boolean;
}
