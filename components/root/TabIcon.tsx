import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

const ICON_PATHS = {
  index:
    'M4 5.5h16a2.5 2.5 0 0 1 2.5 2.5v8a2.5 2.5 0 0 1-2.5 2.5H4A2.5 2.5 0 0 1 1.5 16V8A2.5 2.5 0 0 1 4 5.5Z M5.5 10h1 M9.5 10h1 M13.5 10h1 M17.5 10h1 M5.5 14.5h.1 M8.5 14.5h7 M18.4 14.5h.1',
  sets: 'M7 5.5q5 1.8 10 0 1.2-.3 1.6 1L21.8 17q.4 1.5-1.3 1.8-8.5 1.4-17 0Q1.8 18.5 2.2 17L5.4 6.5Q5.8 5.2 7 5.5Z M6.6 6.2 6.9 12.2q5.1 1.8 10.2 0l.3-6 M6.9 12.2 3.4 18.4 M17.1 12.2l3.5 6.2',
  shop: 'M7.5 9V3.5h9V9 M2.5 9.5h19 M5 9.5 3 19a1.3 1.3 0 0 0 1.3 1.5h15.4A1.3 1.3 0 0 0 21 19l-2-9.5 M10 6.3h4 M8 13.5h.1 M12 13.5h.1 M16 13.5h.1 M8.5 17h7',
};

export type TabName = keyof typeof ICON_PATHS;

interface TabIconProps {
  name: TabName;
  color: ColorValue;
  size: number;
}

export function TabIcon({ name, color, size }: TabIconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={ICON_PATHS[name]}
        fill="none"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
