import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { ShopOrder } from '@/types/shop';

import { CustomerHeading } from './CustomerHeading';

export function HintSheet({ order, onClose }: { order: ShopOrder; onClose(): void }): ReactElement {
  const [hintCount, setHintCount] = useState(1);
  const footer =
    hintCount < order.hints.length ? (
      <Button
        variant="secondary"
        title="Another hint"
        onPress={() => setHintCount(hintCount + 1)}
      />
    ) : (
      <Button title="Back to work" onPress={onClose} />
    );
  return (
    <Sheet title="Hints" footer={footer} onClose={onClose}>
      <CustomerHeading order={order} />
      <Text>{`“${order.request}”`}</Text>
      {order.hints.slice(0, hintCount).map((hint, index) => (
        <Notice key={hint} title={`Hint ${index + 1} of ${order.hints.length}`} message={hint} />
      ))}
    </Sheet>
  );
}
