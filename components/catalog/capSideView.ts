import { getProfileRow } from '@/services/catalog/profiles';
import type { Profile } from '@/types/catalog';

export const CAP_DEPTH_MM = 18;

/** Illustrative drop across a sculpted cap's top, by row. Positive when the back edge is higher. */
const TILTS_MM = [1.2, 1.2, 0.7, 0, -1.6, -1];

/** An SVG path of a cap in side view, in millimetres, standing on y = 0 with its back at `left`. */
export function formatCapSidePath(profile: Profile, row: number, left: number): string {
  const { heightMm, mouldLabel } = getProfileRow(profile, row);
  const isHomeRowMould = mouldLabel === getProfileRow(profile, 3).mouldLabel;
  const tiltMm = isHomeRowMould ? 0 : TILTS_MM[row];
  const backY = -heightMm + Math.max(-tiltMm, 0);
  const frontY = -heightMm + Math.max(tiltMm, 0);
  const taperMm = Math.min(heightMm * 0.3, 3);
  const right = left + CAP_DEPTH_MM;
  return [
    `M${left} 0`,
    `Q${left + taperMm * 0.3} ${backY / 2} ${left + taperMm} ${backY}`,
    `Q${left + CAP_DEPTH_MM / 2} ${(backY + frontY) / 2 + 0.9} ${right - taperMm} ${frontY}`,
    `Q${right - taperMm * 0.3} ${frontY / 2} ${right} 0 Z`,
  ].join(' ');
}
