import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/components/theme/theme';

import { Column } from './Flex';
import { Text } from './Text';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <Column gap={12} align="center" style={styles.container}>
      <ActivityIndicator aria-label={message} color={useTheme().colors.accent} />
      <Text variant="detail" color="mutedText">
        {message}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { paddingVertical: 64 } });
