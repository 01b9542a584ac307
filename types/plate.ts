import type { Point, Rectangle } from './geometry';
import type { KeyGeometry } from './keyboard';

export type KeyMark = 'TALLER' | 'LOWER' | 'LEVEL' | 'CROSS' | 'PLUS';

export interface KeyColors {
  fill: string;
  legendColor: string;
}

export interface KeyAppearance extends KeyColors {
  form: 'CYLINDRICAL' | 'SPHERICAL' | 'SOCKET';
  outlineColor?: string;
  mark?: KeyMark;
  hasDot?: boolean;
  isSelected?: boolean;
}

export interface PlateKey extends KeyGeometry, KeyAppearance {
  id: string;
  legend: string;
}

/** All lengths are in key units. */
export interface PlateDrawing {
  bounds: Rectangle;
  keys: PlateKey[];
}

export type ShapeOutline = { rectangle: Rectangle; radius: number } | { svgPath: string };

export type ShapePaint =
  | { kind: 'fill'; color: string }
  | { kind: 'stroke'; color: string; width: number }
  | { kind: 'gradient'; colors: string[]; top: number; bottom: number };

export interface OutlineShape {
  kind: 'outline';
  outline: ShapeOutline;
  paint: ShapePaint;
}

/** One line of text, shrunk to `maxWidth` if necessary. `y` is its vertical centre. */
export interface TextShape extends Point {
  kind: 'text';
  text: string;
  color: string;
  fontSize: number;
  maxWidth: number;
  align: 'left' | 'center';
}

/** In key units, relative to the key's own `x` and `y`. */
export type PlateShape = OutlineShape | TextShape;
