import { memo, type ReactElement } from 'react';

import { KeyImage } from '@/components/plate/KeyImage';
import { createStyleHook, STATE_COLOR_NAMES } from '@/components/theme/theme';
import { getCardStyle } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeMissingReason, describeRemedy } from '@/services/fit/missingReason';
import { createResultKey } from '@/services/plate/plateKeys';
import { listCapCaveats, STATE_NAMES } from '@/services/text/fitText';
import { formatKeyName } from '@/services/text/keyText';
import type { Fit, FitResult, FreeFix } from '@/types/fit';

interface ProblemKeyRowProps {
  fit: Fit;
  result: FitResult;
  freeFixes: readonly FreeFix[] | undefined;
  onPress(positionId: string): void;
}

export const ProblemKeyRow = memo(function ProblemKeyRow({
  fit,
  result,
  freeFixes,
  onPress,
}: ProblemKeyRowProps): ReactElement {
  const styles = useStyles();
  const { position, state } = result;
  const name = formatKeyName(position);
  const stateName = state === 'EXACT' ? 'wrong legend' : STATE_NAMES[state];
  const notes =
    result.state === 'MISSING'
      ? [describeMissingReason(fit, position), describeRemedy(fit, position, freeFixes)]
      : listCapCaveats(result);
  return (
    <Touchable
      label={[`${name}, ${stateName}`, ...notes].join('. ')}
      onPress={() => onPress(position.id)}
      style={styles.row}
    >
      <KeyImage plateKey={createResultKey(result)} width={56} height={38} />
      <Column fill>
        <Text variant="strong">
          {name}
          {'  '}
          <Text variant="label" color={STATE_COLOR_NAMES[state]}>
            {stateName}
          </Text>
        </Text>
        {notes.map((note, index) => (
          <Text key={index} variant="detail" color={index === 0 ? 'text' : 'mutedText'}>
            {note}
          </Text>
        ))}
      </Column>
      <Icon name="chevron-right" color="mutedText" size={16} />
    </Touchable>
  );
});

const useStyles = createStyleHook((theme) => ({
  row: {
    ...getCardStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    marginBottom: 8,
  },
}));
