import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/components/theme/colors';
import { useTheme } from '@/components/theme/theme';

import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { color: 'accent', icon: 'info' },
  success: { color: 'exact', icon: 'check-circle' },
  error: { color: 'missing', icon: 'alert-triangle' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

export interface NoticeProps {
  tone?: keyof typeof TONES;
  title?: string;
  message: string;
  /** Actions, shown below the message. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { color, icon } = TONES[tone];
  useAnnouncement(tone === 'info' ? undefined : [title, message].filter(Boolean).join('. '));
  const toneStyle =
    tone === 'info' ? { backgroundColor: colors.accentTint } : { borderColor: colors[color] };
  return (
    <Card style={[styles.notice, toneStyle]}>
      <Row gap={10} align="flex-start">
        <Icon name={icon} color={color} size={18} />
        <Column fill gap={2}>
          {title !== undefined && (
            <Text variant="label" color={color}>
              {title}
            </Text>
          )}
          <Text variant="detail">{message}</Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ notice: { padding: 12 } });
