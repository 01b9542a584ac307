import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING } from '@/components/theme/metrics';

export const CARD_GAP = 10;

export const listStyles = StyleSheet.create({
  // The bottom padding lets the last card scroll clear of the snackbar.
  content: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 80 },
  item: { marginBottom: CARD_GAP },
});

export function CardList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactElement {
  return (
    <FlashList
      contentContainerStyle={listStyles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
