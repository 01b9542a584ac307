import { memo, useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SetCard, type SetCardProps } from '@/components/toggle/SetCard';
import { VerdictTag } from '@/components/toggle/VerdictTag';
import { Column } from '@/components/ui/Flex';
import { TextButton } from '@/components/ui/TextButton';
import { Touchable } from '@/components/ui/Touchable';
import { formatVerdict } from '@/services/text/fitText';
import { PROFILE_NAMES } from '@/services/text/names';
import { useOfferedActions } from '@/stores/collectionContext';
import { listVerdicts } from '@/stores/fitCache';
import { useBackgroundResult } from '@/stores/useBackgroundResult';
import type { Profile } from '@/types/catalog';
import type { Verdict } from '@/types/fit';
import type { Keyboard } from '@/types/keyboard';

import type { SetFocus } from './useFitPreview';

interface FitSetCardProps extends Pick<SetCardProps, 'set' | 'onSwitch'> {
  keyboard: Keyboard;
  focusMode: SetFocus['mode'] | null;
  onFocus(focus: SetFocus | null): void;
  onChangeProfile(keyboard: Keyboard, profile: Profile): void;
}

/** A verdict "as" another profile is a button that gives the keyboard that profile. */
function VerdictControl({
  verdict,
  onChangeProfile,
}: {
  verdict: Verdict | undefined;
  onChangeProfile(profile: Profile): void;
}): ReactElement {
  const { canChangeProfile } = useOfferedActions();
  const otherProfile = verdict?.kind === 'JUDGED' ? verdict.otherProfile : null;

  if (!verdict || !otherProfile || !canChangeProfile) return <VerdictTag verdict={verdict} />;
  return (
    <Touchable
      label={`${formatVerdict(verdict)}. Change the board to ${PROFILE_NAMES[otherProfile]}`}
      onPress={() => onChangeProfile(otherProfile)}
      style={styles.verdictButton}
    >
      <VerdictTag isLink verdict={verdict} />
    </Touchable>
  );
}

export const FitSetCard = memo(function FitSetCard({
  keyboard,
  focusMode,
  onFocus,
  onChangeProfile,
  ...cardProps
}: FitSetCardProps): ReactElement {
  const { set } = cardProps;
  const keyboards = useMemo(() => [keyboard], [keyboard]);
  const verdicts = useBackgroundResult(
    useCallback(() => listVerdicts(keyboards, set), [keyboards, set]),
    set.id,
  ).value;
  const isSolo = focusMode === 'SOLO';

  function toggleFocus(mode: SetFocus['mode']): void {
    onFocus(focusMode === mode ? null : { mode, setId: set.id });
  }

  return (
    <SetCard
      {...cardProps}
      keyboards={keyboards}
      isHighlighted={focusMode !== null}
      nameButton={{ label: `Show caps of ${set.name}`, onPress: () => toggleFocus('HIGHLIGHT') }}
    >
      <Column fill align="flex-start" style={styles.verdict}>
        <VerdictControl
          verdict={verdicts?.[0]}
          onChangeProfile={(profile) => onChangeProfile(keyboard, profile)}
        />
      </Column>
      {set.stem === keyboard.stem && (
        <TextButton
          title={isSolo ? 'Show all' : 'Try alone'}
          label={isSolo ? 'Show all' : `Try alone: ${set.name}`}
          icon={isSolo ? 'layers' : 'eye'}
          onPress={() => toggleFocus('SOLO')}
        />
      )}
    </SetCard>
  );
});

const styles = StyleSheet.create({
  verdict: { minWidth: 150, paddingVertical: 6 },
  verdictButton: { maxWidth: '100%', marginVertical: -6, paddingVertical: 6 },
});
