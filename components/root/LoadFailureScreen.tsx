import { useState, type ReactElement } from 'react';

import { WordIllustration } from '@/components/plate/illustrations';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { joinWords } from '@/services/text/format';
import type { FailedDatabase } from '@/stores/openDatabase';
import type { Collection } from '@/types/collection';

const PART_NAMES: Record<keyof Collection, string> = {
  keyboards: 'keyboards',
  sets: 'keycap sets',
  pullProgress: 'pull run ticks',
  shopOrders: 'shop progress',
};

interface LoadFailureScreenProps {
  failure: FailedDatabase;
  onRetry(): Promise<void>;
}

export function LoadFailureScreen({ failure, onRetry }: LoadFailureScreenProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const partNames = joinWords(failure.failedParts.map((part) => PART_NAMES[part]));

  async function retryLoad(): Promise<void> {
    await onRetry();
    setErrorMessage('It still can’t be read.');
  }

  async function resetFailedParts(): Promise<void> {
    setIsConfirming(false);
    try {
      await failure.resetFailedParts();
      await retryLoad();
    } catch {
      setErrorMessage('The fresh start failed. Free some space on your phone and try again.');
    }
  }

  const cause = failure.isNewerFormat
    ? `A newer version of Capwright saved your ${partNames}. Update the app to carry on.`
    : `Capwright couldn’t read your ${partNames}.`;
  return (
    <Screen>
      <EmptyState
        picture={<WordIllustration word="DA A" />}
        title="Can’t open your collection"
        message={`${cause} Nothing has been changed.`}
      >
        {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
        <Button title="Retry" icon="rotate-cw" onPress={retryLoad} />
        {errorMessage !== null && (
          <Button variant="secondary" title="Start fresh" onPress={() => setIsConfirming(true)} />
        )}
      </EmptyState>
      {isConfirming && (
        <ConfirmSheet
          title="Start fresh?"
          message={`Capwright will open without your ${partNames}, and keep everything else. Whatever can be read is first copied aside on this phone.`}
          confirmTitle="Start fresh"
          onCancel={() => setIsConfirming(false)}
          onConfirm={resetFailedParts}
        />
      )}
    </Screen>
  );
}
