import { createKeycapSet } from '@/services/catalog/caps';
import { createKitCaps } from '@/services/catalog/kits';
import { listBottomRows } from '@/services/layout/presets';
import { LAYOUTS, STANDARDS, type KitType } from '@/types/catalog';
import type { ShopOrderProgress } from '@/types/collection';
import type { BoardPreset, Keyboard } from '@/types/keyboard';
import type { CapDraft, KeycapSet } from '@/types/keycapSet';

export const KITS_60: KitType[] = ['BASE', 'MODIFIERS'];
export const KITS_TKL: KitType[] = [...KITS_60, 'ARROWS_NAV'];
export const KITS_104: KitType[] = [...KITS_TKL, 'NUMPAD'];

const CREATED_AT = '2027-01-01T00:00:00.000Z';

export const ALL_PRESETS: BoardPreset[] = LAYOUTS.flatMap((layout) =>
  listBottomRows(layout).flatMap((bottomRow) =>
    STANDARDS.map((standard) => ({ layout, standard, bottomRow })),
  ),
);

export function buildKeyboard(overrides: Partial<Keyboard> = {}): Keyboard {
  return {
    id: 'board',
    name: 'Desk sixty',
    layout: '60',
    standard: 'ANSI',
    bottomRow: 'CLASSIC',
    stem: 'MX',
    profile: 'CHERRY',
    slackMm: 0.5,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildCap(legend: string, row: number, overrides: Partial<CapDraft> = {}): CapDraft {
  return { legend, row, widthU: 1, shape: 'STANDARD', count: 1, kitType: null, ...overrides };
}

interface SetOptions extends Partial<Omit<KeycapSet, 'caps'>> {
  omittedLegends?: string[];
  extraCaps?: CapDraft[];
}

export function buildSet(
  name: string,
  kitTypes: readonly KitType[],
  options: SetOptions = {},
): KeycapSet {
  const { id = name, omittedLegends = [], extraCaps = [], ...overrides } = options;
  const kitCaps = createKitCaps(kitTypes).filter((cap) => !omittedLegends.includes(cap.legend));
  const caps = [...kitCaps, ...extraCaps];
  return {
    ...createKeycapSet(id, { name, profile: 'CHERRY', stem: 'MX', palette: [], caps }, CREATED_AT),
    ...overrides,
  };
}

export function buildShopProgress(doneCount: number): ShopOrderProgress[] {
  return Array.from({ length: doneCount }, (_, index) => ({ index: index + 1, state: 'DONE' }));
}
