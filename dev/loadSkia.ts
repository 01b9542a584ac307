import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

export async function loadSkia(): Promise<void> {
  await LoadSkiaWeb({ locateFile: (fileName: string) => `/${fileName}` });
  // React's development build walks changed props, and walking the wasm heap crashes the tab.
  const canvasKit: object = Reflect.get(globalThis, 'CanvasKit');
  for (const key of Object.keys(canvasKit).filter((name) => name.startsWith('HEAP'))) {
    Object.defineProperty(canvasKit, key, { enumerable: false });
  }
}
