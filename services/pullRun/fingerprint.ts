import hashString from '@emotion/hash';

import { getLegendKey } from '@/services/catalog/legends';
import type { Fit } from '@/types/fit';

/** Changes only when a key, its state or its physical cap does: not with slack, names or cap ids. */
export function computeFingerprint({ results }: Fit): string {
  const assignment = results.map(({ position, state, cap, sourceSet }) => [
    [position.id, position.widthU, position.shape, state],
    cap && [sourceSet.id, cap.row, cap.widthU, cap.shape, getLegendKey(cap.legend)],
  ]);
  return hashString(JSON.stringify(assignment));
}
