import { useCallback, useMemo, useState } from 'react';

import { computeFit } from '@/services/fit/computeFit';
import { computeSoloFit } from '@/services/fit/verdict';
import { useCollectionActions } from '@/stores/collectionContext';
import type { Fit } from '@/types/fit';
import type { KeycapSet } from '@/types/keycapSet';

/** SOLO fits the set by itself. HIGHLIGHT lights the caps that it supplies. */
export interface SetFocus {
  mode: 'SOLO' | 'HIGHLIGHT';
  setId: string;
}

interface FitPreview {
  /** The stored fit, or an unsaved variation while the slider is held or a set is tried alone. */
  shownFit: Fit;
  soloSet: KeycapSet | undefined;
  focus: SetFocus | null;
  setFocus(focus: SetFocus | null): void;
  previewSlack(slackMm: number): void;
  commitSlack(slackMm: number): void;
}

export function useFitPreview(storedFit: Fit): FitPreview {
  const { keyboard, sets } = storedFit;
  const { updateKeyboard } = useCollectionActions();
  const [focus, setFocus] = useState<SetFocus | null>(null);
  const [previewSlackMm, previewSlack] = useState<number | null>(null);
  const soloSet = focus?.mode === 'SOLO' ? sets.find(({ id }) => id === focus.setId) : undefined;
  const slackMm = previewSlackMm ?? keyboard.slackMm;

  const previewFit = useMemo(() => {
    if (soloSet) return computeSoloFit({ ...keyboard, slackMm }, soloSet);
    return slackMm === keyboard.slackMm ? null : computeFit(keyboard, sets, slackMm);
  }, [keyboard, sets, soloSet, slackMm]);

  const commitSlack = useCallback(
    (committedSlackMm: number) => {
      updateKeyboard(keyboard.id, { slackMm: committedSlackMm });
      previewSlack(null);
    },
    [updateKeyboard, keyboard.id],
  );

  return { shownFit: previewFit ?? storedFit, soloSet, focus, setFocus, previewSlack, commitSlack };
}
