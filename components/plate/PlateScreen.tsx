import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SCREEN_PADDING, WIDE_CONTENT_WIDTH } from '@/components/theme/metrics';
import { useWindowClass } from '@/components/theme/useWindowClass';

import { Screen, type ScreenProps } from '@/components/ui/Screen';

interface PlateScreenProps extends ScreenProps {
  /** Stays in view while `children` scroll: above them, or beside them in a wide window. */
  pinned: ReactNode;
  /** Gives the plate's room to `children` while the on-screen keyboard is open. */
  hidesPlateWhileTyping?: boolean;
}

export function PlateScreen({
  pinned,
  hidesPlateWhileTyping,
  children,
  ...screenProps
}: PlateScreenProps): ReactElement {
  const { isWide, isShort } = useWindowClass();
  const isTyping = useKeyboardState((state) => state.isVisible);
  // A short window cannot show the plate, a focused field and the on-screen keyboard together.
  const isPinnedHidden = isTyping && !isWide && (isShort || hidesPlateWhileTyping);
  return (
    <Screen {...screenProps} maxWidth={isWide ? WIDE_CONTENT_WIDTH : undefined}>
      <View style={[styles.fill, isWide && styles.columns]}>
        <View
          style={[styles.pinned, isWide && styles.pinnedColumn, isPinnedHidden && styles.hidden]}
        >
          {pinned}
        </View>
        <View style={styles.fill}>{children}</View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row' },
  pinned: { paddingHorizontal: SCREEN_PADDING },
  pinnedColumn: { flex: 1.8, justifyContent: 'center', paddingBottom: 24 },
  hidden: { height: 0, overflow: 'hidden' },
});
