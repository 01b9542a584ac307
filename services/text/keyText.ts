import { countBy } from 'es-toolkit';

import { getLegendKey } from '@/services/catalog/legends';
import { getProfileRow } from '@/services/catalog/profiles';
import type { KeySize, Profile, Shape } from '@/types/catalog';
import type { KeyboardDraft, Position } from '@/types/keyboard';

import { formatWidth, joinDetails } from './format';
import { BOTTOM_ROW_NAMES, LAYOUT_NAMES, PROFILE_NAMES, ROW_NAMES, STEM_NAMES } from './names';

const ARROWS = new Map([
  ['left', '←'],
  ['right', '→'],
  ['up', '↑'],
  ['down', '↓'],
]);
/** These legends would be read as the punctuation of the sentence around them. */
const PUNCTUATION_NAMES = new Map([
  ['`', 'Backtick'],
  [',', 'Comma'],
  ['.', 'Full stop'],
  [';', 'Semicolon'],
  ["'", 'Apostrophe'],
]);
const NUMPAD_LEGEND = /^Num(Lock|Enter|[\d/*+.-])$/;
const SHAPE_SUFFIXES: Record<Shape, string> = {
  STANDARD: '',
  ISO_ENTER: ' ISO',
  TALL: ' tall',
  BAR: ' bar',
};

function expandLegend(legend: string): string {
  return ARROWS.get(getLegendKey(legend)) ?? legend.replace(NUMPAD_LEGEND, 'Num $1');
}

/** A legend as it reads in a sentence: "Num 7", "←", "Comma", "Blank". */
export function formatLegend(legend: string): string {
  return PUNCTUATION_NAMES.get(legend) ?? (expandLegend(legend) || 'Blank');
}

/** A legend as it is printed on a drawn cap. A space key is unprinted. */
export function formatPrintedLegend(legend: string): string {
  return ['', 'space'].includes(getLegendKey(legend)) ? '' : expandLegend(legend);
}

export function formatSize({ widthU, shape }: KeySize): string {
  return formatWidth(widthU) + SHAPE_SUFFIXES[shape];
}

export function formatRow(row: number): string {
  return `${ROW_NAMES[row]} row`;
}

/** Makers number rows in opposite directions, so the label follows the row's name. */
export function formatRowWithLabel(row: number, profile: Profile): string {
  const { mouldLabel } = getProfileRow(profile, row);
  return mouldLabel ? `${formatRow(row)}, ${mouldLabel}` : formatRow(row);
}

/** "1.5U, bottom row, R4" */
export function formatKeySpec(key: KeySize & { row: number }, profile: Profile): string {
  return `${formatSize(key)}, ${formatRowWithLabel(key.row, profile)}`;
}

/** "E", or "Shift (1.75U)" for any key but a plain 1U. */
export function formatKeyName(position: Position): string {
  const isPlain = position.widthU === 1 && position.shape === 'STANDARD';
  const legend = formatLegend(position.label);
  return isPlain ? legend : `${legend} (${formatSize(position)})`;
}

/** Key names in order, with repeats merged: "2 × Ctrl (1.5U)". */
export function listKeyNames(positions: readonly Position[]): string[] {
  const names = positions.map(formatKeyName);
  const countsByFirstIndex = countBy(names, (name) => names.indexOf(name));
  return Object.entries(countsByFirstIndex).map(([index, count]) =>
    count > 1 ? `${count} × ${names[Number(index)]}` : names[Number(index)],
  );
}

export function formatLayout(keyboard: KeyboardDraft): string {
  return joinDetails([
    LAYOUT_NAMES[keyboard.layout],
    keyboard.standard,
    keyboard.positions ? 'Adjusted' : BOTTOM_ROW_NAMES[keyboard.bottomRow],
  ]);
}

export function formatProfileAndStem({
  profile,
  stem,
}: Pick<KeyboardDraft, 'profile' | 'stem'>): string {
  return joinDetails([PROFILE_NAMES[profile], STEM_NAMES[stem]]);
}
