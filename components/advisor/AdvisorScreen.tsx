import type { ReactElement } from 'react';

import { withKeyboardFit } from '@/components/fit/withKeyboardFit';
import { useUndoableChanges } from '@/components/toggle/useUndoableChanges';
import { Header } from '@/components/ui/Header';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { countResults } from '@/services/fit/fitCounts';
import { joinDetails } from '@/services/text/format';
import { formatProfileAndStem } from '@/services/text/keyText';
import type { Fit, FreeFix } from '@/types/fit';

import { GapAdvice } from './GapAdvice';
import { NothingMissing } from './NothingMissing';

export function AdvisorView({
  fit,
  footer,
}: { fit: Fit } & Pick<ScreenProps, 'footer'>): ReactElement {
  const { keyboard } = fit;
  const { switchSets, changeSlack, snackbar } = useUndoableChanges(keyboard.id);

  function applyFix(fix: FreeFix): void {
    if (fix.kind === 'ENABLE_SET') switchSets([fix.set.id], true);
    else changeSlack(keyboard, fix.slackMm);
  }

  return (
    <Screen
      header={
        <Header
          title="Advisor"
          subtitle={joinDetails([keyboard.name, formatProfileAndStem(keyboard)])}
        />
      }
      footer={footer}
    >
      <ScrollBody gap={18}>
        {countResults(fit.results).MISSING > 0 ? (
          <GapAdvice fit={fit} onApplyFix={applyFix} />
        ) : (
          <NothingMissing fit={fit} />
        )}
      </ScrollBody>
      {snackbar}
    </Screen>
  );
}

export const AdvisorScreen = withKeyboardFit(AdvisorView);
