import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { DamageNotice } from '@/components/DamageNotice';
import { ResumePrompt } from '@/features/runner/ResumePrompt';
import { WorkoutBar } from '@/features/runner/WorkoutBar';
import { LogScreen } from '@/screens/log/LogScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { MeScreen } from '@/screens/me/MeScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { TrainScreen } from '@/screens/train/TrainScreen';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return (
    <>
      <DamageNotice />
      <WorkoutBar />
      <TabBar {...props} />
      <ResumePrompt />
    </>
  );
}

export function MainTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Train" getComponent={() => TrainScreen} />
      <Tab.Screen name="Log" getComponent={() => LogScreen} />
      <Tab.Screen name="Progress" getComponent={() => ProgressScreen} />
      <Tab.Screen name="Me" getComponent={() => MeScreen} />
    </Tab.Navigator>
  );
}
