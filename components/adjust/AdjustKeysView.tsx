import type { ReactElement } from 'react';

import { PlateScreen } from '@/components/plate/PlateScreen';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Flex';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { listCommonChanges } from '@/services/adjust/commonChanges';
import { formatLayout } from '@/services/text/keyText';
import type { KeyboardDraft, Position } from '@/types/keyboard';

import { AdjustPlate } from './AdjustPlate';
import { SelectedKeyPanel } from './SelectedKeyPanel';
import { useKeyEditor } from './useKeyEditor';

interface AdjustKeysViewProps {
  draft: KeyboardDraft;
  onChange(positions: Position[] | undefined): void;
  onClose(): void;
}

/** A mode of the Keyboard Editor. Each edit goes straight into the draft, so closing loses none. */
export function AdjustKeysView({ draft, onChange, onClose }: AdjustKeysViewProps): ReactElement {
  const editor = useKeyEditor(draft, onChange);
  const { keyRows, selection, undoStack, rejection } = editor;
  const commonChanges = listCommonChanges(keyRows);
  return (
    <PlateScreen
      header={
        <Header title="Adjust keys" subtitle={formatLayout(draft)} onBack={onClose}>
          <TextButton
            title="Undo"
            icon="rotate-ccw"
            disabled={undoStack.length === 0}
            onPress={editor.undoEdit}
          />
        </Header>
      }
      pinned={<AdjustPlate editor={editor} profile={draft.profile} />}
      footer={
        <>
          {rejection !== null && <Notice tone="error" message={rejection} />}
          <Row wrap gap={8}>
            <Button
              variant="secondary"
              title="Back to preset"
              disabled={!draft.positions}
              onPress={editor.resetToPreset}
            />
            <Button grow title="Done" onPress={onClose} />
          </Row>
        </>
      }
    >
      <ScrollBody gap={16}>
        {selection ? (
          <SelectedKeyPanel editor={editor} address={selection} />
        ) : (
          <Notice
            title="Match the board on your desk"
            message="Tap a key to resize, split, move or remove it. Tap a + to add one."
          />
        )}
        {commonChanges.length > 0 && (
          <Section title="Common changes">
            <Row wrap gap={8}>
              {commonChanges.map(({ title, edit }) => (
                <Chip key={title} title={title} onPress={() => editor.applyEdit(edit)} />
              ))}
            </Row>
          </Section>
        )}
      </ScrollBody>
    </PlateScreen>
  );
}
