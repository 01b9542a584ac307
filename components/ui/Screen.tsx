import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { READABLE_WIDTH, SCREEN_PADDING } from '@/components/theme/metrics';
import { createStyleHook } from '@/components/theme/theme';

export interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** The tab bar already clears the bottom inset. */
  isInTabs?: boolean;
  maxWidth?: number;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isInTabs,
  maxWidth = READABLE_WIDTH,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = isInTabs || footer ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom,
        },
      ]}
    >
      <View style={[styles.column, styles.body, { maxWidth }]}>
        {header}
        {children}
      </View>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={[styles.column, styles.footerContent]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  body: { flex: 1 },
  footer: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: {
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
    gap: 8,
  },
}));
