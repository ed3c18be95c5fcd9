import { getErrorMessage } from '@core/api/errors';
import type { LeaderboardEntry, SubmissionResult } from '@core/api/generated';
import type { QuizFlow } from '@core/attempt/QuizFlow';
import { getAvatar } from '@core/avatar';
import { useCallback, useEffect, useState } from 'preact/hooks';

import { ErrorText } from './ErrorText';

export function LeaderboardList({
  flow,
  attemptId,
  result,
}: {
  flow: QuizFlow;
  attemptId: string;
  result: SubmissionResult;
}) {
  const [entries, setEntries] = useState<LeaderboardEntry[] | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const loadEntries = useCallback(() => {
    flow.fetchLeaderboard(attemptId).then(setEntries, (error) => setErrorMessage(getErrorMessage(error)));
  }, [flow, attemptId]);
  useEffect(loadEntries, [loadEntries]);

  if (entries) {
    return (
      <ol className="card leaderboard" aria-label="Leaderboard">
        {entries.map(({ rank, participantName, score }) => {
          const { initial, tone } = getAvatar(participantName);
          return (
            <li key={rank} aria-current={rank === result.rank}>
              <span className="rank">{rank}</span>
              <span className={`tile tone-${tone}`} aria-hidden="true">
                {initial}
              </span>
              <span className="participant-name">
                <bdi>{participantName}</bdi>
                {rank === result.rank && ' (you)'}
              </span>
              <span className="fixed">
                {score}/{result.maxScore}
              </span>
            </li>
          );
        })}
      </ol>
    );
  }
  if (!errorMessage) return <div className="skeleton" role="progressbar" aria-label="Loading" />;
  return (
    <>
      <ErrorText message={errorMessage} />
      <button className="button" onClick={loadEntries}>
        Retry
      </button>
    </>
  );
}
