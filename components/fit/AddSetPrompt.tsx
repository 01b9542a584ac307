import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useOfferedActions } from '@/stores/collectionContext';
import type { Keyboard } from '@/types/keyboard';

interface AddSetPromptProps {
  keyboard: Keyboard;
  hasSets?: boolean;
}

export function AddSetPrompt({ keyboard, hasSets }: AddSetPromptProps): ReactElement | null {
  const { openNewSet } = useOfferedActions();
  if (!openNewSet) return null;
  if (hasSets)
    return <TextButton title="Add another set" icon="plus" onPress={() => openNewSet(keyboard)} />;
  return (
    <Card>
      <Section
        title="Now add your keycaps"
        hint="Every key stays red until Capwright knows which caps you own."
      >
        <Button title="Add a set" icon="plus" onPress={() => openNewSet(keyboard)} />
      </Section>
    </Card>
  );
}
