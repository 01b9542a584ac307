import { useState, type ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { IconButton } from './IconButton';

interface DeleteButtonProps {
  label: string;
  name: string;
  message: string;
  onDelete(): void;
}

export function DeleteButton({ label, name, message, onDelete }: DeleteButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion(): void {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <IconButton icon="trash-2" label={label} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={`Delete ${name}?`}
          message={message}
          confirmTitle="Delete"
          onCancel={() => setIsConfirming(false)}
          onConfirm={confirmDeletion}
        />
      )}
    </>
  );
}
