import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { WordIllustration } from '@/components/plate/illustrations';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen({ subject = 'Page' }: { subject?: string }): ReactElement {
  return (
    <Screen>
      <EmptyState
        picture={<WordIllustration word="L ST" />}
        title={`${subject} not found`}
        message="It may have been deleted, or the link may be wrong."
      >
        <Button title="Go to keyboards" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
