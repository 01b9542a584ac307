import type { ReactElement, ReactNode } from 'react';

import { Column, Row } from './Flex';
import { Text } from './Text';

interface SectionProps {
  title: string;
  hint?: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactElement {
  return (
    <Column gap={10}>
      <Column>
        <Row wrap justify="space-between">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {action}
        </Row>
        {hint !== undefined && (
          <Text variant="detail" color="mutedText">
            {hint}
          </Text>
        )}
      </Column>
      {children}
    </Column>
  );
}
