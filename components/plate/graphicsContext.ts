import { Skia, loadData } from '@shopify/react-native-skia';

import { FONT_ASSETS } from '@/components/theme/fonts';
import { createImageCache, type ImageCache } from '@/services/plate/imageCache';
import { createPainter, type Painter } from '@/services/plate/painter';
import type { CanvasFont } from '@/services/plate/textShaper';
import { createRequiredContext } from '@/stores/requiredContext';

export interface Graphics {
  painter: Painter;
  imageCache: ImageCache;
}

const CANVAS_FONT_ASSETS: Record<CanvasFont, number> = {
  regular: FONT_ASSETS.Overpass_400Regular,
  bold: FONT_ASSETS.Overpass_700Bold,
  mono: FONT_ASSETS.OverpassMono_600SemiBold,
};

export async function loadGraphics(): Promise<Graphics> {
  const fontProvider = Skia.TypefaceFontProvider.Make();
  await Promise.all(
    Object.entries(CANVAS_FONT_ASSETS).map(async ([family, asset]) => {
      const typeface = await loadData(asset, (data) =>
        Skia.Typeface.MakeFreeTypeFaceFromData(data),
      );
      if (!typeface) throw new Error(`cannot decode the canvas font "${family}"`);
      fontProvider.registerFont(typeface, family);
    }),
  );
  const painter = createPainter(Skia, fontProvider);
  return { painter, imageCache: createImageCache(painter) };
}

export const [GraphicsProvider, useGraphics] = createRequiredContext<Graphics>('GraphicsProvider');
