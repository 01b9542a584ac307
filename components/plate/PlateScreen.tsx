import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SCREEN_PADDING, WIDE_CONTENT_WIDTH } from '@/components/theme/metrics';
import { useWindowClass } from '@/components/theme/useWindowClass';

import { Screen, type ScreenProps } from '@/components/ui/Screen';

interface PlateScreenProps extends ScreenProps {
  /** Stays in view while `children` scroll: above them, or beside them in a wide window. */
  pinned: ReactNode;
}

export function PlateScreen({ pinned, children, ...screenProps }: PlateScreenProps): ReactElement {
  const { isWide, isShort } = useWindowClass();
  // A short window cannot show the plate, a focused field and the on-screen keyboard together.
  const isPinnedHidden = useKeyboardState((state) => state.isVisible) && isShort && !isWide;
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
  pinnedColumn: { flex: 1.8, paddingTop: 8 },
  hidden: { height: 0, overflow: 'hidden' },
});
