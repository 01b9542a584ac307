import type { BottomRow, KitType, Layout, Profile, Shape, Stem } from '@/types/catalog';
import type { PaletteRole } from '@/types/keycapSet';

export const PROFILE_NAMES: Record<Profile, string> = {
  CHERRY: 'Cherry',
  OEM: 'OEM',
  SA: 'SA',
  MT3: 'MT3',
  KAT: 'KAT',
  XDA: 'XDA',
  DSA: 'DSA',
  KAM: 'KAM',
  LOW_PROFILE: 'Low profile',
};

export const STEM_NAMES: Record<Stem, string> = {
  MX: 'MX',
  ALPS: 'Alps',
  TOPRE: 'Topre',
  CHOC: 'Choc',
};

export const LAYOUT_NAMES: Record<Layout, string> = {
  '40': '40%',
  '60': '60%',
  '65': '65%',
  '75': '75%',
  TKL: 'TKL',
  FULL: 'Full size',
  SPLIT: 'Split',
};

export const BOTTOM_ROW_NAMES: Record<BottomRow, string> = {
  CLASSIC: 'Classic',
  TSANGAN: 'Tsangan',
  BLOCKER: 'Blocker',
  SPLIT: 'Split spacebar',
};

export const SHAPE_NAMES: Record<Shape, string> = {
  STANDARD: 'Standard',
  ISO_ENTER: 'ISO Enter',
  TALL: 'Tall',
  BAR: 'Spacebar',
};

export const ROW_NAMES: readonly string[] = [
  'function',
  'number',
  'top',
  'home',
  'shift',
  'bottom',
];

export const KIT_NAMES: Record<KitType, string> = {
  BASE: 'Base',
  MODIFIERS: 'Modifiers',
  ALPHAS_EXTRA: 'Extra alphas',
  NOVELTIES: 'Novelties',
  NUMPAD: 'Numpad',
  FORTIES: 'Forties',
  SPACEBARS: 'Spacebars',
  ISO: 'ISO',
  TSANGAN_WKL: 'Tsangan / WKL',
  SPLIT_SPACE: 'Split space',
  ARROWS_NAV: 'Arrows & nav',
  EXTENSIONS: 'Extensions',
};

export const PALETTE_ROLE_NAMES: Record<PaletteRole, string> = {
  alphas: 'Alphas',
  modifiers: 'Modifiers',
  accent: 'Accent',
  alphaLegends: 'Alpha legends',
  modifierLegends: 'Modifier legends',
};
