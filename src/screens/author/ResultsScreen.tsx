import { OfflineBanner } from '@/components/author/OfflineBanner';
import { SubmissionsTab } from '@/components/author/results/SubmissionsTab';
import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { useAction } from '@/hooks/useAction';
import { useQuizSummary } from '@/hooks/useQuizzes';
import { useResultMutations, useResults } from '@/hooks/useResults';
import { ResultTabs } from '@/navigation/ResultTabs';
import type { ScreenProps } from '@/navigation/routes';

export function ResultsScreen({ route }: ScreenProps<'Results'>) {
  const { quizId } = route.params;
  const quiz = useQuizSummary(quizId);
  const query = useResults(quizId);
  const { exportReport } = useResultMutations(quizId);
  const reportExport = useAction(() => exportReport(quiz?.title ?? ''));
  const results = query.data;
  const hasSubmissions = results !== undefined && results.submissionCount > 0;
  return (
    <Screen>
      <ScreenHeader title="Results" subtitle={quiz?.title} leaveButton="back">
        {hasSubmissions && (
          <Button
            label="Export CSV"
            icon="download-outline"
            variant="outlined"
            isCompact
            isBusy={reportExport.isPending}
            onPress={reportExport.run}
          />
        )}
      </ScreenHeader>
      <OfflineBanner restriction="Results are not updating." query={query} />
      {!results && <LoadingState query={query} />}
      {results?.submissionCount === 0 && <SubmissionsTab quizId={quizId} results={results} />}
      {hasSubmissions && (
        <ResultTabs quizId={quizId} results={results} isLeaderboardPublic={quiz?.leaderboardOn ?? false} />
      )}
    </Screen>
  );
}
