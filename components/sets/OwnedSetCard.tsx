import { router } from 'expo-router';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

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

interface OwnedSetCardProps extends Pick<SetCardProps, 'set' | 'keyboards' | 'onSwitch'> {
  index: number;
  setCount: number;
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

export const OwnedSetCard = memo(function OwnedSetCard({
  index,
  setCount,
  canReorder,
  ...cardProps
}: OwnedSetCardProps): ReactElement {
  const { set, keyboards } = cardProps;
  const { isNarrow } = useWindowClass();
  const paletteStrip = <PaletteStrip palette={set.palette} swatchSize={isNarrow ? 10 : 16} />;
  return (
    <SetCard
      {...cardProps}
      set={set}
      nameButton={{ label: `Edit ${set.name}`, onPress: () => router.navigate(`/set/${set.id}`) }}
    >
      <View style={styles.verdict}>
        <FittingCountTag set={set} keyboards={keyboards} />
      </View>
      {canReorder ? (
        <ReorderControls name={set.name} index={index} setCount={setCount}>
          {paletteStrip}
        </ReorderControls>
      ) : (
        paletteStrip
      )}
    </SetCard>
  );
});

const styles = StyleSheet.create({ verdict: { maxWidth: '100%', paddingVertical: 8 } });
