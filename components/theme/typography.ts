import type { TextStyle } from 'react-native';

import type { FontFamily } from './fonts';

function createTextStyle(
  fontFamily: FontFamily,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing };
}

export const WORKBENCH_TYPOGRAPHY = {
  display: createTextStyle('Overpass_700Bold', 30, 38, -0.5),
  title: createTextStyle('Overpass_700Bold', 22, 28, -0.3),
  heading: createTextStyle('Overpass_700Bold', 18, 24, -0.2),
  // Overpass sits high in its line, so the padding centres it beside an icon.
  button: { ...createTextStyle('Overpass_700Bold', 16, 21), paddingTop: 3 },
  strong: createTextStyle('Overpass_700Bold', 16, 22),
  body: createTextStyle('Overpass_400Regular', 16, 23),
  label: createTextStyle('Overpass_700Bold', 14, 19),
  detail: createTextStyle('Overpass_400Regular', 14, 20),
  caption: createTextStyle('Overpass_400Regular', 12, 16),
  readout: createTextStyle('OverpassMono_600SemiBold', 17, 22, -0.8),
  mono: createTextStyle('OverpassMono_600SemiBold', 12, 17, -0.5),
};

export type Typography = Record<keyof typeof WORKBENCH_TYPOGRAPHY, TextStyle>;

export const SHOP_TYPOGRAPHY: Typography = {
  ...WORKBENCH_TYPOGRAPHY,
  display: createTextStyle('Besley_700Bold', 27, 38, -0.5),
  title: createTextStyle('Besley_700Bold', 20, 28, -0.3),
  heading: createTextStyle('Besley_700Bold', 17, 24),
  button: createTextStyle('Besley_700Bold', 15, 21),
  body: createTextStyle('CourierPrime_400Regular', 15, 21, -0.5),
  readout: createTextStyle('CourierPrime_700Bold', 17, 22, -0.8),
  mono: createTextStyle('CourierPrime_700Bold', 13, 17, -0.6),
};
