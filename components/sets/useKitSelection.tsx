import { difference } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { isKitEdited, listSelectedKits, selectKits } from '@/services/catalog/kitSelection';
import { joinWords } from '@/services/text/format';
import { KIT_NAMES } from '@/services/text/names';
import type { KitType } from '@/types/catalog';
import type { CapDraft } from '@/types/keycapSet';

export interface KitSelection {
  selectedKits: KitType[];
  editedKits: KitType[];
  /** Selects `kitTypes`, asking first if that would remove an edited kit. */
  requestKits(kitTypes: readonly KitType[]): void;
  /** The question, to render in the editor. */
  removalPrompt: ReactNode;
}

export function useKitSelection(
  caps: readonly CapDraft[],
  onChange: (caps: CapDraft[]) => void,
): KitSelection {
  const [pendingKits, setPendingKits] = useState<readonly KitType[] | null>(null);
  const selectedKits = listSelectedKits(caps);
  const editedKits = selectedKits.filter((kitType) => isKitEdited(caps, kitType));

  function applyKits(kitTypes: readonly KitType[]): void {
    setPendingKits(null);
    onChange(selectKits(caps, kitTypes));
  }

  function requestKits(kitTypes: readonly KitType[]): void {
    if (difference(editedKits, kitTypes).length > 0) setPendingKits(kitTypes);
    else applyKits(kitTypes);
  }

  const removalPrompt = pendingKits && (
    <ConfirmSheet
      title="Remove edited caps?"
      message={`You changed caps in ${joinWords(difference(editedKits, pendingKits).map((kitType) => KIT_NAMES[kitType]))}. Unticking removes them, with your changes.`}
      confirmTitle="Remove"
      onCancel={() => setPendingKits(null)}
      onConfirm={() => applyKits(pendingKits)}
    />
  );
  return { selectedKits, editedKits, requestKits, removalPrompt };
}
