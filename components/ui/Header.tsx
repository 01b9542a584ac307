import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SCREEN_PADDING } from '@/components/theme/metrics';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';
import { MAX_BAR_FONT_SCALE, Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Trailing actions. */
  children?: ReactNode;
}

function Titles({
  title,
  subtitle,
  variant,
}: HeaderProps & { variant: 'display' | 'heading' }): ReactElement {
  return (
    <Column fill>
      <Text
        role="heading"
        variant={variant}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="mono" color="mutedText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {subtitle}
        </Text>
      )}
    </Column>
  );
}

export function Header({
  onBack = navigateBack,
  children,
  ...titles
}: HeaderProps & { onBack?(): void }): ReactElement {
  return (
    <Row style={styles.header}>
      <IconButton icon="arrow-left" label="Back" onPress={() => onBack()} />
      <Titles {...titles} variant="heading" />
      {children}
    </Row>
  );
}

export function TabHeader({ children, ...titles }: HeaderProps): ReactElement {
  return (
    <Row gap={12} style={styles.tabHeader}>
      <Titles {...titles} variant="display" />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 58, paddingHorizontal: 6, paddingVertical: 4, gap: 2 },
  tabHeader: { paddingHorizontal: SCREEN_PADDING, paddingTop: 16, paddingBottom: 12 },
});
