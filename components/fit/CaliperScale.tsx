import { range } from 'es-toolkit';
import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';
import { useTheme } from '@/components/theme/theme';
import { MAX_SLACK_TENTHS } from '@/types/limits';

/** The distance from each end of the beam to its outermost tick. */
export const SCALE_INSET = 14;
const MAJOR_TICK_TENTHS = 5;

interface CaliperScaleProps {
  width: number;
  slackTenths: number;
}

export const CaliperScale = memo(function CaliperScale({
  width,
  slackTenths,
}: CaliperScaleProps): ReactElement {
  const { colors, typography } = useTheme();
  const getTickX = (tenths: number): number =>
    SCALE_INSET + (tenths / MAX_SLACK_TENTHS) * (width - 2 * SCALE_INSET);
  const tickPath = range(MAX_SLACK_TENTHS + 1)
    .map((tenths) => `M${getTickX(tenths)} 26v${tenths % MAJOR_TICK_TENTHS === 0 ? -12 : -7}`)
    .join('');
  const jawX = getTickX(slackTenths);
  return (
    <Svg aria-hidden width={width} height={MIN_TOUCH_SIZE + 2}>
      <Rect
        x={2}
        y={26}
        width={width - 4}
        height={12}
        rx={2}
        fill={colors.recess}
        stroke={colors.controlBorder}
      />
      <Rect x={2} y={26} width={jawX} height={12} rx={2} fill={colors.accent} opacity={0.35} />
      <Path d={tickPath} stroke={colors.controlBorder} strokeWidth={1.2} />
      {range(0, MAX_SLACK_TENTHS + 1, MAJOR_TICK_TENTHS).map((tenths) => (
        <SvgText
          key={tenths}
          x={getTickX(tenths)}
          y={10}
          textAnchor="middle"
          fontFamily={typography.mono.fontFamily}
          fontSize={10}
          fill={colors.mutedText}
        >
          {String(tenths / 10)}
        </SvgText>
      ))}
      <G transform={`translate(${jawX} 0)`}>
        <Path d="M0 13l5 9h5q3 0 3 3v15q0 3-3 3h-20q-3 0-3-3v-15q0-3 3-3h5Z" fill={colors.accent} />
        <Path
          d="M-5 28v9M0 28v9M5 28v9"
          stroke={colors.onAccent}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
});
