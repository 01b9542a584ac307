import { createStore, type StoreApi } from 'zustand';

import { assignCapIds, createKeycapSet } from '@/services/catalog/caps';
import { LIMIT_MESSAGES } from '@/services/validation/limitMessages';
import type { Collection, EditResult, PullRunProgress } from '@/types/collection';
import type { Device } from '@/types/device';
import type { Keyboard, KeyboardDraft } from '@/types/keyboard';
import type { KeycapSet, SetDraft } from '@/types/keycapSet';
import {
  DEFAULT_SLACK_MM,
  MAX_CAP_LINE_COUNT,
  MAX_KEYBOARD_COUNT,
  MAX_SET_COUNT,
} from '@/types/limits';

export interface CollectionActions {
  addKeyboard(draft: KeyboardDraft): EditResult;
  updateKeyboard(id: string, changes: Partial<Omit<Keyboard, 'id' | 'createdAt'>>): EditResult;
  deleteKeyboard(id: string): void;
  addSet(draft: SetDraft): EditResult;
  updateSet(id: string, draft: SetDraft): EditResult;
  deleteSet(id: string): void;
  switchSets(ids: readonly string[], enabled: boolean): void;
  moveSet(fromIndex: number, toIndex: number): void;
  savePullProgress(progress: PullRunProgress): void;
  completeShopOrder(index: number): void;
}

export interface CollectionState extends Collection {
  actions: CollectionActions;
}

export type CollectionStore = StoreApi<CollectionState>;

interface CollectionStoreOptions extends Pick<Device, 'createId' | 'getCurrentDate'> {
  canStoreSets?(sets: readonly KeycapSet[]): boolean;
}

function rejectEdit(message: string): EditResult {
  return { isAccepted: false, message };
}

function linkPositions(keyboard: Keyboard): Keyboard {
  const positions = keyboard.positions?.map((position) => ({
    ...position,
    keyboardId: keyboard.id,
  }));
  return { ...keyboard, positions };
}

/** Creates an in-memory store. It knows nothing of storage: see openDatabase. */
export function createCollectionStore(
  initialCollection: Collection,
  { createId, getCurrentDate, canStoreSets = () => true }: CollectionStoreOptions,
): CollectionStore {
  return createStore<CollectionState>((setState, getState) => {
    function commitSetEdit(id: string, draft: SetDraft, sets: KeycapSet[]): EditResult {
      if (sets.length > MAX_SET_COUNT) return rejectEdit(LIMIT_MESSAGES.setCount);
      if (draft.caps.length > MAX_CAP_LINE_COUNT) return rejectEdit(LIMIT_MESSAGES.capLineCount);
      if (!canStoreSets(sets)) return rejectEdit(LIMIT_MESSAGES.storageSize);
      setState({ sets });
      return { isAccepted: true, id };
    }

    function listOtherProgress(keyboardId: string): PullRunProgress[] {
      return getState().pullProgress.filter((progress) => progress.keyboardId !== keyboardId);
    }

    const actions: CollectionActions = {
      addKeyboard(draft) {
        const { keyboards } = getState();
        if (keyboards.length >= MAX_KEYBOARD_COUNT) return rejectEdit(LIMIT_MESSAGES.keyboardCount);
        const id = createId();
        const createdAt = getCurrentDate().toISOString();
        const keyboard = linkPositions({ ...draft, id, slackMm: DEFAULT_SLACK_MM, createdAt });
        setState({ keyboards: [...keyboards, keyboard] });
        return { isAccepted: true, id };
      },

      updateKeyboard(id, changes) {
        const keyboards = getState().keyboards.map((keyboard) =>
          keyboard.id === id ? linkPositions({ ...keyboard, ...changes }) : keyboard,
        );
        setState({ keyboards });
        return { isAccepted: true, id };
      },

      deleteKeyboard(id) {
        const keyboards = getState().keyboards.filter((keyboard) => keyboard.id !== id);
        setState({ keyboards, pullProgress: listOtherProgress(id) });
      },

      addSet(draft) {
        const set = createKeycapSet(createId(), draft, getCurrentDate().toISOString());
        return commitSetEdit(set.id, draft, [...getState().sets, set]);
      },

      updateSet(id, draft) {
        const sets = getState().sets.map((set) =>
          set.id === id ? { ...set, ...draft, caps: assignCapIds(id, draft.caps) } : set,
        );
        return commitSetEdit(id, draft, sets);
      },

      deleteSet(id) {
        setState({ sets: getState().sets.filter((set) => set.id !== id) });
      },

      switchSets(ids, enabled) {
        const switchedIds = new Set(ids);
        setState({
          sets: getState().sets.map((set) => (switchedIds.has(set.id) ? { ...set, enabled } : set)),
        });
      },

      moveSet(fromIndex, toIndex) {
        const sets = [...getState().sets];
        sets.splice(toIndex, 0, ...sets.splice(fromIndex, 1));
        setState({ sets });
      },

      savePullProgress(progress) {
        setState({ pullProgress: [...listOtherProgress(progress.keyboardId), progress] });
      },

      completeShopOrder(index) {
        const { shopOrders } = getState();
        if (shopOrders.some((order) => order.index === index)) return;
        setState({ shopOrders: [...shopOrders, { index, state: 'DONE' }] });
      },
    };
    return { ...initialCollection, actions };
  });
}
