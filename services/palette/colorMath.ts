import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

extend([accessibilityPlugin]);

const MIN_LEGEND_CONTRAST = 4.5;

/** Interpolates in sRGB: `ratio` 0 gives `from`, and 1 gives `to`. */
export function mixColors(from: string, to: string, ratio: number): string {
  const fromRgb = colord(from).toRgb();
  const toRgb = colord(to).toRgb();
  const mixChannel = (channel: 'r' | 'g' | 'b'): number =>
    fromRgb[channel] + (toRgb[channel] - fromRgb[channel]) * ratio;
  return colord({ r: mixChannel('r'), g: mixChannel('g'), b: mixChannel('b') }).toHex();
}

export function getContrastingColor(background: string): string {
  const color = colord(background);
  return color.contrast('#000000') >= color.contrast('#FFFFFF') ? '#000000' : '#FFFFFF';
}

/** Moves `legendColor` towards black or white only as far as it takes to read on `fill`. */
export function getReadableColor(legendColor: string, fill: string): string {
  const limitColor = getContrastingColor(fill);
  for (let step = 0; step < 10; step++) {
    const color = mixColors(legendColor, limitColor, step / 10);
    if (colord(color).contrast(fill) >= MIN_LEGEND_CONTRAST) return color;
  }
  return limitColor;
}
