import { sumBy } from 'es-toolkit';
import { memo, useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SetListControls } from '@/components/toggle/SetListControls';
import { StatusSetsProvider } from '@/components/toggle/SwitchWithStatus';
import { useSetFilter } from '@/components/toggle/useSetFilter';
import type { SwitchSets, UndoableActions } from '@/components/toggle/useUndoableChanges';
import { CardList, listStyles } from '@/components/ui/CardList';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { listProblemResults } from '@/services/fit/fitCounts';
import { countSpareCaps, listSetsWithSpares } from '@/services/fit/spares';
import { useFreeFixes } from '@/stores/useFreeFixes';
import type { Fit, FitResult } from '@/types/fit';
import type { KeycapSet } from '@/types/keycapSet';

import { AddSetPrompt } from './AddSetPrompt';
import { FitSetCard } from './FitSetCard';
import { ProblemKeyRow } from './ProblemKeyRow';
import { SlackSlider } from './SlackSlider';
import { SparesCard } from './SparesCard';
import type { SetFocus } from './useFitPreview';
import { useUsefulOrder } from './useUsefulOrder';
import { VisualChecks } from './VisualChecks';

type Tab = 'SETS' | 'KEYS' | 'SPARES';

const EMPTY_MESSAGES = {
  KEYS: 'No problem keys: every key has an exact cap. Tap one on the plate to see its cap.',
  SPARES: 'No spares. Caps left over from the sets that are on are listed here.',
};

interface FitDetailsProps {
  storedFit: Fit;
  shownFit: Fit;
  banner: ReactNode;
  focus: SetFocus | null;
  onFocus(focus: SetFocus | null): void;
  onSwitch: SwitchSets;
  onChangeProfile: UndoableActions['changeProfile'];
  onPreviewSlack(slackMm: number): void;
  onCommitSlack(slackMm: number): void;
  onSelectPosition(positionId: string): void;
}

/** Everything that scrolls below the plate: the slider, and a tab of sets, keys or spares. */
export const FitDetails = memo(function FitDetails({
  storedFit,
  shownFit,
  banner,
  focus,
  onFocus,
  onSwitch,
  onChangeProfile,
  onPreviewSlack,
  onCommitSlack,
  onSelectPosition,
}: FitDetailsProps): ReactElement {
  const { keyboard, sets } = storedFit;
  const [tab, setTab] = useState<Tab>('SETS');
  const filtering = useSetFilter();
  const freeFixes = useFreeFixes(tab === 'KEYS' ? shownFit : storedFit);
  const orderedSets = useUsefulOrder(storedFit, freeFixes, tab + filtering.filter.state);
  const problemResults = useMemo(() => listProblemResults(shownFit.results), [shownFit]);
  const spareSets = useMemo(() => listSetsWithSpares(shownFit), [shownFit]);
  const items: (KeycapSet | FitResult)[] = {
    SETS: filtering.filterSets(orderedSets),
    KEYS: problemResults,
    SPARES: spareSets,
  }[tab];

  const switchSets = useCallback<SwitchSets>(
    (ids, enabled) => {
      onFocus(null);
      onSwitch(ids, enabled);
    },
    [onFocus, onSwitch],
  );

  function renderItem({ item }: { item: KeycapSet | FitResult }): ReactElement {
    if ('position' in item)
      return (
        <ProblemKeyRow
          fit={shownFit}
          result={item}
          freeFixes={freeFixes}
          onPress={onSelectPosition}
        />
      );
    if (tab === 'SPARES') return <SparesCard fit={shownFit} set={item} />;
    return (
      <FitSetCard
        set={item}
        keyboard={keyboard}
        focusMode={focus?.setId === item.id ? focus.mode : null}
        onFocus={onFocus}
        onChangeProfile={onChangeProfile}
        onSwitch={switchSets}
      />
    );
  }

  const segments = [
    { value: 'SETS', title: 'Sets', count: sets.length },
    { value: 'KEYS', title: 'Problems', count: problemResults.length },
    {
      value: 'SPARES',
      title: 'Spares',
      count: sumBy(spareSets, (set) => countSpareCaps(shownFit, set)),
    },
  ] as const;
  const hasSetControls = tab === 'SETS' && sets.length > 0;
  const header = (
    <>
      {banner}
      <Column gap={10} style={!hasSetControls && listStyles.item}>
        {sets.length === 0 && <AddSetPrompt keyboard={keyboard} />}
        <SlackSlider keyboardId={keyboard.id} onPreview={onPreviewSlack} onCommit={onCommitSlack} />
        <SegmentedControl label="Details" segments={segments} value={tab} onChange={setTab} />
        {tab !== 'SETS' && items.length === 0 && <Notice message={EMPTY_MESSAGES[tab]} />}
      </Column>
      {hasSetControls && <SetListControls sets={sets} onSwitch={switchSets} {...filtering} />}
    </>
  );
  return (
    <StatusSetsProvider value={sets}>
      <CardList
        renderScrollComponent={KeyboardAwareScrollView}
        data={items}
        keyExtractor={(item) => tab + ('position' in item ? item.positionId : item.id)}
        getItemType={() => tab}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={
          <Column gap={10}>
            {hasSetControls && <AddSetPrompt hasSets keyboard={keyboard} />}
            <VisualChecks fit={shownFit} />
          </Column>
        }
      />
    </StatusSetsProvider>
  );
});
