import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/components/theme/theme';
import { getKeyRectangles } from '@/services/layout/geometry';
import { measureBounds } from '@/services/plate/plateDrawing';
import type { KeyGeometry } from '@/types/keyboard';

const INSET_U = 0.2;

interface SilhouetteProps {
  keys: readonly KeyGeometry[];
  height: number;
  /** The least number of rows that `height` spans, to give silhouettes a common scale. */
  minHeightU: number;
  isSelected: boolean;
}

function formatKeyPath(key: KeyGeometry): string {
  return getKeyRectangles(key)
    .map(
      ({ x, y, width }) =>
        `M${x + INSET_U} ${key.y + INSET_U}H${x + width - INSET_U}V${y + 1 - INSET_U}H${x + INSET_U}Z`,
    )
    .join('');
}

export function Silhouette({
  keys,
  height,
  minHeightU,
  isSelected,
}: SilhouetteProps): ReactElement {
  const color = useTheme().colors[isSelected ? 'accent' : 'mutedText'];
  const bounds = measureBounds(keys, 0);
  const heightU = Math.max(bounds.height, minHeightU);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 ${(bounds.height - heightU) / 2} ${bounds.width} ${heightU}`}
    >
      <Path
        d={keys.map(formatKeyPath).join('')}
        fill={color}
        stroke={color}
        strokeWidth={INSET_U}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
