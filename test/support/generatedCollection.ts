import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

import { KIT_TYPES, PROFILES, type Profile } from '@/types/catalog';
import type { Keyboard } from '@/types/keyboard';
import type { KeycapSet } from '@/types/keycapSet';

import { ALL_PRESETS, buildKeyboard, buildSet, KITS_104 } from './builders';

const SET_THEMES = 'Slate Fern Dune Ember Harbour Plum Frost Moss Clay Ink'.split(' ');

/** Seeded sets of the usual size: a standard 104, and each other kit one time in eight. */
export function generateSets(
  count: number,
  seed: number,
  profiles: readonly Profile[] = PROFILES,
): KeycapSet[] {
  const generator = xoroshiro128plus(seed);
  const pickIndex = (length: number): number =>
    unsafeUniformIntDistribution(0, length - 1, generator);
  return Array.from({ length: count }, (_, index) => {
    const name = `${SET_THEMES[index % SET_THEMES.length]} ${index + 1}`;
    const kitTypes = KIT_TYPES.filter(
      (kitType) => KITS_104.includes(kitType) || pickIndex(8) === 0,
    );
    const profile = profiles[index === 0 ? 0 : pickIndex(profiles.length)];
    return buildSet(name, kitTypes, { id: `set-${index + 1}`, profile });
  });
}

export function generateKeyboards(count: number): Keyboard[] {
  return Array.from({ length: count }, (_, index) =>
    buildKeyboard({
      ...ALL_PRESETS[(40 + index * 11) % ALL_PRESETS.length],
      id: `board-${index + 1}`,
      name: `Board ${index + 1}`,
      profile: PROFILES[index % PROFILES.length],
    }),
  );
}
