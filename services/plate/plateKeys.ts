import { memoize } from 'es-toolkit';

import { isSphericalProfile } from '@/services/catalog/profiles';
import { getCapColors, NO_PALETTE } from '@/services/palette/capColors';
import { mixColors } from '@/services/palette/colorMath';
import { formatPrintedLegend } from '@/services/text/keyText';
import type { Profile } from '@/types/catalog';
import type { AssignedResult, FitResult, FitState } from '@/types/fit';
import type { KeyGeometry } from '@/types/keyboard';
import type { KeyAppearance, KeyMark, PlateKey } from '@/types/plate';

import { MISSING_APPEARANCE, PLATE_COLOR, STATE_COLORS } from './plateColors';

export type ColorMode = 'STATE' | 'PALETTE';

export interface LabelledKey extends KeyGeometry {
  id: string;
  label: string;
}

/** The sample keys of the plate's legend. */
export const SAMPLE_APPEARANCES: Record<FitState | 'STAND_IN', KeyAppearance> = {
  EXACT: { ...STATE_COLORS.EXACT, form: 'CYLINDRICAL' },
  NEIGHBOUR: { ...STATE_COLORS.NEIGHBOUR, form: 'CYLINDRICAL', mark: 'TALLER' },
  MISSING: MISSING_APPEARANCE,
  STAND_IN: { ...STATE_COLORS.EXACT, form: 'CYLINDRICAL', hasDot: true },
};

export function getCapForm(profile: Profile): KeyAppearance['form'] {
  return isSphericalProfile(profile) ? 'SPHERICAL' : 'CYLINDRICAL';
}

export function createPlateKey(
  { id, x, y, widthU, shape, label }: LabelledKey,
  appearance: KeyAppearance,
): PlateKey {
  return { id, x, y, widthU, shape, legend: formatPrintedLegend(label), ...appearance };
}

export function createUnitKey(appearance: KeyAppearance, label = '', x = 0, y = 0): PlateKey {
  return createPlateKey({ id: `${x},${y}`, x, y, widthU: 1, shape: 'STANDARD', label }, appearance);
}

/** A cap in the colours of `palette`, with no fit state. */
export function createCapKey(key: LabelledKey, profile: Profile, palette = NO_PALETTE): PlateKey {
  return createPlateKey(key, {
    form: getCapForm(profile),
    ...getCapColors(palette, key.label, key),
  });
}

function getHeightMark({ state, heightOffsetMm }: AssignedResult): KeyMark | undefined {
  if (state === 'EXACT') return undefined;
  if (heightOffsetMm === 0) return 'LEVEL';
  return heightOffsetMm > 0 ? 'TALLER' : 'LOWER';
}

/** STATE prints the key's own legend. PALETTE prints the cap's, as the built keyboard would look. */
export function createResultKey(result: FitResult, colorMode: ColorMode = 'STATE'): PlateKey {
  const { position } = result;
  if (result.state === 'MISSING') return createPlateKey(position, MISSING_APPEARANCE);

  const { cap, sourceSet, state, isStandIn } = result;
  const appearance = {
    form: getCapForm(sourceSet.profile),
    mark: getHeightMark(result),
    hasDot: isStandIn,
  };
  if (colorMode === 'STATE')
    return createPlateKey(position, { ...appearance, ...STATE_COLORS[state] });
  return createPlateKey(
    { ...position, label: cap.legend },
    { ...appearance, ...getCapColors(sourceSet.palette, cap.legend, cap) },
  );
}

const dimColor = memoize((color: string) => mixColors(color, PLATE_COLOR, 0.78));

export function dimKey(key: PlateKey): PlateKey {
  const outlineColor = key.outlineColor && dimColor(key.outlineColor);
  return { ...key, fill: dimColor(key.fill), legendColor: '#93A0AB', outlineColor };
}
