import type { SubmissionResult } from '@core/api/generated';
import type { QuizFlow } from '@core/attempt/QuizFlow';

import { LeaderboardRow } from '@/components/common/LeaderboardRow';
import { ListGroup } from '@/components/common/List';
import { Notice } from '@/components/common/Notice';
import { Skeleton } from '@/components/common/Skeleton';
import { useLeaderboard } from '@/hooks/useQuizFlow';

export function ParticipantLeaderboard({
  flow,
  attemptId,
  result,
}: {
  flow: QuizFlow;
  attemptId: string;
  result: SubmissionResult;
}) {
  const { data: entries, error, refetch } = useLeaderboard(flow, attemptId);
  if (!entries) {
    return error ? (
      <Notice tone="warning" message={error.message} action={{ label: 'Retry', onPress: refetch }} />
    ) : (
      <Skeleton />
    );
  }
  return (
    <ListGroup>
      {entries.map((entry) => (
        <LeaderboardRow
          key={entry.rank}
          entry={entry}
          maxScore={result.maxScore}
          isOwn={entry.rank === result.rank}
        />
      ))}
    </ListGroup>
  );
}
