import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '@/components/TabBar';
import { TabBarEdgeContext } from '@/hooks/usePageInsets';
import { useWindowLayout } from '@/hooks/useWindowLayout';

export const TabsLayout = () => {
  const { isLandscape } = useWindowLayout();
  const tabBarPosition = isLandscape ? 'left' : 'bottom';

  return (
    <TabBarEdgeContext value={tabBarPosition}>
      <Tabs
        screenOptions={{ headerShown: false, tabBarPosition }}
        tabBar={(props) => <TabBar {...props} isSideRail={isLandscape} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </TabBarEdgeContext>
  );
};
