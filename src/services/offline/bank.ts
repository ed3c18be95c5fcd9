/** Combines the cached bank with the changes made on this device. */

import type { QuestionInput, QuestionOrigin, QuestionResponse } from '@core/api/generated';

import type { DocumentCache } from './DocumentCache';
import type { QuestionEdit } from './schema';

export interface BankQuestion extends QuestionInput {
  id: string;
  origin: QuestionOrigin;
  /** Present while the question differs from the server's. */
  edit?: QuestionEdit;
}

/** Returns the bank as the author has left it: new questions first, and edited ones in their position. */
export function applyEdits(questions: QuestionResponse[], edits: QuestionEdit[]): BankQuestion[] {
  const editsByQuestionId = new Map(edits.map((edit) => [edit.questionId, edit]));
  const knownIds = new Set(questions.map((question) => question.id));
  const newQuestions = edits
    .filter((edit) => !knownIds.has(edit.questionId))
    .map((edit): BankQuestion => ({ ...edit.input, id: edit.questionId, origin: 'manual', edit }));
  const knownQuestions = questions.map((question): BankQuestion => {
    const edit = editsByQuestionId.get(question.id);
    return edit ? { ...question, ...edit.input, edit } : question;
  });
  return [...newQuestions.reverse(), ...knownQuestions];
}

function updateBank(
  cache: DocumentCache,
  update: (questions: QuestionResponse[]) => QuestionResponse[],
): Promise<void> {
  // The ETag described the previous content.
  return cache.setDocument('bank', {
    etag: null,
    questions: update(cache.getDocument('bank')?.questions ?? []),
  });
}

export function cacheQuestions(cache: DocumentCache, savedQuestions: QuestionResponse[]): Promise<void> {
  return updateBank(cache, (questions) => [
    ...savedQuestions.filter((saved) => !questions.some((question) => question.id === saved.id)),
    ...questions.map((question) => savedQuestions.find((saved) => saved.id === question.id) ?? question),
  ]);
}

export function evictQuestions(cache: DocumentCache, questionIds: string[]): Promise<void> {
  const deletedIds = new Set(questionIds);
  return updateBank(cache, (questions) => questions.filter((question) => !deletedIds.has(question.id)));
}
