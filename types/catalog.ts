export const PROFILES = [
  'CHERRY',
  'OEM',
  'SA',
  'MT3',
  'KAT',
  'XDA',
  'DSA',
  'KAM',
  'LOW_PROFILE',
] as const;
export type Profile = (typeof PROFILES)[number];

export const STEMS = ['MX', 'ALPS', 'TOPRE', 'CHOC'] as const;
export type Stem = (typeof STEMS)[number];

export const LAYOUTS = ['40', '60', '65', '75', 'TKL', 'FULL', 'SPLIT'] as const;
export type Layout = (typeof LAYOUTS)[number];

export const STANDARDS = ['ANSI', 'ISO'] as const;
export type Standard = (typeof STANDARDS)[number];

export const BOTTOM_ROWS = ['CLASSIC', 'TSANGAN', 'BLOCKER', 'SPLIT'] as const;
export type BottomRow = (typeof BOTTOM_ROWS)[number];

/** Stored by index: append only. */
export const SHAPES = ['STANDARD', 'ISO_ENTER', 'TALL', 'BAR'] as const;
export type Shape = (typeof SHAPES)[number];

/** Stored by index: append only. */
export const KIT_TYPES = [
  'BASE',
  'MODIFIERS',
  'ALPHAS_EXTRA',
  'NOVELTIES',
  'NUMPAD',
  'FORTIES',
  'SPACEBARS',
  'ISO',
  'TSANGAN_WKL',
  'SPLIT_SPACE',
  'ARROWS_NAV',
  'EXTENSIONS',
] as const;
export type KitType = (typeof KIT_TYPES)[number];

/** Row indexes, from the function row (0) to the bottom row (5). */
export const ROWS: readonly number[] = [0, 1, 2, 3, 4, 5];

export interface ProfileRow {
  profile: Profile;
  row: number;
  heightMm: number;
  /** The maker's label. Rows with the same label share one mould; null for a uniform profile. */
  mouldLabel: string | null;
}

export interface KeySize {
  widthU: number;
  shape: Shape;
}

/** A line of identical caps. An empty legend is a blank cap. */
export interface CapSpec extends KeySize {
  row: number;
  legend: string;
  count: number;
}

export interface KitDef {
  kitType: KitType;
  caps: CapSpec[];
}
