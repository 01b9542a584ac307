import { getLegendKey } from '@/services/catalog/legends';
import { memoizeWeak } from '@/services/memoizeWeak';
import type { KeySize } from '@/types/catalog';
import type { KeyColors } from '@/types/plate';

import { getReadableColor } from './colorMath';

type CapRole = 'alpha' | 'modifier' | 'accent';

export const NO_PALETTE: readonly string[] = [];

/** The colours of a set that has no palette. */
export const NEUTRAL_PALETTE: readonly string[] = [
  '#D5DBE0',
  '#A3AFBA',
  '#A3AFBA',
  '#10161B',
  '#10161B',
];

/** For pictures of caps that belong to no set. */
export const BRAND_PALETTE: readonly string[] = [
  '#E9EDF0',
  '#BCC5CE',
  '#96B0FF',
  '#10161B',
  '#10161B',
];

const ACCENT_LEGEND_KEYS = ['esc', 'enter', 'numenter', 'art', 'left', 'right', 'up', 'down'];
const ALPHA_LEGEND_KEY = /^(.|space|num[\d.]|f([1-49]|1\d))$/u;

function getCapRole(legend: string, { widthU, shape }: KeySize): CapRole {
  const legendKey = getLegendKey(legend);
  if (ACCENT_LEGEND_KEYS.includes(legendKey)) return 'accent';
  const isBlankAlpha = legendKey === '' && widthU === 1;
  return shape === 'BAR' || isBlankAlpha || ALPHA_LEGEND_KEY.test(legendKey) ? 'alpha' : 'modifier';
}

export const getRoleColors = memoizeWeak(
  (palette: readonly string[]): Record<CapRole, KeyColors> => {
    const [alphas, modifiers, accent, alphaLegends, modifierLegends] =
      palette.length > 0 ? palette : NEUTRAL_PALETTE;
    return {
      alpha: { fill: alphas, legendColor: getReadableColor(alphaLegends, alphas) },
      modifier: { fill: modifiers, legendColor: getReadableColor(modifierLegends, modifiers) },
      accent: { fill: accent, legendColor: getReadableColor(alphaLegends, accent) },
    };
  },
);

export function getCapColors(palette: readonly string[], legend: string, size: KeySize): KeyColors {
  return getRoleColors(palette)[getCapRole(legend, size)];
}
