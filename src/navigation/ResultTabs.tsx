import type { QuizResults } from '@core/api/generated';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { LeaderboardTab } from '@/components/author/results/LeaderboardTab';
import { PerformanceTab } from '@/components/author/results/PerformanceTab';
import { SubmissionsTab } from '@/components/author/results/SubmissionsTab';

import { CapsuleTabBar, createTabOptions } from './CapsuleTabBar';

const Tabs = createBottomTabNavigator();

export function ResultTabs({
  quizId,
  results,
  isLeaderboardPublic,
}: {
  quizId: string;
  results: QuizResults;
  isLeaderboardPublic: boolean;
}) {
  return (
    <Tabs.Navigator backBehavior="none" tabBar={(props) => <CapsuleTabBar {...props} />}>
      <Tabs.Screen name="Submissions" options={createTabOptions('Submissions', 'people')}>
        {() => <SubmissionsTab quizId={quizId} results={results} />}
      </Tabs.Screen>
      <Tabs.Screen name="Performance" options={createTabOptions('Performance', 'stats-chart')}>
        {() => <PerformanceTab quizId={quizId} results={results} />}
      </Tabs.Screen>
      <Tabs.Screen name="Leaderboard" options={createTabOptions('Leaderboard', 'trophy')}>
        {() => <LeaderboardTab results={results} isPublic={isLeaderboardPublic} />}
      </Tabs.Screen>
    </Tabs.Navigator>
  );
}
