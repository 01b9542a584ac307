import { useCallback } from 'react';

import { findFreeFixes } from '@/services/fit/freeFixes';
import type { Fit, FreeFix } from '@/types/fit';

import { useBackgroundResult } from './useBackgroundResult';

/** Undefined until the fixes of this very `fit` are known. */
export function useFreeFixes(fit: Fit): FreeFix[] | undefined {
  return useBackgroundResult(
    useCallback(() => findFreeFixes(fit), [fit]),
    fit,
  ).value;
}
