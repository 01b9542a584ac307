/** Parses typed text such as " 1,25 " or "1.25u". Returns NaN for anything else. */
export function parseWidthText(text: string): number {
  const match = /^(\d*[.,]?\d+)\s*u?$/i.exec(text.normalize('NFKC').trim());
  return match ? Number(match[1].replace(',', '.')) : NaN;
}

/** Parses typed digits. Returns NaN for anything else. */
export function parseCountText(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
