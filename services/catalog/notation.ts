import type { KeySize, Shape } from '@/types/catalog';

export interface NotationKey extends KeySize {
  legend: string;
  x: number;
}

const GAP_TOKEN = /^\(([\d.]+)\)$/;

/**
 * Parses one row of the bundled data. Tokens are `Legend`, `Legend:width`, `Legend:width:SHAPE`
 * and `(n)` for a gap of n key units. The legend `Space` implies the BAR shape.
 */
export function parseRowNotation(notation: string): NotationKey[] {
  const keys: NotationKey[] = [];
  let x = 0;
  for (const token of notation.split(' ').filter(Boolean)) {
    const gapMatch = GAP_TOKEN.exec(token);
    if (gapMatch) {
      x += Number(gapMatch[1]);
      continue;
    }
    const [legend, width = '1', shape = legend === 'Space' ? 'BAR' : 'STANDARD'] = token.split(':');
    keys.push({ legend, widthU: Number(width), shape: shape as Shape, x });
    x += Number(width);
  }
  return keys;
}
