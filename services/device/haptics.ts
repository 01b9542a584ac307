import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

import type { HapticPattern } from '@/types/device';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(pattern: HapticPattern): void {
  // Feedback is optional, so a device that cannot vibrate is not an error.
  HAPTIC_PLAYERS[pattern]().catch(noop);
}
