import type { FitState } from '@/types/fit';
import type { KeyAppearance, KeyColors } from '@/types/plate';

export const PLATE_COLOR = '#20272E';
export const DARK_LEGEND_COLOR = '#10161B';
export const LIGHT_LEGEND_COLOR = '#FFFFFF';

export const NEUTRAL_CAP_COLORS: KeyColors = { fill: '#D5DBE0', legendColor: DARK_LEGEND_COLOR };
export const ACCENT_CAP_COLORS: KeyColors = { fill: '#96B0FF', legendColor: DARK_LEGEND_COLOR };

export const STATE_COLORS: Record<FitState, KeyColors> = {
  EXACT: { fill: '#35B597', legendColor: DARK_LEGEND_COLOR },
  NEIGHBOUR: { fill: '#FFD35C', legendColor: DARK_LEGEND_COLOR },
  MISSING: { fill: '#9E1B28', legendColor: LIGHT_LEGEND_COLOR },
};

export const MISSING_APPEARANCE: KeyAppearance = {
  ...STATE_COLORS.MISSING,
  form: 'SOCKET',
  outlineColor: '#FF8A80',
  mark: 'CROSS',
};

export const EMPTY_SOCKET_APPEARANCE: KeyAppearance = {
  form: 'SOCKET',
  fill: '#171D22',
  outlineColor: '#414D58',
  legendColor: '#A3AFBA',
};
