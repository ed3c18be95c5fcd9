import type { QuestionDeletion, QuestionInput, QuestionList, QuestionResponse } from '@core/api/generated';

import { fetchBody, sendRequest } from './client';

export interface Bank {
  etag: string | null;
  questions: QuestionResponse[];
}

/** Returns the whole bank, or cachedBank itself if the server's bank is unchanged. */
export async function fetchBank(cachedBank: Bank | undefined): Promise<Bank> {
  const response = await sendRequest<QuestionList>({
    url: '/questions',
    headers: { 'If-None-Match': cachedBank?.etag },
  });
  if (cachedBank && response.status === 304) return cachedBank;
  return { etag: response.headers.etag, questions: response.data.items };
}

export function putQuestion(questionId: string, data: QuestionInput): Promise<QuestionResponse> {
  return fetchBody({ method: 'PUT', url: `/questions/${questionId}`, data });
}

export function removeQuestions(data: QuestionDeletion): Promise<void> {
  return fetchBody({ method: 'POST', url: '/questions/delete', data });
}
