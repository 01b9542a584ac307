import { router } from 'expo-router';

import type { OfferedActions } from '@/stores/collectionContext';

/** The actions on offer for the user's own collection. */
export const APP_ACTIONS: OfferedActions = {
  canChangeProfile: true,
  openKeyboardEditor: ({ id }) => router.navigate(`/keyboard/${id}/edit`),
  openNewSet: ({ id }) => router.navigate(`/set/new?keyboardId=${id}`),
};
