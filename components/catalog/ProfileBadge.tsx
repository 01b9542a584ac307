import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from '@/components/theme/colors';
import { useTheme } from '@/components/theme/theme';
import { ROWS, type Profile } from '@/types/catalog';

import { formatCapSidePath } from './capSideView';

const ROW_PITCH_MM = 19.5;

interface ProfileBadgeProps {
  profile: Profile;
  color?: ColorName;
}

/** A profile's six rows in side view, to scale, with the function row on the left. */
export function ProfileBadge({ profile, color = 'mutedText' }: ProfileBadgeProps): ReactElement {
  const fill = useTheme().colors[color];
  return (
    <Svg aria-hidden width="100%" height={17} viewBox="0 -17 115.5 20">
      <Path
        d={ROWS.map((row) => formatCapSidePath(profile, row, row * ROW_PITCH_MM)).join(' ')}
        fill={fill}
      />
      <Path d="M0 2h115.5" stroke={fill} strokeWidth={0.8} />
    </Svg>
  );
}
