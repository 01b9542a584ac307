import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SCREEN_PADDING } from '@/components/theme/metrics';

/** Keeps a field's error message above the on-screen keyboard too. */
const KEYBOARD_CLEARANCE = 72;

interface ScrollBodyProps {
  gap?: number;
  children: ReactNode;
}

export function ScrollBody({ gap = 24, children }: ScrollBodyProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
    >
      <View style={[styles.content, { gap }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 32 },
});
