import { formatCount } from '@core/formatting';

import { useQuizActivity, useQuizSummary } from './useQuizzes';

/** Returns a sentence about the people whom closing the quiz would affect. */
export function useAnsweringText(quizId: string): string {
  const answeringCount = useQuizActivity(quizId).data?.answeringCount;
  const period = useQuizSummary(quizId)?.timeLimitMin ? 'their time limit' : '10 minutes';
  if (answeringCount === 0) return 'Nobody is answering right now.';
  if (answeringCount === undefined) return `Anyone still answering can finish within ${period}.`;
  return `${formatCount(answeringCount, 'person is', 'people are')} still answering, and can finish within ${period}.`;
}
