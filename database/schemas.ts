import { z } from 'zod';

import { listBottomRows } from '@/services/layout/presets';
import {
  BOTTOM_ROWS,
  KIT_TYPES,
  LAYOUTS,
  PROFILES,
  ROWS,
  SHAPES,
  STANDARDS,
  STEMS,
} from '@/types/catalog';
import { PALETTE_ROLES } from '@/types/keycapSet';
import {
  CAP_WIDTHS_U,
  MAX_CAP_COUNT,
  MAX_CAP_LINE_COUNT,
  MAX_KEY_COUNT,
  MAX_SLACK_TENTHS,
} from '@/types/limits';

export const FORMAT_VERSION = 1;

export const STORAGE_KEYS = ['keyboards', 'sets', 'caps', 'pullProgress', 'shopOrders'] as const;
export type StorageKey = (typeof STORAGE_KEYS)[number];

/** The `kitIndex` of a cap that belongs to no kit. */
export const NO_KIT_INDEX = -1;

const idSchema = z.string().min(1);
const rowSchema = z.literal(ROWS);
const shapeIndexSchema = z.literal([...SHAPES.keys()]);

/** [row, x, y, widthU, shapeIndex, label] */
const positionTupleSchema = z.tuple([
  rowSchema,
  z.number().nonnegative(),
  z.number().nonnegative(),
  z.number().positive(),
  shapeIndexSchema,
  z.string(),
]);

type CapTuple = [
  row: number,
  widthU: number,
  shapeIndex: number,
  legend: string,
  count: number,
  kitIndex: number,
];

function isIntegerBetween(value: unknown, min: number, max: number): boolean {
  return typeof value === 'number' && value % 1 === 0 && value >= min && value <= max;
}

/** A predicate rather than z.tuple, which would dominate start-up at 20,000 caps. */
function isCapTuple(value: unknown): value is CapTuple {
  return (
    Array.isArray(value) &&
    value.length === 6 &&
    isIntegerBetween(value[0], 0, ROWS.length - 1) &&
    CAP_WIDTHS_U.includes(value[1]) &&
    isIntegerBetween(value[2], 0, SHAPES.length - 1) &&
    typeof value[3] === 'string' &&
    isIntegerBetween(value[4], 1, MAX_CAP_COUNT) &&
    isIntegerBetween(value[5], NO_KIT_INDEX, KIT_TYPES.length - 1)
  );
}

export const keyboardRecordSchema = z
  .object({
    id: idSchema,
    name: z.string().min(1),
    layout: z.enum(LAYOUTS),
    standard: z.enum(STANDARDS),
    bottomRow: z.enum(BOTTOM_ROWS),
    stem: z.enum(STEMS),
    profile: z.enum(PROFILES),
    slackMm: z
      .number()
      .min(0)
      .max(MAX_SLACK_TENTHS / 10),
    createdAt: z.string(),
    positions: z.array(positionTupleSchema).min(1).max(MAX_KEY_COUNT).optional(),
  })
  .refine(({ layout, bottomRow }) => listBottomRows(layout).includes(bottomRow));

export const setFieldsSchema = z.object({
  id: idSchema,
  name: z.string().min(1),
  profile: z.enum(PROFILES),
  stem: z.enum(STEMS),
  enabled: z.boolean(),
  palette: z
    .array(z.string().regex(/^#[0-9A-F]{6}$/i))
    .refine(({ length }) => length === 0 || length === PALETTE_ROLES.length),
  createdAt: z.string(),
});

export const setRecordSchema = setFieldsSchema.extend({ capsRevision: z.int() });

export const capGroupRecordSchema = z.object({
  setId: idSchema,
  revision: z.int(),
  caps: z.custom<CapTuple[]>(
    (caps) => Array.isArray(caps) && caps.length <= MAX_CAP_LINE_COUNT && caps.every(isCapTuple),
  ),
});

export const pullProgressRecordSchema = z.object({
  keyboardId: idSchema,
  fingerprint: z.string(),
  doneStepIndexes: z.array(z.int().nonnegative()),
});

export const shopOrderRecordSchema = z.object({
  index: z.int().positive(),
  state: z.literal('DONE'),
});

export type KeyboardRecord = z.infer<typeof keyboardRecordSchema>;
export type SetRecord = z.infer<typeof setRecordSchema>;
export type CapGroupRecord = z.infer<typeof capGroupRecordSchema>;
