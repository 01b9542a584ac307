import { router } from 'expo-router';
import { memo, useCallback, useDeferredValue, type ReactElement } from 'react';

import { PaletteStrip } from '@/components/palette/PaletteStrip';
import { useWindowClass } from '@/components/theme/useWindowClass';
import { SetCard, type SetCardProps } from '@/components/toggle/SetCard';
import { PendingTag } from '@/components/toggle/VerdictTag';
import { StatusTag } from '@/components/ui/StatusTag';
import { isFittingVerdict } from '@/services/fit/verdict';
import { formatCount } from '@/services/text/format';
import { listVerdicts } from '@/stores/fitCache';
import { useBackgroundResult } from '@/stores/useBackgroundResult';

import { ReorderControls } from './ReorderControls';

interface OwnedSetCardProps extends Pick<SetCardProps, 'sets' | 'keyboards' | 'onSwitch'> {
  setId: string;
  canReorder: boolean;
}

function FittingCountTag({
  set,
  keyboards,
}: Pick<SetCardProps, 'set' | 'keyboards'>): ReactElement {
  const verdicts = useBackgroundResult(
    useCallback(() => listVerdicts(keyboards, set), [keyboards, set]),
    set.id,
  ).value;
  if (keyboards.length === 0) return <StatusTag text="No keyboard to fit yet" state={null} />;
  if (!verdicts) return <PendingTag />;
  const fittingCount = verdicts.filter(isFittingVerdict).length;
  return (
    <StatusTag
      text={`Fits ${fittingCount} of ${formatCount(verdicts.length, 'keyboard')}`}
      state={fittingCount > 0 ? 'EXACT' : null}
    />
  );
}

const CardContent = memo(function CardContent({
  setId,
  canReorder,
  ...cardProps
}: OwnedSetCardProps): ReactElement {
  const { sets, keyboards } = cardProps;
  const index = sets.findIndex(({ id }) => id === setId);
  const set = sets[index];
  const { isNarrow } = useWindowClass();
  const paletteStrip = <PaletteStrip palette={set.palette} swatchSize={isNarrow ? 10 : 16} />;
  return (
    <SetCard
      {...cardProps}
      set={set}
      nameButton={{ label: `Edit ${set.name}`, onPress: () => router.navigate(`/set/${setId}`) }}
    >
      <FittingCountTag set={set} keyboards={keyboards} />
      {canReorder ? (
        <ReorderControls name={set.name} index={index} setCount={sets.length}>
          {paletteStrip}
        </ReorderControls>
      ) : (
        paletteStrip
      )}
    </SetCard>
  );
});

/** Follows `sets` at low priority, so that re-rendering every row never delays a switch. */
export function OwnedSetCard({ sets, ...props }: OwnedSetCardProps): ReactElement {
  return <CardContent sets={useDeferredValue(sets)} {...props} />;
}
