import { useCallback, useState, type ReactNode } from 'react';

import { useCollectionStore } from '@/stores/collectionContext';
import { useDevice } from '@/stores/deviceContext';

import { SwitchSnackbar, type SwitchChange } from './SwitchSnackbar';

export type SwitchSets = (ids: readonly string[], enabled: boolean) => void;

interface SetSwitching {
  switchSets: SwitchSets;
  /** The result of the last change with its Undo, to render over the list. */
  snackbar: ReactNode;
}

/** Reports each change for the keyboard with `keyboardId`, or for all keyboards if it is absent. */
export function useSetSwitching(keyboardId?: string): SetSwitching {
  const store = useCollectionStore();
  const device = useDevice();
  const [change, setChange] = useState<SwitchChange | null>(null);
  const dismissChange = useCallback(() => setChange(null), []);

  const switchSets = useCallback<SwitchSets>(
    (ids, enabled) => {
      const before = store.getState();
      const switchedSets = before.sets.filter(
        (set) => set.enabled !== enabled && ids.includes(set.id),
      );
      if (switchedSets.length === 0) return;
      before.actions.switchSets(
        switchedSets.map(({ id }) => id),
        enabled,
      );
      device.playHaptic('light');
      setChange({ switchedSets, enabled, before, after: store.getState() });
    },
    [store, device],
  );

  function undoChange({ switchedSets, enabled }: SwitchChange): void {
    store.getState().actions.switchSets(
      switchedSets.map(({ id }) => id),
      !enabled,
    );
    device.playHaptic('light');
    device.announceMessage('Undone');
    dismissChange();
  }

  const snackbar = change && (
    <SwitchSnackbar
      change={change}
      keyboardId={keyboardId}
      onUndo={() => undoChange(change)}
      onDismiss={dismissChange}
    />
  );
  return { switchSets, snackbar };
}
