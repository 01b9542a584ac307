import type { BottomRow, KeySize, Layout, Profile, Standard, Stem } from './catalog';

/** A key's geometry in key units. `x` and `widthU` of an ISO Enter describe its lower part. */
export interface KeyGeometry extends KeySize {
  x: number;
  y: number;
}

export interface Position extends KeyGeometry {
  id: string;
  keyboardId: string;
  row: number;
  label: string;
}

export interface BoardPreset {
  layout: Layout;
  standard: Standard;
  bottomRow: BottomRow;
}

export interface KeyboardDraft extends BoardPreset {
  name: string;
  stem: Stem;
  profile: Profile;
  /** Present only when the keys were adjusted; otherwise positions derive from the preset. */
  positions?: Position[];
}

export interface Keyboard extends KeyboardDraft {
  id: string;
  slackMm: number;
  createdAt: string;
}
