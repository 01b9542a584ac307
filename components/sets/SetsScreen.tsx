import { router } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, type ReactElement } from 'react';
import ReorderableList from 'react-native-reorderable-list';

import { CapTrayIllustration } from '@/components/plate/illustrations';
import { SetListControls } from '@/components/toggle/SetListControls';
import { StatusSetsProvider } from '@/components/toggle/SwitchWithStatus';
import { useSetFilter } from '@/components/toggle/useSetFilter';
import { useUndoableChanges } from '@/components/toggle/useUndoableChanges';
import { Button } from '@/components/ui/Button';
import { listStyles } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { joinDetails } from '@/services/text/format';
import { useCollection, useCollectionActions } from '@/stores/collectionContext';
import type { KeycapSet } from '@/types/keycapSet';

import { OwnedSetCard } from './OwnedSetCard';

function openNewSet(): void {
  router.navigate('/set/new');
}

export function SetsScreen(): ReactElement {
  const { moveSet } = useCollectionActions();
  const keyboards = useCollection((collection) => collection.keyboards);
  const sets = useCollection((collection) => collection.sets);
  const deferredSets = useDeferredValue(sets);
  const { switchSets, snackbar } = useUndoableChanges();
  const filtering = useSetFilter();
  const { filterSets } = filtering;
  const visibleSets = useMemo(() => filterSets(sets), [filterSets, sets]);
  const canReorder = sets.length > 1 && visibleSets.length === sets.length;

  const renderCard = useCallback(
    ({ item, index }: { item: KeycapSet; index: number }) => (
      <OwnedSetCard
        set={item}
        index={index}
        setCount={sets.length}
        keyboards={keyboards}
        canReorder={canReorder}
        onSwitch={switchSets}
      />
    ),
    [sets.length, keyboards, canReorder, switchSets],
  );

  if (sets.length === 0) {
    return (
      <Screen isInTabs header={<TabHeader title="Sets" subtitle="The keycaps you own" />}>
        <EmptyState
          picture={<CapTrayIllustration />}
          title="Add your first set"
          message="Tick the kits that came in the box, and Capwright fills in the caps."
        >
          <Button title="Add set" icon="plus" onPress={openNewSet} />
        </EmptyState>
      </Screen>
    );
  }

  const enabledCount = sets.filter((set) => set.enabled).length;
  const header = (
    <TabHeader
      title="Sets"
      subtitle={joinDetails([
        `${enabledCount} of ${sets.length} on`,
        sets.length > 1 && 'higher wins ties',
      ])}
    >
      <Button isIconOnly title="Add set" icon="plus" onPress={openNewSet} />
    </TabHeader>
  );
  return (
    <Screen isInTabs header={header}>
      <StatusSetsProvider value={deferredSets}>
        <ReorderableList
          data={visibleSets}
          keyExtractor={({ id }) => id}
          renderItem={renderCard}
          onReorder={({ from, to }) => moveSet(from, to)}
          ListHeaderComponent={<SetListControls sets={sets} onSwitch={switchSets} {...filtering} />}
          contentContainerStyle={listStyles.content}
          initialNumToRender={6}
          maxToRenderPerBatch={4}
          windowSize={5}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
        />
      </StatusSetsProvider>
      {snackbar}
    </Screen>
  );
}
