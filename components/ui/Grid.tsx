import { chunk, clamp, range } from 'es-toolkit';
import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Column, Row } from './Flex';

const GRID_GAP = 8;

interface GridProps {
  /** The column count at the default text size. Large text reduces it. */
  columnCount: number;
  children: ReactNode;
}

export function Grid({ columnCount, children }: GridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scaledCount = clamp(Math.round(columnCount / fontScale), 1, columnCount);
  return (
    <Column gap={GRID_GAP}>
      {chunk(Children.toArray(children), scaledCount).map((cells, rowIndex) => (
        <Row key={rowIndex} gap={GRID_GAP} align="stretch">
          {range(scaledCount).map((columnIndex) => (
            <Column key={columnIndex} fill>
              {cells[columnIndex]}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
