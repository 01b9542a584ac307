import { useState, type ReactElement } from 'react';

import { MIN_TOUCH_SIZE } from '@/components/theme/metrics';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import type { CapSpec } from '@/types/catalog';
import type { CapDraft, SetDraft } from '@/types/keycapSet';

import { CapSheet } from './CapSheet';
import { CapTray } from './CapTray';

const NEW_CAP: CapDraft = {
  legend: '',
  row: 3,
  widthU: 1,
  shape: 'STANDARD',
  count: 1,
  kitType: null,
};

interface CapsSectionProps extends Pick<SetDraft, 'caps' | 'profile' | 'palette'> {
  /** Returns false, and tells the user why, if a set cannot hold `lineCount` lines. */
  checkLineCount(lineCount: number): boolean;
  onChange(caps: CapDraft[]): void;
}

export function CapsSection({
  caps,
  profile,
  palette,
  checkLineCount,
  onChange,
}: CapsSectionProps): ReactElement {
  // An index of `caps.length` is a new cap.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function openNewCap(): void {
    if (checkLineCount(caps.length + 1)) setEditedIndex(caps.length);
  }

  function replaceCap(index: number, spec: CapSpec | null): void {
    const replacements = spec ? [{ ...(caps[index] ?? NEW_CAP), ...spec }] : [];
    onChange([...caps.slice(0, index), ...replacements, ...caps.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <Section
      title="Caps"
      hint={
        caps.length > 0
          ? 'Tap a cap to change or remove it.'
          : 'No caps yet. Tick a kit, or add them one at a time.'
      }
      action={<TextButton title="Add a cap" icon="plus" onPress={openNewCap} />}
    >
      {caps.length > 0 && (
        <CapTray
          caps={caps}
          profile={profile}
          palette={palette}
          unitSize={MIN_TOUCH_SIZE}
          onPressCap={(cap) => setEditedIndex(caps.indexOf(cap))}
        />
      )}
      {editedIndex !== null && (
        <CapSheet
          cap={caps[editedIndex] ?? NEW_CAP}
          profile={profile}
          onSave={(spec) => replaceCap(editedIndex, spec)}
          onRemove={editedIndex < caps.length ? () => replaceCap(editedIndex, null) : undefined}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
