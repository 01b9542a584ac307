import { readFileSync } from 'node:fs';

import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import CanvasKitInit from 'canvaskit-wasm/bin/full/canvaskit';

import { createPainter } from '@/services/plate/painter';

const FONT_PATHS = {
  regular: '@expo-google-fonts/overpass/400Regular/Overpass_400Regular.ttf',
  bold: '@expo-google-fonts/overpass/700Bold/Overpass_700Bold.ttf',
  mono: '@expo-google-fonts/overpass-mono/600SemiBold/OverpassMono_600SemiBold.ttf',
};

/** The app's painter on CanvasKit, which draws real pixels in Node. */
export async function createNodePainter() {
  const skia = JsiSkApi(await CanvasKitInit());
  const fontProvider = skia.TypefaceFontProvider.Make();
  for (const [family, path] of Object.entries(FONT_PATHS)) {
    const data = skia.Data.fromBytes(readFileSync(require.resolve(path)));
    fontProvider.registerFont(skia.Typeface.MakeFreeTypeFaceFromData(data), family);
  }
  return createPainter(skia, fontProvider);
}
