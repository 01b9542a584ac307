import layoutData from '@/services/catalog/data/layouts.json';
import { parseRowNotation } from '@/services/catalog/notation';
import { BOTTOM_ROWS, ROWS, type BottomRow, type Layout } from '@/types/catalog';
import type { BoardPreset, Position } from '@/types/keyboard';

type NotationByRow = Partial<Record<number, string>>;

interface LayoutDef {
  rows: NotationByRow;
  bottomRowGroup: string;
  bottomRowSuffix?: string;
  isoGroup: string;
  functionRowGapU?: number;
}

interface LayoutCatalog {
  layouts: Record<Layout, LayoutDef>;
  /** Notation appended to the layout's own rows, per bottom row choice. */
  bottomRowGroups: Record<string, Partial<Record<BottomRow, NotationByRow>>>;
  /** ANSI tokens and their ISO replacements. */
  isoGroups: Record<string, Partial<Record<string, string>>>;
}

const { layouts, bottomRowGroups, isoGroups }: LayoutCatalog = layoutData;

export const BOTTOM_ROW_INDEX = 5;

export function listBottomRows(layout: Layout): BottomRow[] {
  const group = bottomRowGroups[layouts[layout].bottomRowGroup];
  return BOTTOM_ROWS.filter((bottomRow) => bottomRow in group);
}

/** The rows that a layout has, each with its `y` offset in key units. */
export function listLayoutRows(layout: Layout): { row: number; y: number }[] {
  const { rows, functionRowGapU = 0 } = layouts[layout];
  return ROWS.filter((row) => row in rows || row === BOTTOM_ROW_INDEX).map((row, index) => ({
    row,
    y: index + (row > 0 ? functionRowGapU : 0),
  }));
}

function getRowNotation({ layout, standard, bottomRow }: BoardPreset, row: number): string {
  const { rows, bottomRowGroup, bottomRowSuffix, isoGroup } = layouts[layout];
  const bottomRowKeys = bottomRowGroups[bottomRowGroup][bottomRow];
  if (!bottomRowKeys) throw new Error(`layout ${layout} has no bottomRow ${bottomRow}`);

  const suffix = row === BOTTOM_ROW_INDEX ? bottomRowSuffix : '';
  const ansiNotation = [rows[row], bottomRowKeys[row], suffix].join(' ');
  if (standard === 'ANSI') return ansiNotation;
  return ansiNotation.replace(/\S+/g, (token) => isoGroups[isoGroup][token] ?? token);
}

/** Returns the preset's positions in reading order. */
export function buildPresetPositions(preset: BoardPreset, keyboardId = ''): Position[] {
  return listLayoutRows(preset.layout).flatMap(({ row, y }) =>
    parseRowNotation(getRowNotation(preset, row)).map(({ legend, widthU, shape, x }) => ({
      id: formatPositionId(row, x),
      keyboardId,
      row,
      widthU,
      shape,
      x,
      y,
      label: legend,
    })),
  );
}

/** Keys never overlap, so `row` and `x` identify a position within its keyboard. */
export function formatPositionId(row: number, x: number): string {
  return `r${row}x${x}`;
}
