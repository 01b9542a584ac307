import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { CAP_DEPTH_MM, formatCapSidePath } from '@/components/catalog/capSideView';
import { getPlateStyle } from '@/components/plate/PlateFrame';
import { WORKBENCH_COLORS } from '@/components/theme/colors';
import { STATE_COLOR_NAMES, useTheme } from '@/components/theme/theme';
import { getProfileRow } from '@/services/catalog/profiles';
import { STATE_COLORS } from '@/services/plate/plateColors';
import { formatMillimetres } from '@/services/text/format';
import type { Profile } from '@/types/catalog';
import type { FitResult } from '@/types/fit';

const POINTS_PER_MM = 6;
const DIMENSION_X = 74;
const VERTICAL_PADDING = 20;
/** Leaves room for the labels beside a low-profile cap. */
const MIN_HEIGHT_MM = 7;
const DIAGRAM_COLORS = WORKBENCH_COLORS.dark;

interface DimensionLineProps {
  side: -1 | 1;
  caption: string;
  heightMm: number;
  color: string;
}

function DimensionLine({ side, caption, heightMm, color }: DimensionLineProps): ReactElement {
  const x = side * DIMENSION_X;
  const top = -heightMm * POINTS_PER_MM;
  const textProps = {
    x: x + side * 9,
    fill: color,
    textAnchor: side > 0 ? 'start' : 'end',
  } as const;
  return (
    <G>
      <Path
        d={`M${x} 0V${top} m-3 6l3-6 3 6 M${x - 3} -6l3 6 3-6 M${x + side * 5} ${top}H${side * 42}`}
        fill="none"
        stroke={color}
      />
      <SvgText {...textProps} y={top / 2 - 5} fontFamily="Overpass_400Regular" fontSize={12}>
        {caption}
      </SvgText>
      <SvgText {...textProps} y={top / 2 + 9} fontFamily="OverpassMono_600SemiBold" fontSize={13}>
        {formatMillimetres(heightMm)}
      </SvgText>
    </G>
  );
}

interface HeightDiagramProps {
  result: FitResult;
  targetProfile: Profile;
}

/** The assigned cap in side view, over the dashed outline of the target. */
export function HeightDiagram({ result, targetProfile }: HeightDiagramProps): ReactElement {
  const { position, state, cap, sourceSet } = result;
  const targetHeightMm = getProfileRow(targetProfile, position.row).heightMm;
  const capHeightMm = cap ? getProfileRow(sourceSet.profile, cap.row).heightMm : 0;
  const height =
    Math.max(targetHeightMm, capHeightMm, MIN_HEIGHT_MM) * POINTS_PER_MM + 2 * VERTICAL_PADDING;
  const stateColor = DIAGRAM_COLORS[STATE_COLOR_NAMES[state]];
  return (
    <View aria-hidden style={getPlateStyle(useTheme())}>
      <Svg
        width="100%"
        height={height * 1.15}
        viewBox={`-155 ${VERTICAL_PADDING - height} 310 ${height}`}
      >
        <Path d="M-140 0.5H140" stroke={DIAGRAM_COLORS.controlBorder} />
        <G transform={`scale(${POINTS_PER_MM})`} strokeLinejoin="round">
          {cap && (
            <Path
              d={formatCapSidePath(sourceSet.profile, cap.row, -CAP_DEPTH_MM / 2)}
              fill={STATE_COLORS[state].fill}
            />
          )}
          <Path
            d={formatCapSidePath(targetProfile, position.row, -CAP_DEPTH_MM / 2)}
            fill="none"
            stroke={DIAGRAM_COLORS.text}
            strokeWidth={0.25}
            strokeDasharray="0.8 0.6"
          />
          {!cap && (
            <Path
              d={`M-1 ${-targetHeightMm / 2 - 0.7}l2 2m0-2l-2 2`}
              stroke={stateColor}
              strokeWidth={0.4}
              strokeLinecap="round"
            />
          )}
        </G>
        <DimensionLine
          side={-1}
          caption="Target"
          heightMm={targetHeightMm}
          color={DIAGRAM_COLORS.text}
        />
        {cap && <DimensionLine side={1} caption="Cap" heightMm={capHeightMm} color={stateColor} />}
      </Svg>
    </View>
  );
}
