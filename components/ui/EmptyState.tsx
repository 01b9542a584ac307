import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Column } from './Flex';
import { Text } from './Text';

interface EmptyStateProps {
  picture: ReactNode;
  title: string;
  message: string;
  /** The next actions. */
  children: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.container}>
      <Column gap={24} style={styles.content}>
        <View>{picture}</View>
        <Column gap={6}>
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
          <Text color="mutedText" align="center">
            {message}
          </Text>
        </Column>
        <Column gap={10}>{children}</Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: 24,
    paddingBottom: 56,
  },
  content: { width: '100%', maxWidth: 420 },
});
