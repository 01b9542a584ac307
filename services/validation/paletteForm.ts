import { colord } from 'colord';
import { z } from 'zod';

const HEX_COLOR = /^#?([\da-f]{3}|[\da-f]{6})$/i;

/** Parses typed text such as " #f00 " to "#FF0000". Returns null for anything else. */
export function parseHexColor(text: string): string | null {
  const match = HEX_COLOR.exec(text.normalize('NFKC').replace(/\s/g, ''));
  return match && colord(`#${match[1]}`).toHex().toUpperCase();
}

export const paletteFormSchema = z.object({
  colors: z.array(
    z.string().transform(parseHexColor).pipe(z.string('Use 3 or 6 hex digits, like #FF0000.')),
  ),
});

export type PaletteForm = z.infer<typeof paletteFormSchema>;
