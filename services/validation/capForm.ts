import { z } from 'zod';

import { FIXED_WIDTHS_U } from '@/services/layout/geometry';
import { formatWidth, joinWords } from '@/services/text/format';
import { ROWS, SHAPES, type KeySize } from '@/types/catalog';
import { CAP_WIDTHS_U, MAX_CAP_COUNT } from '@/types/limits';

import { legendSchema } from './names';
import { parseCountText, parseWidthText } from './numbers';

export function checkShapeWidth({ shape, widthU }: KeySize, context: z.RefinementCtx): void {
  const fixedWidthU = FIXED_WIDTHS_U[shape];
  if (fixedWidthU === undefined || fixedWidthU === widthU) return;
  const message = `This shape is always ${formatWidth(fixedWidthU)} wide.`;
  context.addIssue({ code: 'custom', path: ['widthU'], message });
}

export const capFormSchema = z
  .object({
    legend: legendSchema,
    row: z.literal(ROWS),
    shape: z.enum(SHAPES),
    widthU: z
      .string()
      .transform(parseWidthText)
      .refine(
        (widthU) => CAP_WIDTHS_U.includes(widthU),
        `Caps come in ${joinWords(CAP_WIDTHS_U.map(String), 'or')}U.`,
      ),
    count: z
      .string()
      .transform(parseCountText)
      .refine(
        (count) => count >= 1 && count <= MAX_CAP_COUNT,
        `Enter a whole number from 1 to ${MAX_CAP_COUNT}.`,
      ),
  })
  .superRefine(checkShapeWidth);

export type CapFormInput = z.input<typeof capFormSchema>;
