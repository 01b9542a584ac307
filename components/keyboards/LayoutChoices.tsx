import { isEqual, memoize } from 'es-toolkit';
import { useState, type ReactElement } from 'react';

import { Silhouette } from '@/components/catalog/Silhouette';
import { KeyImage } from '@/components/plate/KeyImage';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Section } from '@/components/ui/Section';
import { buildPresetPositions, listBottomRows } from '@/services/layout/presets';
import { ACCENT_CAP_COLORS, NEUTRAL_CAP_COLORS } from '@/services/plate/plateColors';
import { createUnitKey } from '@/services/plate/plateKeys';
import { LAYOUT_NAMES } from '@/services/text/names';
import { LAYOUTS, STANDARDS, type KeySize, type Layout, type Standard } from '@/types/catalog';
import type { BoardPreset } from '@/types/keyboard';

import { BottomRowChoice } from './BottomRowChoice';

const ENTER_SIZES: Record<Standard, KeySize> = {
  ANSI: { widthU: 2.25, shape: 'STANDARD' },
  ISO: { widthU: 1.25, shape: 'ISO_ENTER' },
};
const STANDARD_CAPTIONS: Record<Standard, string> = { ANSI: 'Wide Enter', ISO: 'Tall Enter' };

const getSilhouetteKeys = memoize((layout: Layout) =>
  buildPresetPositions({ layout, standard: 'ANSI', bottomRow: 'CLASSIC' }),
);

function renderEnterKey(standard: Standard, isSelected: boolean): ReactElement {
  const key = createUnitKey(
    { ...(isSelected ? ACCENT_CAP_COLORS : NEUTRAL_CAP_COLORS), form: 'CYLINDRICAL' },
    'Enter',
  );
  return <KeyImage plateKey={{ ...key, ...ENTER_SIZES[standard] }} width={63} height={56} />;
}

interface LayoutChoicesProps extends BoardPreset {
  isAdjusted: boolean;
  onChange(preset: BoardPreset): void;
}

export function LayoutChoices({
  isAdjusted,
  onChange,
  ...preset
}: LayoutChoicesProps): ReactElement {
  const [pendingPreset, setPendingPreset] = useState<BoardPreset | null>(null);

  function applyPreset(nextPreset: BoardPreset): void {
    setPendingPreset(null);
    onChange(nextPreset);
  }

  function requestPreset(nextPreset: BoardPreset): void {
    if (isEqual(nextPreset, preset)) return;
    if (isAdjusted) setPendingPreset(nextPreset);
    else applyPreset(nextPreset);
  }

  function changeLayout(layout: Layout): void {
    const bottomRow = listBottomRows(layout).includes(preset.bottomRow)
      ? preset.bottomRow
      : 'CLASSIC';
    requestPreset({ ...preset, layout, bottomRow });
  }

  return (
    <>
      <Section title="Layout">
        <ChoiceGroup
          label="Layout"
          options={LAYOUTS}
          columnCount={4}
          value={preset.layout}
          onChange={changeLayout}
          getName={(layout) => LAYOUT_NAMES[layout]}
          renderPicture={(layout, isSelected) => (
            <Silhouette
              keys={getSilhouetteKeys(layout)}
              height={25}
              minHeightU={6}
              isSelected={isSelected}
            />
          )}
        />
      </Section>
      <Section title="Enter key">
        <ChoiceGroup
          label="Enter key"
          options={STANDARDS}
          columnCount={2}
          value={preset.standard}
          onChange={(standard) => requestPreset({ ...preset, standard })}
          getName={(standard) => standard}
          getCaption={(standard) => STANDARD_CAPTIONS[standard]}
          renderPicture={renderEnterKey}
        />
      </Section>
      <BottomRowChoice
        layout={preset.layout}
        value={preset.bottomRow}
        onChange={(bottomRow) => requestPreset({ ...preset, bottomRow })}
      />
      {pendingPreset && (
        <ConfirmSheet
          title="Replace your adjusted keys?"
          message="This change starts again from a preset, without your adjustments."
          confirmTitle="Replace"
          onCancel={() => setPendingPreset(null)}
          onConfirm={() => applyPreset(pendingPreset)}
        />
      )}
    </>
  );
}
