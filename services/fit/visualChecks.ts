import type { Fit } from '@/types/fit';

export interface VisualCheck {
  title: string;
  text: string;
}

const VISUAL_CHECKS: (VisualCheck & { matchesFit(fit: Fit): boolean })[] = [
  {
    title: '6U spacebar stem',
    text: 'Its middle stem may be centred or offset. Compare the underside of the new bar with the old one.',
    matchesFit: ({ positions }) => positions.some(({ widthU }) => widthU === 6),
  },
  {
    title: 'North-facing switches',
    text: 'If the LED sits at the back of each switch, Cherry-profile caps can touch the housing. Try a home-row cap first.',
    matchesFit: ({ keyboard, results }) =>
      keyboard.stem === 'MX' &&
      (keyboard.profile === 'CHERRY' ||
        results.some(({ sourceSet }) => sourceSet?.profile === 'CHERRY')),
  },
  {
    title: 'National legends',
    text: 'ISO kits are printed for one country or another. Check the letters and symbols of your language.',
    matchesFit: ({ keyboard, positions }) =>
      keyboard.standard === 'ISO' || positions.some(({ shape }) => shape === 'ISO_ENTER'),
  },
  {
    title: 'Choc spacing',
    text: 'Many Choc boards set their keys closer together than MX boards. Caps made for MX spacing will rub there.',
    matchesFit: ({ keyboard }) => keyboard.stem === 'CHOC',
  },
];

/** What sizes cannot tell about `fit`. */
export function listVisualChecks(fit: Fit): VisualCheck[] {
  return VISUAL_CHECKS.filter((check) => check.matchesFit(fit));
}
