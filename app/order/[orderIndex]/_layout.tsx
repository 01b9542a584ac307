import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OrderLayout } from '@/components/shop/OrderLayout';

export const unstable_settings = { anchor: 'index' };

export default function OrderRoute(): ReactElement {
  const { orderIndex } = useLocalSearchParams<{ orderIndex: string }>();
  return <OrderLayout key={orderIndex} orderIndex={Number(orderIndex)} />;
}
