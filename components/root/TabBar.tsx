import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { createStyleHook, useTheme } from '@/components/theme/theme';
import { Row } from '@/components/ui/Flex';
import { MAX_BAR_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

import { TabIcon, type TabName } from './TabIcon';

export const TABS: readonly { name: TabName; title: string }[] = [
  { name: 'index', title: 'Keyboards' },
  { name: 'sets', title: 'Sets' },
  { name: 'shop', title: 'Shop' },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row role="tablist" justify="center" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ name, title }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected ? 'accent' : 'mutedText';
        return (
          <Touchable
            key={name}
            role="tab"
            label={title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <TabIcon name={name} size={26} color={colors[color]} />
            <Text
              variant="label"
              color={color}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    paddingHorizontal: 12,
    gap: 16,
  },
  tab: {
    flex: 1,
    maxWidth: 150,
    alignItems: 'center',
    paddingVertical: 7,
    marginTop: -1,
    borderTopWidth: 3,
    borderTopColor: 'transparent',
  },
  selectedTab: { borderTopColor: colors.accent },
  title: { fontSize: 12 },
}));
