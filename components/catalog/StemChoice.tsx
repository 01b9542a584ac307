import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { ChoiceGroup, type ChoiceProps } from '@/components/ui/ChoiceGroup';
import { Section } from '@/components/ui/Section';
import {
  ACCENT_CAP_COLORS,
  EMPTY_SOCKET_APPEARANCE,
  NEUTRAL_CAP_COLORS,
  PLATE_COLOR,
} from '@/services/plate/plateColors';
import { STEM_NAMES } from '@/services/text/names';
import { STEMS, type Stem } from '@/types/catalog';

const STEM_PATHS: Record<Stem, string> = {
  MX: 'M21.5 15h5v6.5H33v5h-6.5V33h-5v-6.5H15v-5h6.5Z',
  ALPS: 'M12.5 17.5h23v13h-23Z M17 21.5v5h14v-5Z',
  TOPRE:
    'M22.5 13.6a10.5 10.5 0 0 0 0 20.8v-3.6a7 7 0 0 1 0-13.6Z M25.5 13.6a10.5 10.5 0 0 1 0 20.8v-3.6a7 7 0 0 0 0-13.6Z',
  CHOC: 'M11 17.5h26v13H11Z M15.5 20v8H19v-8Z M29 20v8h3.5v-8Z',
};

/** A switch seen from above, with its cap off. */
function StemPicture({ stem, isSelected }: { stem: Stem; isSelected: boolean }): ReactElement {
  const { fill, outlineColor } = EMPTY_SOCKET_APPEARANCE;
  return (
    <Svg aria-hidden width={48} height={48} viewBox="0 0 48 48">
      <Rect width={48} height={48} rx={8} fill={PLATE_COLOR} />
      <Path d="M3 3l6 6M45 3l-6 6M3 45l6-6M45 45l-6-6" stroke={outlineColor} />
      <Rect x={7.5} y={7.5} width={33} height={33} rx={4} fill={fill} stroke={outlineColor} />
      <Path
        d={STEM_PATHS[stem]}
        fillRule="evenodd"
        fill={(isSelected ? ACCENT_CAP_COLORS : NEUTRAL_CAP_COLORS).fill}
      />
    </Svg>
  );
}

export function StemChoice(props: ChoiceProps<Stem>): ReactElement {
  return (
    <Section
      title="Stem"
      hint="The switch, seen with its cap off. Choc v2 and other cross stems are MX."
    >
      <ChoiceGroup
        {...props}
        label="Stem"
        options={STEMS}
        columnCount={4}
        getName={(stem) => STEM_NAMES[stem]}
        renderPicture={(stem, isSelected) => <StemPicture stem={stem} isSelected={isSelected} />}
      />
    </Section>
  );
}
