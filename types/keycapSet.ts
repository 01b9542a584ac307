import type { CapSpec, KitType, Profile, Stem } from './catalog';

export interface CapDraft extends CapSpec {
  /** The kit that added the cap; null for a cap added singly. */
  kitType: KitType | null;
}

export interface Cap extends CapDraft {
  id: string;
  setId: string;
}

export interface SetDraft {
  name: string;
  profile: Profile;
  stem: Stem;
  /** Five `#RRGGBB` colours in PALETTE_ROLES order, or empty. */
  palette: string[];
  caps: CapDraft[];
}

export interface KeycapSet extends SetDraft {
  id: string;
  enabled: boolean;
  createdAt: string;
  caps: Cap[];
}

export const PALETTE_ROLES = [
  'alphas',
  'modifiers',
  'accent',
  'alphaLegends',
  'modifierLegends',
] as const;
export type PaletteRole = (typeof PALETTE_ROLES)[number];
