import { z } from 'zod';

import { PROFILES, STEMS } from '@/types/catalog';
import type { CapDraft, SetDraft } from '@/types/keycapSet';

import { createNameSchema } from './names';

/** Caps and the palette are validated by their own forms before they enter this one. */
export function createSetFormSchema(takenNames: readonly string[]): z.ZodType<SetDraft, SetDraft> {
  return z.object({
    name: createNameSchema('set', takenNames),
    profile: z.enum(PROFILES),
    stem: z.enum(STEMS),
    palette: z.array(z.string()),
    caps: z.custom<CapDraft[]>(),
  });
}
