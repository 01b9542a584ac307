import { PNG } from 'pngjs';

const STATE_FILLS = {
  EXACT: [0x35, 0xb5, 0x97],
  NEIGHBOUR: [0xff, 0xd3, 0x5c],
  MISSING: [0x9e, 0x1b, 0x28],
};
/** Covers the shading of a dished face. */
const CHANNEL_TOLERANCE = 30;

export function decodePng(bytes) {
  return PNG.sync.read(Buffer.from(bytes));
}

export function getPixel({ data, width }, x, y) {
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...data.subarray(offset, offset + 3)];
}

/** Returns the fit state whose fill is at (x, y), or 'OTHER'. */
export function getPixelState(png, x, y) {
  const pixel = getPixel(png, x, y);
  const isFill = (state) =>
    STATE_FILLS[state].every(
      (value, channel) => Math.abs(value - pixel[channel]) <= CHANNEL_TOLERANCE,
    );
  return Object.keys(STATE_FILLS).find(isFill) ?? 'OTHER';
}

/** Encodes an opaque PNG whose pixel at (x, y) is the RGB triple `getRgb(x, y)`. */
export function encodePng(width, height, getRgb) {
  const png = new PNG({ width, height });
  png.data.fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) png.data.set(getRgb(x, y), (y * width + x) * 4);
  }
  return PNG.sync.write(png, { filterType: 1 });
}
