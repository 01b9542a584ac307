import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { ACCENT_CAP_COLORS, NEUTRAL_CAP_COLORS, PLATE_COLOR } from '@/services/plate/plateColors';
import type { Tool } from '@/types/pullRun';

const STEEL = NEUTRAL_CAP_COLORS.fill;
const PLASTIC = ACCENT_CAP_COLORS.fill;
const CAP = <Path d="M19 49l2.5-9q6.5 1.6 13 0L37 49Z" fill="#73808C" stroke="#73808C" />;

const TOOL_DRAWINGS: Record<Tool, ReactElement> = {
  WIRE_PULLER: (
    <>
      {CAP}
      <Path
        d="M27 21C26 30 17 36 16 48q0 2 3 2M29 21c1 9 10 15 11 27q0 2-3 2"
        stroke={STEEL}
        strokeWidth={1.4}
      />
      <Rect x={24} y={5} width={8} height={18} rx={3.5} fill={PLASTIC} />
      <Path d="M26.5 11h3M26.5 14h3M26.5 17h3" stroke={PLATE_COLOR} strokeWidth={1} />
    </>
  ),
  RING_PULLER: (
    <>
      {CAP}
      <Circle cx={28} cy={16} r={8.5} stroke={PLASTIC} strokeWidth={3.5} />
      <Path d="M28 25v4M18.5 49H16l2-19h20l2 19h-2.5" stroke={PLASTIC} strokeWidth={3} />
    </>
  ),
  STABILIZER_CHECK: (
    <>
      <Path d="M13 36v6q0 3 3 3h24q3 0 3-3v-6" stroke={STEEL} />
      <Path d="M13 29v-9M10.5 23h5M43 29v-9M40.5 23h5" stroke={STEEL} strokeWidth={2.6} />
      <Rect x={7} y={28} width={12} height={11} rx={2} fill={PLASTIC} />
      <Rect x={37} y={28} width={12} height={11} rx={2} fill={PLASTIC} />
      <Path
        d="M28 11v20M24.5 14.5L28 11l3.5 3.5M24.5 27.5L28 31l3.5-3.5"
        stroke={STEEL}
        strokeWidth={1.4}
      />
    </>
  ),
  HAND: (
    <>
      {CAP}
      <Path
        d="M25 10l-7 10q-1.5 3 1 4 2 .6 3.5-1.2L25 20v16a3 3 0 0 0 6 0V26a2.4 2.4 0 0 0 4.6-1 2.3 2.3 0 0 0 4.4-1.5q4 1.5 4-3 0-6-3-10.5Z"
        fill={STEEL}
      />
      <Path d="M31 26v-5M35.6 25v-4M40 23.5V20" stroke={PLATE_COLOR} strokeWidth={0.9} />
      <Rect x={23} y={5} width={20} height={6} rx={1.5} fill={PLASTIC} />
    </>
  ),
};

export function ToolPicture({ tool }: { tool: Tool }): ReactElement {
  return (
    <Svg aria-hidden width={56} height={56} viewBox="0 0 56 56">
      <Rect x={0.5} y={0.5} width={55} height={55} rx={10} fill={PLATE_COLOR} stroke="#414D58" />
      <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        {TOOL_DRAWINGS[tool]}
      </G>
    </Svg>
  );
}
