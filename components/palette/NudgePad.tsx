import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { PALETTE_ROLE_NAMES } from '@/services/text/names';
import type { Point } from '@/types/geometry';
import { PALETTE_ROLES } from '@/types/keycapSet';

import { PinSwatch } from './PinSwatch';

const DIRECTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'right', x: 1, y: 0 },
] as const;

interface NudgePadProps {
  pinIndex: number;
  color: string;
  onSelectPin(pinIndex: number): void;
  onNudge(direction: Point): void;
}

export function NudgePad({ pinIndex, color, onSelectPin, onNudge }: NudgePadProps): ReactElement {
  const roleName = PALETTE_ROLE_NAMES[PALETTE_ROLES[pinIndex]];
  return (
    <Row wrap>
      <Touchable
        label={`${roleName} pin, ${color}. Select the next pin`}
        onPress={() => onSelectPin((pinIndex + 1) % PALETTE_ROLES.length)}
        style={styles.selector}
      >
        <PinSwatch index={pinIndex} color={color} />
        <Column fill>
          <Text variant="label">{roleName}</Text>
          <Text variant="caption" color="accent">
            Next pin
          </Text>
        </Column>
      </Touchable>
      <Row>
        {DIRECTIONS.map((direction) => (
          <IconButton
            key={direction.name}
            icon={`arrow-${direction.name}`}
            color="accent"
            label={`Nudge ${direction.name}`}
            onPress={() => onNudge(direction)}
          />
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  selector: { flex: 1, minWidth: 110, flexDirection: 'row', alignItems: 'center', gap: 8 },
});
