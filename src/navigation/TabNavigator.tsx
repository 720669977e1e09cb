import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { CreateSheet } from '../screens/files/CreateSheet';
import { IsInTabsContext } from '../ui/bottom-layout';
import type { TabParams } from './routes';
import { TAB_SCREENS } from './screens';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator() {
  const [isCreateSheetOpen, setIsCreateSheetOpen] = useState(false);
  return (
    <IsInTabsContext value>
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} onCreate={() => setIsCreateSheetOpen(true)} />}
      >
        {TAB_SCREENS.map(([name, component]) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      {isCreateSheetOpen && <CreateSheet onClose={() => setIsCreateSheetOpen(false)} />}
    </IsInTabsContext>
  );
}
