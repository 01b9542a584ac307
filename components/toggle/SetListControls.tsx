import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { listStyles } from '@/components/ui/CardList';
import { Column, Row } from '@/components/ui/Flex';
import { Grid } from '@/components/ui/Grid';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { TextField } from '@/components/ui/TextField';
import type { KeycapSet } from '@/types/keycapSet';

import { LONG_LIST_LENGTH, type SetFiltering } from './useSetFilter';
import type { SwitchSets } from './useUndoableChanges';

const STATE_SEGMENTS = [
  { value: 'ALL', title: 'All' },
  { value: 'ON', title: 'On' },
  { value: 'OFF', title: 'Off' },
] as const;

interface SetListControlsProps extends SetFiltering {
  sets: readonly KeycapSet[];
  onSwitch: SwitchSets;
}

export function SetListControls({
  sets,
  filter,
  setFilter,
  filterSets,
  onSwitch,
}: SetListControlsProps): ReactElement {
  const ids = sets.map(({ id }) => id);
  const enabledCount = sets.filter((set) => set.enabled).length;
  return (
    <Column>
      {sets.length >= LONG_LIST_LENGTH && (
        <View style={styles.search}>
          <Grid columnCount={2}>
            <TextField
              isLabelHidden
              label="Search sets"
              placeholder="Search"
              value={filter.query}
              onChangeText={(query) => setFilter({ ...filter, query })}
              leading={
                <View style={styles.searchIcon}>
                  <Icon name="search" color="mutedText" size={16} />
                </View>
              }
            />
            <SegmentedControl
              label="Show sets"
              segments={STATE_SEGMENTS}
              value={filter.state}
              onChange={(state) => setFilter({ ...filter, state })}
            />
          </Grid>
        </View>
      )}
      <Row wrap gap={8}>
        <Column fill style={styles.scope}>
          {enabledCount === 0 && (
            <Text variant="label" color="missing">
              Every set is off
            </Text>
          )}
          <Text variant="caption" color="mutedText">
            A switch applies to all keyboards.
          </Text>
        </Column>
        <TextButton
          title="All on"
          disabled={enabledCount === sets.length}
          onPress={() => onSwitch(ids, true)}
        />
        <TextButton
          title="All off"
          disabled={enabledCount === 0}
          onPress={() => onSwitch(ids, false)}
        />
      </Row>
      {filterSets(sets).length === 0 && (
        <View style={listStyles.item}>
          <Notice message="No set matches. Change the search or the filter." />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: 8 },
  searchIcon: { marginLeft: 12, marginRight: -4 },
  scope: { minWidth: 140 },
});
