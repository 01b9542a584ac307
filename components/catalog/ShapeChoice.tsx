import type { ReactElement } from 'react';

import { ChoiceGroup, type ChoiceProps } from '@/components/ui/ChoiceGroup';
import { Column } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';
import { ISO_ENTER_OVERHANG_U } from '@/services/layout/geometry';
import { SHAPE_NAMES } from '@/services/text/names';
import { SHAPES, type Shape } from '@/types/catalog';

import { Silhouette } from './Silhouette';

const SAMPLE_WIDTHS_U: Record<Shape, number> = { STANDARD: 1, ISO_ENTER: 1.25, TALL: 1, BAR: 3 };

function renderShape(shape: Shape, isSelected: boolean): ReactElement {
  const key = {
    shape,
    widthU: SAMPLE_WIDTHS_U[shape],
    x: shape === 'ISO_ENTER' ? ISO_ENTER_OVERHANG_U : 0,
    y: 0,
  };
  return <Silhouette keys={[key]} height={28} minHeightU={2} isSelected={isSelected} />;
}

export function ShapeChoice(props: ChoiceProps<Shape>): ReactElement {
  return (
    <Column gap={4}>
      <Text variant="label" color="mutedText">
        Shape
      </Text>
      <ChoiceGroup
        {...props}
        label="Shape"
        options={SHAPES}
        columnCount={4}
        getName={(shape) => SHAPE_NAMES[shape]}
        renderPicture={renderShape}
      />
    </Column>
  );
}
