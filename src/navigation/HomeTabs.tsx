import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useEditSync } from '@/hooks/useQuestions';
import { DashboardScreen } from '@/screens/author/DashboardScreen';
import { QuestionBankScreen } from '@/screens/author/QuestionBankScreen';
import { SettingsScreen } from '@/screens/author/SettingsScreen';

import { CapsuleTabBar, createTabOptions } from './CapsuleTabBar';

const Tabs = createBottomTabNavigator();

export function HomeTabs() {
  // This component is mounted for as long as an author is signed in.
  useEditSync();
  return (
    <Tabs.Navigator tabBar={(props) => <CapsuleTabBar {...props} />}>
      <Tabs.Screen
        name="Dashboard"
        component={DashboardScreen}
        options={createTabOptions('Quizzes', 'albums')}
      />
      <Tabs.Screen
        name="QuestionBank"
        component={QuestionBankScreen}
        options={createTabOptions('Question bank', 'library')}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', 'settings')}
      />
    </Tabs.Navigator>
  );
}
