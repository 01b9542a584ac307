import { useState, type ReactElement } from 'react';

import type { ColorName } from '@/components/theme/colors';
import { createStyleHook } from '@/components/theme/theme';
import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';

const COLLAPSED_NAME_COUNT = 10;

interface NameListProps {
  title: string;
  color: ColorName;
  names: string[];
}

export function NameList({ title, color, names }: NameListProps): ReactElement | null {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (names.length === 0) return null;

  const shownNames = isExpanded ? names : names.slice(0, COLLAPSED_NAME_COUNT);
  return (
    <Column gap={4}>
      <Text variant="label" color={color}>
        {title}
      </Text>
      <Row wrap gap={5}>
        {shownNames.map((name, index) => (
          <Text key={index} variant="detail" style={styles.name}>
            {name}
          </Text>
        ))}
        {shownNames.length < names.length && (
          <TextButton
            title={`${names.length - shownNames.length} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors, radius }) => ({
  name: {
    paddingHorizontal: 7,
    paddingTop: 2,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.card / 3,
  },
}));
