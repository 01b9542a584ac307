import {
  buildCap,
  buildKeyboard,
  buildSet,
  KITS_104,
  KITS_60,
  KITS_TKL,
} from '@/test/support/builders';
import type { Collection } from '@/types/collection';

export const SAMPLE_COLLECTION: Partial<Collection> = {
  keyboards: [
    buildKeyboard({
      id: 'commuter',
      name: 'Commuter 65',
      layout: '65',
      bottomRow: 'TSANGAN',
      slackMm: 0.6,
    }),
    buildKeyboard({ id: 'desk', name: 'Desk sixty' }),
    buildKeyboard({
      id: 'office',
      name: 'Office TKL',
      layout: 'TKL',
      standard: 'ISO',
      profile: 'SA',
    }),
    buildKeyboard({ id: 'halves', name: 'Two halves', layout: 'SPLIT', profile: 'DSA' }),
    buildKeyboard({ id: 'ledger', name: 'Ledger', layout: 'FULL', profile: 'OEM' }),
  ],
  sets: [
    buildSet('Olive', KITS_TKL, {
      id: 'olive',
      palette: ['#E9E5D8', '#343B36', '#8A9458', '#343B36', '#B9C48B'],
    }),
    buildSet('Signal mods', ['MODIFIERS', 'TSANGAN_WKL'], {
      id: 'signal',
      enabled: false,
      palette: ['#F4F1EA', '#E8632B', '#1F2A36', '#1F2A36', '#1F2A36'],
    }),
    buildSet('Night ferry', KITS_104, {
      id: 'ferry',
      profile: 'SA',
      palette: ['#22385C', '#131F36', '#F2B544', '#DCE6F5', '#F2B544'],
    }),
    buildSet('Milk tea', [...KITS_60, 'SPLIT_SPACE'], {
      id: 'tea',
      profile: 'DSA',
      palette: ['#F3E7D7', '#C9A583', '#7B4F36', '#5B3A27', '#3E2617'],
    }),
    buildSet('Grab bag', [], {
      id: 'bag',
      enabled: false,
      extraCaps: [buildCap('End', 4), buildCap('PgUp', 2), buildCap('', 3, { count: 4 })],
    }),
    buildSet('Travel blanks', KITS_60, {
      id: 'travel',
      profile: 'LOW_PROFILE',
      stem: 'CHOC',
      palette: ['#DAD4F0', '#8D7FC7', '#5BC8BE', '#3A3160', '#161130'],
    }),
  ],
};
