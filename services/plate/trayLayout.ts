import { getHeightU, getFullWidthU } from '@/services/layout/geometry';
import type { CapSpec } from '@/types/catalog';

import type { LabelledKey } from './plateKeys';

/** Places `caps` left to right, wrapping at `maxWidthU`. Returns one key per cap, in order. */
export function layOutTray(caps: readonly CapSpec[], maxWidthU: number): LabelledKey[] {
  let lineEnd = 0;
  let lineTop = 0;
  let lineHeight = 0;
  return caps.map(({ legend, widthU, shape }, index) => {
    const fullWidthU = getFullWidthU({ widthU, shape });
    if (lineEnd + fullWidthU > maxWidthU) {
      lineTop += lineHeight;
      lineEnd = 0;
      lineHeight = 0;
    }
    lineEnd += fullWidthU;
    lineHeight = Math.max(lineHeight, getHeightU(shape));
    return { id: String(index), label: legend, widthU, shape, x: lineEnd - widthU, y: lineTop };
  });
}
