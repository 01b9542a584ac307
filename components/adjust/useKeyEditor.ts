import { isEqual } from 'es-toolkit';
import { useState } from 'react';

import type { KeyEdit } from '@/services/adjust/keyEdits';
import { convertToKeyRows, layOutKeyRows, type KeyAddress } from '@/services/adjust/keyRows';
import { getPositions } from '@/services/layout/positions';
import { buildPresetPositions } from '@/services/layout/presets';
import { checkKeyCount } from '@/services/validation/keyForm';
import type { KeyboardDraft, Position } from '@/types/keyboard';

interface EditorState extends KeyEdit {
  undoStack: KeyEdit[];
  /** The field of the last edit if it was typed, so that further typing joins the same undo step. */
  typedField: string | null;
  /** Changes whenever the selected key's form must be filled in again. */
  formVersion: number;
  rejection: string | null;
}

export interface KeyEditor extends EditorState {
  selectKey(address: KeyAddress): void;
  applyEdit(edit: KeyEdit, typedField?: string): void;
  undoEdit(): void;
  resetToPreset(): void;
}

/** Calls `onChange` with each edit's positions, or with undefined when they equal the preset's. */
export function useKeyEditor(
  draft: KeyboardDraft,
  onChange: (positions: Position[] | undefined) => void,
): KeyEditor {
  const [state, setState] = useState<EditorState>(() => ({
    keyRows: convertToKeyRows(draft.layout, getPositions(draft)),
    selection: null,
    undoStack: [],
    typedField: null,
    formVersion: 0,
    rejection: null,
  }));
  const { keyRows, selection, undoStack } = state;

  function showEdit(
    edit: KeyEdit,
    nextUndoStack: KeyEdit[],
    typedField: string | null = null,
  ): void {
    const formVersion = state.formVersion + (typedField ? 0 : 1);
    setState({ ...edit, undoStack: nextUndoStack, typedField, formVersion, rejection: null });
    if (edit.keyRows === keyRows) return;
    const positions = layOutKeyRows(edit.keyRows);
    onChange(isEqual(positions, buildPresetPositions(draft)) ? undefined : positions);
  }

  function applyEdit(edit: KeyEdit, typedField?: string): void {
    if (isEqual(edit, { keyRows, selection })) return;
    const rejection = checkKeyCount(layOutKeyRows(edit.keyRows).length);
    if (rejection) setState({ ...state, rejection });
    else
      showEdit(
        edit,
        typedField === state.typedField ? undoStack : [...undoStack, { keyRows, selection }],
        typedField,
      );
  }

  return {
    ...state,
    applyEdit,
    selectKey: (address) => showEdit({ keyRows, selection: address }, undoStack),
    undoEdit: () => showEdit(undoStack[undoStack.length - 1], undoStack.slice(0, -1)),
    resetToPreset: () =>
      applyEdit({
        keyRows: convertToKeyRows(draft.layout, buildPresetPositions(draft)),
        selection: null,
      }),
  };
}
