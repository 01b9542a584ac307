import { z } from 'zod';

import { PROFILE_NAMES } from '@/services/text/names';
import type { Profile } from '@/types/catalog';
import { MAX_LEGEND_LENGTH, MAX_NAME_LENGTH } from '@/types/limits';

function cleanText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Counts code points, so that an emoji is not two characters. */
function countCharacters(text: string): number {
  return [...text].length;
}

function isNameTaken(name: string, takenNames: readonly string[]): boolean {
  const nameKey = cleanText(name).toLowerCase();
  return takenNames.some((takenName) => cleanText(takenName).toLowerCase() === nameKey);
}

export function createNameSchema(
  noun: 'keyboard' | 'set',
  takenNames: readonly string[],
): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .min(1, `Give the ${noun} a name.`)
    .refine(
      (name) => countCharacters(name) <= MAX_NAME_LENGTH,
      `Keep the name to ${MAX_NAME_LENGTH} characters.`,
    )
    .refine((name) => !isNameTaken(name, takenNames), `You already have a ${noun} with this name.`);
}

export const legendSchema = z
  .string()
  .overwrite(cleanText)
  .refine(
    (legend) => countCharacters(legend) <= MAX_LEGEND_LENGTH,
    `Keep the legend to ${MAX_LEGEND_LENGTH} characters.`,
  );

/** Returns `baseName`, with the lowest numeric suffix that makes it unique if it is taken. */
export function suggestUniqueName(baseName: string, takenNames: readonly string[]): string {
  let name = baseName;
  for (let suffix = 2; isNameTaken(name, takenNames); suffix++) name = `${baseName} ${suffix}`;
  return name;
}

export function suggestSetName(profile: Profile, takenNames: readonly string[]): string {
  return suggestUniqueName(`${PROFILE_NAMES[profile]} set`, takenNames);
}
