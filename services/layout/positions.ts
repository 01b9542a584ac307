import type { KeyboardDraft, Position } from '@/types/keyboard';

import { buildPresetPositions } from './presets';

/** Returns the adjusted positions if the keyboard has any, else its preset's, in reading order. */
export function getPositions(keyboard: KeyboardDraft & { id?: string }): Position[] {
  if (!keyboard.positions) return buildPresetPositions(keyboard, keyboard.id);
  return [...keyboard.positions].sort((left, right) => left.row - right.row || left.x - right.x);
}
