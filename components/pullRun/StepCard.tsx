import type { ReactElement } from 'react';

import { createStyleHook } from '@/components/theme/theme';
import { getCardStyle } from '@/components/ui/Card';
import { listStyles } from '@/components/ui/CardList';
import { CheckMark } from '@/components/ui/CheckMark';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOOLS, type PullRunStep, type Tool } from '@/types/pullRun';

import { ToolPicture } from './ToolPicture';

const TOOL_NAMES: Record<Tool, string> = {
  WIRE_PULLER: 'Wire puller',
  RING_PULLER: 'Ring puller',
  STABILIZER_CHECK: 'Stabilizer check',
  HAND: 'By hand',
};

interface StepCardProps {
  step: PullRunStep;
  isDone: boolean;
  isCurrent: boolean;
  onToggle(): void;
}

export function StepCard({
  step: { tool, title, notes },
  isDone,
  isCurrent,
  onToggle,
}: StepCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={[title, TOOL_NAMES[tool], ...notes].join('. ')}
      aria-checked={isDone}
      onPress={onToggle}
      style={[
        styles.card,
        listStyles.item,
        isCurrent && styles.currentCard,
        isDone && styles.doneCard,
      ]}
    >
      <ToolPicture tool={tool} />
      <Column fill gap={2}>
        <Text
          variant="mono"
          color={isCurrent ? 'accent' : 'mutedText'}
        >{`Phase ${TOOLS.indexOf(tool) + 1} · ${TOOL_NAMES[tool]}`}</Text>
        <Text
          variant="strong"
          color={isDone ? 'mutedText' : 'text'}
          style={isDone && styles.doneTitle}
        >
          {title}
        </Text>
        {notes.map((note, index) => (
          <Text key={index} variant="detail" color="mutedText">
            {note}
          </Text>
        ))}
      </Column>
      <CheckMark isChecked={isDone} size={32} />
    </Touchable>
  );
}

const useStyles = createStyleHook((theme) => ({
  card: {
    ...getCardStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
  },
  currentCard: {
    borderColor: theme.colors.accent,
    boxShadow: `inset 0 0 0 1.5px ${theme.colors.accent}`,
  },
  doneCard: { backgroundColor: theme.colors.background },
  doneTitle: { textDecorationLine: 'line-through' },
}));
