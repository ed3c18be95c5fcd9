import type {
  PublishOptions,
  QuizActivity,
  QuizCreation,
  QuizDetail,
  QuizInput,
  QuizList,
  QuizSummary,
} from '@core/api/generated';

import { fetchBody } from './client';

export type StatusChange = 'publish' | 'close' | 'reopen';

export async function fetchQuizzes(): Promise<QuizSummary[]> {
  return (await fetchBody<QuizList>({ url: '/quizzes' })).items;
}

export function fetchQuizDetail(quizId: string): Promise<QuizDetail> {
  return fetchBody({ url: `/quizzes/${quizId}` });
}

export function fetchQuizActivity(quizId: string): Promise<QuizActivity> {
  return fetchBody({ url: `/quizzes/${quizId}/activity` });
}

export function postQuiz(data: QuizCreation): Promise<QuizDetail> {
  return fetchBody({ method: 'POST', url: '/quizzes', data });
}

export function putQuiz(quizId: string, data: QuizInput): Promise<QuizDetail> {
  return fetchBody({ method: 'PUT', url: `/quizzes/${quizId}`, data });
}

export function postStatusChange(
  quizId: string,
  change: StatusChange,
  data?: PublishOptions,
): Promise<QuizDetail> {
  return fetchBody({ method: 'POST', url: `/quizzes/${quizId}/${change}`, data });
}

export function removeQuiz(quizId: string): Promise<void> {
  return fetchBody({ method: 'DELETE', url: `/quizzes/${quizId}` });
}
