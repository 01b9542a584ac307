import { z } from 'zod';

import { FORMAT_VERSION } from './schemas';

export class NewerFormatError extends Error {}

const versionSchema = z.object({ version: z.int().positive() });

export function serializeRecords(items: readonly unknown[]): string {
  return JSON.stringify({ version: FORMAT_VERSION, items });
}

/** A null `text` is an absent key. Throws unless `text` is a valid value of this format. */
export function parseRecords<Item>(text: string | null, itemSchema: z.ZodType<Item>): Item[] {
  if (text === null) return [];
  const value: unknown = JSON.parse(text);
  const { version } = versionSchema.parse(value);
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`version ${version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`);
  }
  return z.object({ items: z.array(itemSchema) }).parse(value).items;
}
