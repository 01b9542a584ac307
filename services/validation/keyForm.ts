import { z } from 'zod';

import { SHAPES } from '@/types/catalog';
import { KEY_STEP_U, MAX_KEY_COUNT, MAX_KEY_WIDTH_U, MIN_KEY_WIDTH_U } from '@/types/limits';

import { checkShapeWidth } from './capForm';
import { LIMIT_MESSAGES } from './limitMessages';
import { legendSchema } from './names';
import { parseWidthText } from './numbers';

export const keyFormSchema = z
  .object({
    label: legendSchema,
    shape: z.enum(SHAPES),
    widthU: z
      .string()
      .transform(parseWidthText)
      .refine(
        (widthU) =>
          widthU >= MIN_KEY_WIDTH_U && widthU <= MAX_KEY_WIDTH_U && widthU % KEY_STEP_U === 0,
        `Use ${MIN_KEY_WIDTH_U} to ${MAX_KEY_WIDTH_U}, in steps of ${KEY_STEP_U}.`,
      ),
  })
  .superRefine(checkShapeWidth);

export type KeyFormInput = z.input<typeof keyFormSchema>;

/** Returns the message for a `keyCount` outside the limits, or null if it is allowed. */
export function checkKeyCount(keyCount: number): string | null {
  if (keyCount > MAX_KEY_COUNT) return LIMIT_MESSAGES.maxKeyCount;
  return keyCount < 1 ? LIMIT_MESSAGES.minKeyCount : null;
}
