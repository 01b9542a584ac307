import { Besley_700Bold } from '@expo-google-fonts/besley/700Bold';
import { CourierPrime_400Regular } from '@expo-google-fonts/courier-prime/400Regular';
import { CourierPrime_700Bold } from '@expo-google-fonts/courier-prime/700Bold';
import { OverpassMono_600SemiBold } from '@expo-google-fonts/overpass-mono/600SemiBold';
import { Overpass_400Regular } from '@expo-google-fonts/overpass/400Regular';
import { Overpass_700Bold } from '@expo-google-fonts/overpass/700Bold';

export const FONT_ASSETS = {
  Overpass_400Regular,
  Overpass_700Bold,
  OverpassMono_600SemiBold,
  Besley_700Bold,
  CourierPrime_400Regular,
  CourierPrime_700Bold,
};

export type FontFamily = keyof typeof FONT_ASSETS;
