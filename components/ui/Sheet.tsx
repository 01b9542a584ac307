import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCRIM_COLOR } from '@/components/theme/colors';
import { SCREEN_PADDING } from '@/components/theme/metrics';
import { createStyleHook } from '@/components/theme/theme';

import { Row } from './Flex';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  footer?: ReactNode;
  children: ReactNode;
  /** Called by the close button, a tap on the scrim and Android's back button. */
  onClose(): void;
}

/** A modal bottom sheet. It is open for as long as it is mounted. */
export function Sheet({ title, footer, children, onClose }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={animationType}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + 24 }]}
      >
        <View
          tabIndex={-1}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
          onAccessibilityEscape={onClose}
        >
          <Row justify="space-between" style={styles.titleRow}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <IconButton icon="x" label="Close" color="mutedText" onPress={onClose} />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.content}>{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: SCRIM_COLOR,
  },
  sheet: {
    zIndex: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radius.card * 1.5,
    borderTopRightRadius: radius.card * 1.5,
  },
  titleRow: { paddingLeft: SCREEN_PADDING, paddingRight: 6, paddingTop: 10 },
  content: {
    paddingHorizontal: SCREEN_PADDING,
    paddingTop: 4,
    paddingBottom: SCREEN_PADDING,
    gap: 14,
  },
}));
