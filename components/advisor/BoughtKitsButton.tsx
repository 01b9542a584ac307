import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { KitActionProps } from '@/stores/collectionContext';

import { BoughtKitsSheet } from './BoughtKitsSheet';

export function BoughtKitsButton(props: KitActionProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button title="I bought this" icon="shopping-bag" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <BoughtKitsSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
