import { useCallback, useMemo, type ReactElement } from 'react';
import { Image, PixelRatio, View } from 'react-native';

import { useBackgroundResult } from '@/stores/useBackgroundResult';
import type { PlateDrawing } from '@/types/plate';

import { useGraphics } from './graphicsContext';

interface KeysImageProps {
  /** Must be memoized. */
  drawing: PlateDrawing;
  /** Points per key unit. */
  unitSize: number;
  /** While this is unchanged, the previous image stays until the new one is ready. */
  subject?: string;
}

/** A drawing as a cached PNG, rendered in the background. */
export function KeysImage({ drawing, unitSize, subject }: KeysImageProps): ReactElement {
  const { imageCache } = useGraphics();
  const unitPx = Math.ceil(unitSize * PixelRatio.get());
  const cachedUri = useMemo(
    () => imageCache.findUri(drawing, unitPx),
    [imageCache, drawing, unitPx],
  );
  const renderUri = useCallback(
    function* () {
      return cachedUri ?? imageCache.renderUri(drawing, unitPx);
    },
    [imageCache, cachedUri, drawing, unitPx],
  );
  const renderedUri = useBackgroundResult(renderUri, subject ?? drawing).value;

  const uri = cachedUri ?? renderedUri;
  const size = { width: drawing.bounds.width * unitSize, height: drawing.bounds.height * unitSize };
  return (
    <View aria-hidden style={size}>
      {uri !== undefined && (
        <Image source={{ uri }} fadeDuration={0} resizeMode="stretch" style={size} />
      )}
    </View>
  );
}
