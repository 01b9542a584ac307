import type { ReactElement } from 'react';

import { createStyleHook, STATE_COLOR_NAMES, useTheme } from '@/components/theme/theme';
import type { FitState } from '@/types/fit';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const STATE_ICONS: Record<FitState, IconName> = {
  EXACT: 'check',
  NEIGHBOUR: 'alert-circle',
  MISSING: 'x',
};
const TINT_ALPHA_HEX = '1A';

interface StatusTagProps {
  text: string;
  /** Null for a status that is not a fit state. */
  state: FitState | null;
  /** Adds an arrow, for a tag inside a button that carries its text. */
  isLink?: boolean;
}

export function StatusTag({ text, state, isLink }: StatusTagProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = state ? STATE_COLOR_NAMES[state] : 'mutedText';
  return (
    <Row
      accessible={!isLink}
      gap={5}
      style={[styles.tag, { backgroundColor: colors[color] + TINT_ALPHA_HEX }]}
    >
      <Icon name={state ? STATE_ICONS[state] : 'slash'} color={color} size={14} />
      <Text variant="label" color={color}>
        {text}
      </Text>
      {isLink && <Icon name="arrow-right" color={color} size={14} />}
    </Row>
  );
}

const useStyles = createStyleHook(({ radius }) => ({
  tag: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: radius.card / 2,
  },
}));
