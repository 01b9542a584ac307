import { router } from 'expo-router';

import { BoughtKitsButton } from '@/components/advisor/BoughtKitsButton';
import type { OfferedActions } from '@/stores/collectionContext';

/** The actions on offer for the user's own collection. */
export const APP_ACTIONS: OfferedActions = {
  canChangeProfile: true,
  KitAction: BoughtKitsButton,
  openAdvisor: ({ id }) => router.navigate(`/keyboard/${id}/advisor`),
  openPullRun: ({ id }) => router.navigate(`/keyboard/${id}/pull-run`),
  openExport: ({ id }) => router.navigate(`/keyboard/${id}/export`),
  openKeyboardEditor: ({ id }) => router.navigate(`/keyboard/${id}/edit`),
  openNewSet: ({ id }) => router.navigate(`/set/new?keyboardId=${id}`),
};
