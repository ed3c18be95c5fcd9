import { ApiError } from '@core/api/errors';
import type { PublishOptions, QuizActivity, QuizDetail, QuizSummary } from '@core/api/generated';
import { truncateCodePoints } from '@core/text';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAuthorData } from '@/context/AuthorDataContext';
import * as quizzesApi from '@/services/api/quizzes';
import { createQuizFormValues, MAX_TITLE_LENGTH, type QuizFormValues } from '@/utils/quizForm';

import { type Loadable, useServerDocument } from './useDocument';
import { usePolling } from './usePolling';

const COPY_SUFFIX = ' (copy)';

export function useQuizzes(): Loadable<QuizSummary[]> {
  return useServerDocument('quizzes', quizzesApi.fetchQuizzes);
}

/** Returns a quiz from the cached dashboard, so it needs no connection. */
export function useQuizSummary(quizId: string): QuizSummary | undefined {
  return useQuizzes().data?.find((quiz) => quiz.id === quizId);
}

export function useQuizDetail(quizId: string | undefined): Loadable<QuizDetail> {
  // With gcTime 0, the builder never starts from the content that it loaded on an earlier visit.
  return useQuery({
    queryKey: ['quizDetail', quizId],
    queryFn: quizId ? () => quizzesApi.fetchQuizDetail(quizId) : skipToken,
    gcTime: 0,
  });
}

export function useQuizActivity(quizId: string): Loadable<QuizActivity> {
  return useQuery({
    queryKey: ['results', quizId, 'activity'],
    queryFn: () => quizzesApi.fetchQuizActivity(quizId),
    ...usePolling(),
  });
}

interface QuizMutations {
  /** Resolves with the quiz that was written, which is a draft copy if anyone has started the quiz. */
  saveQuiz(values: QuizFormValues, isNew: boolean): Promise<QuizDetail>;
  duplicateQuiz(quizId: string, copyId: string): Promise<QuizDetail>;
  changeStatus(
    quizId: string,
    change: quizzesApi.StatusChange,
    options?: PublishOptions,
  ): Promise<QuizDetail>;
  removeQuiz(quizId: string): Promise<void>;
}

export function useQuizMutations(): QuizMutations {
  const { cache, editQueue } = useAuthorData();
  const queryClient = useQueryClient();

  async function replaceCachedQuiz(quizId: string, replacements: QuizSummary[]): Promise<void> {
    const otherQuizzes = cache.getDocument('quizzes')?.filter((quiz) => quiz.id !== quizId) ?? [];
    await cache.setDocument('quizzes', [...replacements, ...otherQuizzes]);
    // A change can also affect the quiz's original or its draft copy.
    void queryClient.invalidateQueries({ queryKey: ['document', 'quizzes'] });
  }

  async function cacheQuiz(quiz: QuizDetail): Promise<QuizDetail> {
    await replaceCachedQuiz(quiz.id, [quiz]);
    return quiz;
  }

  return {
    async saveQuiz(values, isNew) {
      await editQueue.flushEdits();
      if (editQueue.getEdits().some((edit) => values.questionIds.includes(edit.questionId))) {
        throw new ApiError(409, {
          code: 'edit_refused',
          message: 'Fix or remove the question marked “Not saved” first.',
        });
      }
      const bankIds = new Set(cache.getDocument('bank')?.questions.map(({ id }) => id));
      if (!values.questionIds.every((id) => bankIds.has(id))) {
        throw new ApiError(404, {
          code: 'question_not_found',
          message: 'Remove the question marked “No longer in your bank” first.',
        });
      }
      return cacheQuiz(await (isNew ? quizzesApi.postQuiz(values) : quizzesApi.putQuiz(values.id, values)));
    },
    async duplicateQuiz(quizId, copyId) {
      const quiz = await quizzesApi.fetchQuizDetail(quizId);
      const title = truncateCodePoints(quiz.title, MAX_TITLE_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
      return cacheQuiz(await quizzesApi.postQuiz({ ...createQuizFormValues(copyId, quiz), title }));
    },
    async changeStatus(quizId, change, options) {
      await editQueue.flushEdits();
      return cacheQuiz(await quizzesApi.postStatusChange(quizId, change, options));
    },
    async removeQuiz(quizId) {
      await quizzesApi.removeQuiz(quizId);
      await cache.deleteDocument(`quizForm:${quizId}`);
      await replaceCachedQuiz(quizId, []);
    },
  };
}
