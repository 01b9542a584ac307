import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { ThemeNameContext } from '@/components/theme/theme';

import { TabBar, TABS } from './TabBar';

function renderTabBar(props: BottomTabBarProps): ReactElement {
  const { routes, index } = props.state;
  return (
    <ThemeNameContext value={routes[index].name === 'shop' ? 'shop' : 'workbench'}>
      <TabBar {...props} />
    </ThemeNameContext>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
