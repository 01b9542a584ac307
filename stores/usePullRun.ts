import { xor } from 'es-toolkit';
import { useMemo } from 'react';

import { buildPullRun } from '@/services/pullRun/buildPullRun';
import { computeFingerprint } from '@/services/pullRun/fingerprint';
import type { Fit } from '@/types/fit';
import type { PullRunStep } from '@/types/pullRun';

import { useCollection, useCollectionActions } from './collectionContext';

interface PullRun {
  steps: PullRunStep[];
  doneStepIndexes: number[];
  /** True if the stored ticks belong to another assignment. They stay stored until the next tick. */
  wasReset: boolean;
  toggleStep(stepIndex: number): void;
  clearProgress(): void;
}

export function usePullRun(fit: Fit): PullRun {
  const keyboardId = fit.keyboard.id;
  const { savePullProgress } = useCollectionActions();
  const progress = useCollection(({ pullProgress }) =>
    pullProgress.find((entry) => entry.keyboardId === keyboardId),
  );
  const steps = useMemo(() => buildPullRun(fit), [fit]);
  const fingerprint = useMemo(() => computeFingerprint(fit), [fit]);

  const storedIndexes = progress?.doneStepIndexes ?? [];
  const wasReset = storedIndexes.length > 0 && progress?.fingerprint !== fingerprint;
  const doneStepIndexes = wasReset ? [] : storedIndexes;
  return {
    steps,
    doneStepIndexes,
    wasReset,
    toggleStep: (stepIndex) =>
      savePullProgress({
        keyboardId,
        fingerprint,
        doneStepIndexes: xor(doneStepIndexes, [stepIndex]),
      }),
    clearProgress: () => savePullProgress({ keyboardId, fingerprint, doneStepIndexes: [] }),
  };
}
