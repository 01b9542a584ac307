import { useIsFocused } from 'expo-router';
import { useSyncExternalStore, type ComponentType } from 'react';

import type { KitType } from '@/types/catalog';
import type { Collection } from '@/types/collection';
import type { Keyboard } from '@/types/keyboard';

import type { CollectionActions, CollectionStore } from './collectionStore';
import { createRequiredContext } from './requiredContext';

export interface KitActionProps {
  keyboard: Keyboard;
  kits: KitType[];
}

/** What the fit screens may offer for this collection. They hide an absent action. */
export interface OfferedActions {
  openAdvisor(keyboard: Keyboard): void;
  /** The control that adds advised kits to the collection. */
  KitAction: ComponentType<KitActionProps>;
  openKeyboardEditor?(keyboard: Keyboard): void;
  openNewSet?(keyboard: Keyboard): void;
  canChangeProfile?: boolean;
  openPullRun?(keyboard: Keyboard): void;
  openExport?(keyboard: Keyboard): void;
}

export interface CollectionContextValue {
  store: CollectionStore;
  offeredActions: OfferedActions;
}

const [CollectionProvider, useCollectionContext] =
  createRequiredContext<CollectionContextValue>('CollectionProvider');
export { CollectionProvider };

function skipSubscription(): () => void {
  return () => {};
}

/** Subscribes only while the screen has focus, so hidden screens never delay the visible one. */
export function useCollection<Value>(select: (collection: Collection) => Value): Value {
  const { store } = useCollectionContext();
  const subscribe = useIsFocused() ? store.subscribe : skipSubscription;
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export function useKeyboard(id: string | undefined): Keyboard | undefined {
  return useCollection(({ keyboards }) => keyboards.find((keyboard) => keyboard.id === id));
}

export function useCollectionStore(): CollectionStore {
  return useCollectionContext().store;
}

export function useCollectionActions(): CollectionActions {
  return useCollectionStore().getState().actions;
}

export function useOfferedActions(): OfferedActions {
  return useCollectionContext().offeredActions;
}
