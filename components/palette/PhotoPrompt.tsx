import type { ReactElement } from 'react';

import { createStyleHook } from '@/components/theme/theme';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { useDevice } from '@/stores/deviceContext';

import { PinSwatch } from './PinSwatch';
import type { PhotoState } from './usePhoto';

/** Takes the photo's place until there is one. */
export function PhotoPrompt({
  access,
  pickStatus,
  pickPhoto,
  colors,
}: PhotoState & { colors: readonly string[] }): ReactElement {
  const styles = useStyles();
  const device = useDevice();

  if (pickStatus === 'picking')
    return (
      <Card style={styles.card}>
        <LoadingState message="Reading the photo…" />
      </Card>
    );
  if (access === 'denied') {
    return (
      <Card style={styles.card}>
        <Icon name="lock" color="mutedText" size={28} />
        <Text role="heading" variant="heading" align="center">
          Capwright can’t see your photos
        </Text>
        <Text variant="detail" color="mutedText" align="center">
          To read colours from a photo, open Settings and allow Photos for Capwright. Or type the
          five colours below.
        </Text>
        <Button variant="secondary" title="Open Settings" onPress={device.openSettings} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <Row gap={6}>
        {colors.map((color, index) => (
          <PinSwatch key={index} index={index} color={color} />
        ))}
      </Row>
      <Text role="heading" variant="heading" align="center">
        Five pins, one photo
      </Text>
      <Text variant="detail" color="mutedText" align="center">
        Drag the pins over a picture of the set. The photo is never stored.
      </Text>
      <Button title="Choose photo" icon="image" disabled={access === null} onPress={pickPhoto} />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    alignItems: 'center',
    paddingVertical: 22,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
