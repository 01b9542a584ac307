import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { formatCount, formatMillimetres } from '@/services/text/format';
import { PROFILE_NAMES } from '@/services/text/names';
import { useCollectionStore } from '@/stores/collectionContext';
import type { CollectionStore } from '@/stores/collectionStore';
import { useDevice } from '@/stores/deviceContext';
import type { Profile } from '@/types/catalog';
import type { Keyboard } from '@/types/keyboard';

import { ChangeSnackbar, type UndoableChange } from './ChangeSnackbar';

export type SwitchSets = (ids: readonly string[], enabled: boolean) => void;

export interface UndoableActions {
  switchSets: SwitchSets;
  changeProfile(keyboard: Keyboard, profile: Profile): void;
  changeSlack(keyboard: Keyboard, slackMm: number): void;
}

function createUndoableActions(
  store: CollectionStore,
  onChange: (change: UndoableChange) => void,
): UndoableActions {
  const { switchSets, updateKeyboard } = store.getState().actions;

  function applyChange(cause: string, apply: () => void, undo: () => void): void {
    const before = store.getState();
    apply();
    onChange({ cause, before, after: store.getState(), undo });
  }

  function changeKeyboard(cause: string, keyboard: Keyboard, changes: Partial<Keyboard>): void {
    applyChange(
      cause,
      () => updateKeyboard(keyboard.id, changes),
      () => updateKeyboard(keyboard.id, keyboard),
    );
  }

  return {
    switchSets(ids, enabled) {
      const sets = store
        .getState()
        .sets.filter((set) => set.enabled !== enabled && ids.includes(set.id));
      if (sets.length === 0) return;
      const switchedIds = sets.map(({ id }) => id);
      const subject = sets.length === 1 ? sets[0].name : formatCount(sets.length, 'set');
      applyChange(
        `${subject} ${enabled ? 'on' : 'off'}`,
        () => switchSets(switchedIds, enabled),
        () => switchSets(switchedIds, !enabled),
      );
    },
    changeProfile: (keyboard, profile) =>
      changeKeyboard(`Board changed to ${PROFILE_NAMES[profile]}`, keyboard, { profile }),
    changeSlack: (keyboard, slackMm) =>
      changeKeyboard(`Slack set to ${formatMillimetres(slackMm)}`, keyboard, { slackMm }),
  };
}

/**
 * One-tap changes whose result appears in `snackbar` with an Undo. The result is for the keyboard
 * with `keyboardId`, or for all keyboards if it is absent.
 */
export function useUndoableChanges(keyboardId?: string): UndoableActions & { snackbar: ReactNode } {
  const store = useCollectionStore();
  const device = useDevice();
  const [change, setChange] = useState<UndoableChange | null>(null);
  const dismissChange = useCallback(() => setChange(null), []);
  const actions = useMemo(
    () =>
      createUndoableActions(store, (nextChange) => {
        device.playHaptic('light');
        setChange(nextChange);
      }),
    [store, device],
  );

  function undoChange(): void {
    change?.undo();
    device.playHaptic('light');
    device.announceMessage('Undone');
    dismissChange();
  }

  const snackbar = change && (
    <ChangeSnackbar
      change={change}
      keyboardId={keyboardId}
      onUndo={undoChange}
      onDismiss={dismissChange}
    />
  );
  return { ...actions, snackbar };
}
