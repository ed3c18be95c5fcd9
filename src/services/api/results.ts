import type {
  AttemptDetail,
  QuestionStatistics,
  QuizResults,
  SubmissionPage,
  SubmissionSort,
  UncountedAttemptPage,
  UncountedStatus,
} from '@core/api/generated';

import { fetchBody } from './client';

const REPORT_TIMEOUT_MS = 120_000;

export function fetchResults(quizId: string): Promise<QuizResults> {
  return fetchBody({ url: `/quizzes/${quizId}/results` });
}

export function fetchQuestionStatistics(quizId: string, questionId: string): Promise<QuestionStatistics> {
  return fetchBody({ url: `/quizzes/${quizId}/results/${questionId}` });
}

export function fetchSubmissionPage(
  quizId: string,
  sort: SubmissionSort,
  offset: number,
): Promise<SubmissionPage> {
  return fetchBody({ url: `/quizzes/${quizId}/submissions`, params: { sort, offset } });
}

export function fetchUncountedPage(
  quizId: string,
  status: UncountedStatus,
  offset: number,
): Promise<UncountedAttemptPage> {
  return fetchBody({ url: `/quizzes/${quizId}/attempts`, params: { status, offset } });
}

export function fetchAttemptDetail(quizId: string, attemptId: string): Promise<AttemptDetail> {
  return fetchBody({ url: `/quizzes/${quizId}/attempts/${attemptId}` });
}

export function acceptLateAttempt(quizId: string, attemptId: string): Promise<void> {
  return fetchBody({ method: 'POST', url: `/quizzes/${quizId}/attempts/${attemptId}/accept` });
}

export function removeAttempt(quizId: string, attemptId: string): Promise<void> {
  return fetchBody({ method: 'DELETE', url: `/quizzes/${quizId}/attempts/${attemptId}` });
}

/** Returns the CSV as bytes, because decoding it as text would drop its byte order mark. */
export async function fetchReport(quizId: string, timeZone: string | null): Promise<Uint8Array<ArrayBuffer>> {
  const content = await fetchBody<ArrayBuffer>({
    url: `/quizzes/${quizId}/results.csv`,
    params: { timeZone },
    responseType: 'arraybuffer',
    timeout: REPORT_TIMEOUT_MS,
  });
  return new Uint8Array(content);
}
