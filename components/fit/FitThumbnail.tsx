import { useMemo, type ReactElement } from 'react';

import { PlateImage } from '@/components/plate/PlateImage';
import { buildPlateDrawing } from '@/services/plate/plateDrawing';
import { createResultKey } from '@/services/plate/plateKeys';
import type { Fit } from '@/types/fit';

export function FitThumbnail({ fit: { keyboard, results } }: { fit: Fit }): ReactElement {
  const drawing = useMemo(
    () => buildPlateDrawing(results.map((result) => createResultKey(result))),
    [results],
  );
  return <PlateImage drawing={drawing} subject={keyboard.id} />;
}
