import { router } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { BareBoardIllustration } from '@/components/plate/illustrations';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { formatCount, joinDetails } from '@/services/text/format';
import { useCollection } from '@/stores/collectionContext';
import type { Keyboard } from '@/types/keyboard';

import { KeyboardCard } from './KeyboardCard';

function openNewKeyboard(): void {
  router.navigate('/keyboard/new');
}

export function HomeScreen(): ReactElement {
  const keyboards = useCollection((collection) => collection.keyboards);
  const sets = useCollection((collection) => collection.sets);
  const renderCard = useCallback(
    ({ item }: { item: Keyboard }) => <KeyboardCard keyboard={item} sets={sets} />,
    [sets],
  );

  if (keyboards.length === 0) {
    return (
      <Screen isInTabs header={<TabHeader title="Capwright" subtitle="Keycap fit checker" />}>
        <EmptyState
          picture={<BareBoardIllustration />}
          title="No keyboards yet"
          message="Describe a keyboard to see which of your keycap sets fit it, key by key."
        >
          <Button title="Add keyboard" icon="plus" onPress={openNewKeyboard} />
        </EmptyState>
      </Screen>
    );
  }

  const enabledCount = sets.filter((set) => set.enabled).length;
  const header = (
    <TabHeader
      title="Capwright"
      subtitle={joinDetails([
        formatCount(keyboards.length, 'keyboard'),
        `${formatCount(enabledCount, 'set')} on`,
      ])}
    >
      <Button isIconOnly title="Add keyboard" icon="plus" onPress={openNewKeyboard} />
    </TabHeader>
  );
  return (
    <Screen isInTabs header={header}>
      <CardList data={keyboards} keyExtractor={({ id }) => id} renderItem={renderCard} />
    </Screen>
  );
}
