import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Section } from '@/components/ui/Section';

import { PaletteStrip } from './PaletteStrip';

interface PaletteSectionProps {
  palette: readonly string[];
  onOpenPicker(): void;
}

export function PaletteSection({ palette, onOpenPicker }: PaletteSectionProps): ReactElement {
  return (
    <Section title="Colours" hint="Optional. Lets you judge a mix of sets by eye.">
      <Row wrap gap={12} justify="space-between">
        <PaletteStrip palette={palette} swatchSize={34} />
        <Button variant="secondary" title="Read palette" icon="droplet" onPress={onOpenPicker} />
      </Row>
    </Section>
  );
}
