import { groupBy } from 'es-toolkit';
import { useMemo, type ReactElement } from 'react';

import { listMissingPositions } from '@/services/fit/fitCounts';
import { describeKitRemedy } from '@/services/fit/missingReason';
import { listKeyNames } from '@/services/text/keyText';
import type { Fit, FitResult } from '@/types/fit';

import { NameList } from './NameList';

/** The MISSING keys of `results`, grouped by whether a further kit could cover them. */
export function UncoveredKeys({ fit, results }: { fit: Fit; results: FitResult[] }): ReactElement {
  const groups = useMemo(
    () =>
      Object.entries(
        groupBy(listMissingPositions(results), (position) => describeKitRemedy(fit, position)),
      ),
    [fit, results],
  );
  return (
    <>
      {groups.map(([remedy, positions]) => (
        <NameList
          key={remedy}
          title={`${positions.length} left. ${remedy}`}
          color="missing"
          names={listKeyNames(positions)}
        />
      ))}
    </>
  );
}
