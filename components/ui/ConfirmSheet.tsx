import type { ReactElement } from 'react';

import { Button } from './Button';
import { Row } from './Flex';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmButtonsProps {
  confirmTitle: string;
  cancelTitle?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmButtons({
  confirmTitle,
  cancelTitle = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmButtonsProps): ReactElement {
  return (
    <Row wrap gap={8}>
      <Button grow variant="secondary" title={cancelTitle} onPress={onCancel} />
      <Button grow variant="danger" title={confirmTitle} onPress={onConfirm} />
    </Row>
  );
}

interface ConfirmSheetProps extends ConfirmButtonsProps {
  title: string;
  message: string;
}

export function ConfirmSheet({ title, message, ...buttonProps }: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={buttonProps.onCancel}
      footer={<ConfirmButtons {...buttonProps} />}
    >
      <Text color="mutedText">{message}</Text>
    </Sheet>
  );
}
