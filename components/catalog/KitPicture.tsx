import { maxBy, memoize, range } from 'es-toolkit';
import type { ReactElement } from 'react';

import { PlateImage } from '@/components/plate/PlateImage';
import { getKit } from '@/services/catalog/kits';
import { getHeightU } from '@/services/layout/geometry';
import { BRAND_PALETTE } from '@/services/palette/capColors';
import { buildPlateDrawing, measureBounds } from '@/services/plate/plateDrawing';
import { createCapKey, type LabelledKey } from '@/services/plate/plateKeys';
import { layOutTray } from '@/services/plate/trayLayout';
import type { KitType } from '@/types/catalog';
import { KEY_STEP_U } from '@/types/limits';
import type { PlateDrawing } from '@/types/plate';

const TRAY_ASPECT_RATIO = 2.4;
const MAX_TRAY_WIDTH_U = 15;

function measureScale(keys: LabelledKey[]): number {
  const { width, height } = measureBounds(keys, 0);
  return Math.min(TRAY_ASPECT_RATIO / width, 1 / height);
}

/** Wraps the kit's caps at whichever width draws them largest. */
const getKitDrawing = memoize((kitType: KitType): PlateDrawing => {
  const caps = getKit(kitType)
    .caps.flatMap((cap) => range(cap.count).map(() => cap))
    .sort((left, right) => getHeightU(left.shape) - getHeightU(right.shape));
  const minWidthU = Math.max(2, ...caps.map((cap) => cap.widthU));
  const layouts = range(minWidthU / KEY_STEP_U, MAX_TRAY_WIDTH_U / KEY_STEP_U).map((stepCount) =>
    layOutTray(caps, stepCount * KEY_STEP_U),
  );
  const keys = maxBy(layouts, measureScale) ?? [];
  return buildPlateDrawing(keys.map((key) => createCapKey(key, 'CHERRY', BRAND_PALETTE)));
});

export function KitPicture({ kitType }: { kitType: KitType }): ReactElement {
  return <PlateImage drawing={getKitDrawing(kitType)} aspectRatio={TRAY_ASPECT_RATIO} />;
}
