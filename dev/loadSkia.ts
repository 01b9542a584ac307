import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { CanvasKit } from 'canvaskit-wasm';

import { reuseWebGlContexts } from './webGlSurfaces';

export async function loadSkia(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  const canvasKit: CanvasKit = Reflect.get(globalThis, 'CanvasKit');
  reuseWebGlContexts(canvasKit);
  // React's development build walks changed props, and walking the wasm heap crashes the tab.
  for (const key of Object.keys(canvasKit).filter((name) => name.startsWith('HEAP'))) {
    Object.defineProperty(canvasKit, key, { enumerable: false });
  }
}
