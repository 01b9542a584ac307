import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { CustomerId } from '@/types/shop';

import { BRASS, ENAMEL, PAPER, RIBBON } from './materials';

/** Layers of a portrait on an 80×80 grid, around a face centred at (40, 38). */
export interface PortraitDesign {
  background: string;
  skin: string;
  coat: string;
  backLayer?: ReactElement;
  frontLayer: ReactElement;
}

export const PORTRAIT_DESIGNS: Record<CustomerId, PortraitDesign> = {
  novelist: {
    background: '#B9CBB4',
    skin: '#F2CDB0',
    coat: '#33474F',
    backLayer: (
      <Path d="M22 26q-8 7-4 14-5 8 1 12 1 8 10 6h22q9 2 10-6 6-4 1-12 4-7-4-14Z" fill="#A8482A" />
    ),
    frontLayer: (
      <>
        <Path d="M24 38q-1-17 16-17t16 17q-4-4-5-10-9 5-21 2-2 5-6 8Z" fill="#A8482A" />
        <Path d="M17 26q1-13 23-14l1-4h2v4q15 1 16 9-1 4-5 4-14-4-28 4-8 2-9-3Z" fill="#6E2536" />
        <Path d="M29 58q11 7 22 0l2 6q-2 3-5 3l3 13h-9l-1-11q-9 0-14-5Z" fill="#D9A441" />
        <Path d="M30 44h.1M32.5 45h.1M47.5 45h.1M50 44h.1" stroke="#B9714C" strokeWidth={1.2} />
      </>
    ),
  },
  clerk: {
    background: '#A9C6D2',
    skin: '#96613F',
    coat: '#22374F',
    frontLayer: (
      <>
        <Path
          d="M25 40q3 7 8 6 7-3 14 0 5 1 8-6 1 20-15 20T25 40ZM34 48q1 5 6 5t6-5q-6-2-12 0Z"
          fillRule="evenodd"
          fill="#2E2622"
        />
        <Path d="M20 20q20-14 40 0l-5 6H25Z" fill={PAPER} />
        <Path d="M25 23h30v5q-15 8-30 0Z" fill="#182638" />
        <Path d="M26 26.5h28" stroke={BRASS} />
        <Circle cx={40} cy={20} r={2.6} fill={BRASS} />
        <Path d="M33 61l7 3 7-3-7 13Z" fill={PAPER} />
        <Path d="M31 73h.1M49 73h.1" stroke={BRASS} strokeWidth={3.4} />
      </>
    ),
  },
  setter: {
    background: '#E8C873',
    skin: '#C48F62',
    coat: '#2A2B30',
    backLayer: <Path d="M21 56V36q0-20 19-20t19 20v20Z" fill="#1E1A1C" />,
    frontLayer: (
      <>
        <Path d="M24 38q0-19 16-19t16 19q-7-4-11-13-7 9-21 13Z" fill="#1E1A1C" />
        <Path d="M44 20q-6 9-17 12" stroke="#CFCBC8" strokeWidth={2} />
        <Path
          d="M28.5 36.5h9.5v6.5h-9.5ZM42 36.5h9.5v6.5H42ZM38 38.5h4"
          stroke="#8C2233"
          strokeWidth={1.4}
        />
        <Path d="M53 37l11-11" stroke="#D9622B" strokeWidth={2.6} />
        <Path
          d="M22 66h6v6h-6ZM34 66h6v6h-6ZM46 66h6v6h-6ZM28 72h6v6h-6ZM40 72h6v6h-6ZM52 72h6v6h-6Z"
          fill={PAPER}
        />
        <Path d="M24.5 46h.1M55.5 46h.1" stroke={BRASS} strokeWidth={3.2} />
      </>
    ),
  },
  translator: {
    background: '#D9A988',
    skin: '#F4D8BF',
    coat: '#56643F',
    frontLayer: (
      <>
        <Path d="M24 38q-4-17 8-20 9-8 20-3 8 5 4 23l-4-11q-12 3-22-1Z" fill="#C79A45" />
        <Circle cx={33.5} cy={39.5} r={4.6} stroke={ENAMEL} />
        <Circle cx={46.5} cy={39.5} r={4.6} stroke={ENAMEL} />
        <Path d="M38 39h4" stroke={ENAMEL} />
        <Path d="M40 46q-5-1-9 3 6 1 9-1 3 2 9 1-4-4-9-3Z" fill="#A97C2F" />
        <Path d="M32 59l8 4 8-4-8 21Z" fill={PAPER} />
        <Path d="M32 61l8 3 8-3v8l-8-3-8 3Z" fill="#8C2233" />
      </>
    ),
  },
  founder: {
    background: '#9F88BE',
    skin: '#E8BE9E',
    coat: RIBBON,
    backLayer: <Circle cx={40} cy={15} r={8} fill="#D8D4D0" />,
    frontLayer: (
      <>
        <Path d="M27 9l25 8" stroke="#5A4E47" strokeWidth={1.5} />
        <Path d="M50 16.4l7 2.2" stroke="#B5593C" strokeWidth={3.6} />
        <Path d="M24 39q-2-20 16-20t16 20q-3-10-16-13-13 3-16 13Z" fill="#F0EDE9" />
        <Path d="M29 41.5h22M29 41.5a4.5 4 0 0 0 9 0M42 41.5a4.5 4 0 0 0 9 0" stroke="#7C5E1C" />
        <Path d="M33 48q-1 2 0 4M47 48q1 2 0 4M36 30.5h8" stroke="#BE8D6C" strokeWidth={0.8} />
        <Path d="M26 61h4v10h20V61h4v19H26Z" fill="#8A5B37" />
        <Path d="M32 58l8 5 8-5q3 9-8 6-11 3-8-6Z" fill={PAPER} />
        <Circle cx={40} cy={64.5} r={2.2} fill={BRASS} />
      </>
    ),
  },
};
