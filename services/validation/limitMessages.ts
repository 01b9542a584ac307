import {
  MAX_CAP_LINE_COUNT,
  MAX_KEY_COUNT,
  MAX_KEYBOARD_COUNT,
  MAX_SET_COUNT,
} from '@/types/limits';

export const LIMIT_MESSAGES = {
  keyboardCount: `Capwright holds up to ${MAX_KEYBOARD_COUNT} keyboards. Delete one to add another.`,
  setCount: `Capwright holds up to ${MAX_SET_COUNT} sets. Delete one to add another.`,
  capLineCount: `A set holds up to ${MAX_CAP_LINE_COUNT} different caps. Raise a cap’s count, or start another set.`,
  storageSize:
    'There is no room to store these caps. Remove some caps or delete a set, then save again.',
  maxKeyCount: `A keyboard holds up to ${MAX_KEY_COUNT} keys. Remove one to add another.`,
  minKeyCount: 'A keyboard needs at least one key.',
} as const;
