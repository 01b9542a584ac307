import { z } from 'zod';

import { BOTTOM_ROWS, LAYOUTS, PROFILES, STANDARDS, STEMS } from '@/types/catalog';
import type { KeyboardDraft, Position } from '@/types/keyboard';

import { createNameSchema } from './names';

export function createKeyboardFormSchema(
  takenNames: readonly string[],
): z.ZodType<KeyboardDraft, KeyboardDraft> {
  return z.object({
    name: createNameSchema('keyboard', takenNames),
    layout: z.enum(LAYOUTS),
    standard: z.enum(STANDARDS),
    bottomRow: z.enum(BOTTOM_ROWS),
    stem: z.enum(STEMS),
    profile: z.enum(PROFILES),
    positions: z.custom<Position[]>().optional(),
  });
}
