import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useScheme } from '@/components/theme/theme';

import { BRASS, DARK_WALNUT, ENAMEL, PAPER, RIBBON, WALNUT } from './materials';

const LIGHTING = {
  light: {
    wall: '#7F9482',
    stripe: '#788D7B',
    sky: '#D5E6E6',
    roofs: '#9DB2B8',
    sun: '#FFF6D8',
    lampOpacity: 0.14,
  },
  dark: {
    wall: '#25302A',
    stripe: '#212B25',
    sky: '#1D2445',
    roofs: '#11152B',
    sun: '#F1E5CB',
    lampOpacity: 0.2,
  },
};
const BOX_COLORS = ['#B5593C', PAPER, RIBBON, '#D8B96F', '#34566B', '#E3D2AC'];

function ShopWindow({ sky, roofs, sun }: (typeof LIGHTING)['light']): ReactElement {
  return (
    <G>
      <Path d="M18 104V50a36 36 0 0 1 72 0v54Z" fill={sky} />
      <Circle cx={69} cy={37} r={7} fill={sun} />
      <Path d="M18 104V84l11-9 11 9V72h5v-6h4v6h11v16l15-12 15 12v16Z" fill={roofs} />
      <Path d="M18 104V50a36 36 0 0 1 72 0v54" fill="none" stroke={DARK_WALNUT} strokeWidth={4} />
      <Path d="M54 14v90M18 54h72" stroke={DARK_WALNUT} strokeWidth={2} />
      <Rect x={12} y={102} width={84} height={5} fill={WALNUT} />
    </G>
  );
}

function Shelves(): ReactElement {
  return (
    <G>
      {range(3).map((shelf) => (
        <G key={shelf} transform={`translate(266 ${14 + shelf * 31})`}>
          {range(3).map((box) => (
            <G key={box} transform={`translate(${4 + box * 26} 0)`}>
              <Rect
                y={(box + shelf) % 2 ? 5 : 0}
                width={23}
                height={(box + shelf) % 2 ? 16 : 21}
                fill={BOX_COLORS[(shelf * 4 + box) % BOX_COLORS.length]}
              />
              <Rect
                x={6}
                y={10}
                width={11}
                height={6}
                fill={PAPER}
                stroke={DARK_WALNUT}
                strokeWidth={0.6}
              />
            </G>
          ))}
          <Path d="M0 21h83v4h-6l-3 4v-4H9v4l-3-4H0Z" fill={WALNUT} />
        </G>
      ))}
    </G>
  );
}

function Typewriter({ text }: { text: string }): ReactElement {
  return (
    <G transform="translate(180 0)">
      <Ellipse cy={150} rx={70} ry={5} fill="#000000" opacity={0.3} />
      <Path d="M-31 92V50h54l8 7v35Z" fill={PAPER} />
      <SvgText
        y={69}
        textAnchor="middle"
        fontFamily="CourierPrime_700Bold"
        fontSize={11}
        fill={RIBBON}
      >
        {text}
      </SvgText>
      <Path
        d="M-21 76h42M-21 81h28"
        stroke={RIBBON}
        strokeWidth={1.2}
        strokeDasharray="7 2 4 2"
        opacity={0.5}
      />
      <Rect x={-56} y={86} width={112} height={11} rx={3} fill="#3A3330" />
      <Path d="M-60 86v11M60 86v11" stroke={BRASS} strokeWidth={6} strokeLinecap="round" />
      <Path
        d="M-46 88h92M-52 87l-12-10h-9"
        fill="none"
        stroke="#D9D4CB"
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Path
        d="M-44 97h88q5 0 6 5l12 42q1 6-5 6H-57q-6 0-5-6l12-42q1-5 6-5Z"
        fill={ENAMEL}
        stroke="#5A4E47"
        strokeWidth={0.8}
      />
      <Path d="M-22 97a22 17 0 0 0 44 0Z" fill="#0C0A09" />
      {range(-4, 5).map((bar) => (
        <Path
          key={bar}
          d="M0 5v10"
          transform={`translate(0 97) scale(1.25 1) rotate(${bar * 18})`}
          stroke="#A8A196"
          strokeWidth={0.9}
        />
      ))}
      {[-35, 35].map((x) => (
        <Circle key={x} cx={x} cy={106} r={4.5} fill={RIBBON} stroke={BRASS} strokeWidth={1.4} />
      ))}
      <Path d="M-50 116.5h100" stroke={BRASS} strokeWidth={0.8} />
      {range(3).flatMap((row) =>
        range(9 + row).map((column) => (
          <Circle
            key={`${row},${column}`}
            cx={(column - (8 + row) / 2) * 10}
            cy={122.5 + row * 7.5}
            r={2.9}
            fill={PAPER}
            stroke={BRASS}
          />
        )),
      )}
      <Rect x={-28} y={143} width={56} height={3.5} rx={1.7} fill={PAPER} />
    </G>
  );
}

function Counter(): ReactElement {
  return (
    <G>
      <Rect y={128} width={360} height={30} fill="#8A5B37" />
      <Path
        d="M0 135h84M30 151h70M250 134h110M262 153h60"
        stroke={WALNUT}
        strokeWidth={0.7}
        opacity={0.6}
      />
      <Rect y={158} width={360} height={22} fill={DARK_WALNUT} />
      <Rect y={157} width={360} height={2} fill={BRASS} />
      {range(4).map((drawer) => (
        <G key={drawer} transform={`translate(${8 + drawer * 88} 164)`}>
          <Rect width={80} height={16} fill={WALNUT} />
          <Path d="M33 10a7 5 0 0 1 14 0Z" fill={BRASS} />
        </G>
      ))}
      <Path d="M283 141a14 14 0 0 1 13-14v-3h-3v-2h8v2h-3v3a14 14 0 0 1 13 14Z" fill={BRASS} />
      <Path
        d="M287 137q1-5 6-7"
        fill="none"
        stroke={PAPER}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <Rect x={280} y={141} width={34} height={5} rx={2} fill={ENAMEL} />
      {[PAPER, '#9D7CC4', '#D8B96F'].map((color, index) => (
        <G key={color} transform={`translate(${30 + index * 22} ${index % 2 ? 131 : 137})`}>
          <Path d="M3 0h11l3 11H0Z" fill={color} />
          <Path d="M3 5h11l3 6H0Z" fill="#000000" opacity={0.2} />
        </G>
      ))}
    </G>
  );
}

export function CounterScene({ signText }: { signText: string }): ReactElement {
  const lighting = LIGHTING[useScheme()];
  return (
    <View
      accessible
      role="img"
      aria-label="A shop counter with a typewriter under a lamp"
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMidYMid slice">
        <Rect width={360} height={130} fill={lighting.wall} />
        <Path d="M0 65h360" stroke={lighting.stripe} strokeWidth={130} strokeDasharray="9 9" />
        <ShopWindow {...lighting} />
        <Shelves />
        <Counter />
        <Path d="M158 30h44l66 127H92Z" fill="#FFD98A" opacity={lighting.lampOpacity} />
        <Path d="M180 0v14" stroke={ENAMEL} strokeWidth={2} />
        <Circle cx={180} cy={30} r={6} fill="#FFF1C4" />
        <Path d="M156 30q4-15 20-16v-4h8v4q16 1 20 16Z" fill={BRASS} />
        <Typewriter text={signText} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 2, borderWidth: 2, borderColor: BRASS, overflow: 'hidden' },
});
