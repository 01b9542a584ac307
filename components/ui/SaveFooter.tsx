import type { ReactElement } from 'react';

import { Button } from './Button';
import { Notice } from './Notice';

interface SaveFooterProps {
  title: string;
  /** Why the record cannot be saved, if it cannot. */
  rejection: string | null;
  onSave(): void;
}

export function SaveFooter({ title, rejection, onSave }: SaveFooterProps): ReactElement {
  return (
    <>
      {rejection !== null && <Notice tone="error" message={rejection} />}
      <Button title={title} onPress={() => onSave()} />
    </>
  );
}
