import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '@/components/theme/theme';

interface CheckMarkProps {
  isChecked: boolean;
  size?: number;
}

export function CheckMark({ isChecked, size = 20 }: CheckMarkProps): ReactElement {
  const { colors, radius } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 20 20" style={{ flexShrink: 0 }}>
      <Rect
        x={1}
        y={1}
        width={18}
        height={18}
        rx={radius.card / 3}
        strokeWidth={1.3}
        fill={isChecked ? colors.accent : colors.surface}
        stroke={isChecked ? colors.accent : colors.controlBorder}
      />
      {isChecked && (
        <Path
          d="M5.5 10.4l3 3 6-6.6"
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
