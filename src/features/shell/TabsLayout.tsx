import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement, ReactNode } from 'react';

import { useNotificationNavigation } from '../monitoring/useNotificationNavigation';
import { AppFrame } from './AppFrame';
import { TABS } from './TabBar';

type LayoutProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['layout']>>[0];

function renderFrame({ state, children, ...layoutProps }: LayoutProps): ReactElement {
  // The type of `layout` omits the events of the navigator that calls it.
  const navigation = layoutProps.navigation as unknown as BottomTabBarProps['navigation'];
  const selectedRoute = state.routes[state.index];
  // The permission screen has no tab, so the tab that opened it stays selected.
  const selectedTabName = state.history
    .map(({ key }) => state.routes.find((route) => route.key === key)?.name)
    .filter((name) => TABS.some((tab) => tab.name === name))
    .at(-1);

  function selectTab(name: string): void {
    const route = state.routes.find((candidate) => candidate.name === name);
    // The selected tab's stack listens for this event, and pops to its first screen.
    navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (route !== selectedRoute) navigation.navigate(name);
  }

  return (
    <AppFrame selectedTabName={selectedTabName} onSelectTab={selectTab}>
      {children}
    </AppFrame>
  );
}

export function TabsLayout(): ReactNode {
  useNotificationNavigation();
  return (
    <Tabs
      layout={renderFrame}
      tabBar={() => null}
      backBehavior="history"
      screenOptions={{ headerShown: false }}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
