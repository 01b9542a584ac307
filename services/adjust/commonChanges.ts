import { getLegendKey } from '@/services/catalog/legends';
import { parseRowNotation } from '@/services/catalog/notation';

import { spliceKeys, type KeyEdit } from './keyEdits';
import type { KeyRow } from './keyRows';

/** `before` and `after` are in row notation. */
const COMMON_CHANGES = [
  { title: 'Split Backspace', before: 'Backspace:2', after: '\\ Del' },
  { title: 'Split right Shift', before: 'Shift:2.75', after: 'Shift:1.75 Fn' },
  { title: 'Ctrl for Caps', before: 'Caps:1.75', after: 'Ctrl:1.75' },
];

export interface CommonChange {
  title: string;
  edit: KeyEdit;
}

function replaceKey(keyRows: KeyRow[], before: string, after: string): KeyEdit | null {
  const [target] = parseRowNotation(before);
  for (const { row, keys } of keyRows) {
    const index = keys.findLastIndex(
      ({ label, widthU }) =>
        widthU === target.widthU && getLegendKey(label) === getLegendKey(target.legend),
    );
    if (index < 0) continue;
    const newKeys = parseRowNotation(after).map(({ legend, widthU, shape }, offset) => ({
      label: legend,
      widthU,
      shape,
      gapU: offset === 0 ? keys[index].gapU : 0,
    }));
    return { keyRows: spliceKeys(keyRows, { row, index }, 1, newKeys), selection: null };
  }
  return null;
}

/** The one-tap changes whose key is on the board. */
export function listCommonChanges(keyRows: KeyRow[]): CommonChange[] {
  return COMMON_CHANGES.flatMap(({ title, before, after }) => {
    const edit = replaceKey(keyRows, before, after);
    return edit ? [{ title, edit }] : [];
  });
}
