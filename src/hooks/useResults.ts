import type {
  AttemptDetail,
  QuestionStatistics,
  QuizResults,
  SubmissionSort,
  SubmissionSummary,
  UncountedAttempt,
  UncountedStatus,
} from '@core/api/generated';
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDevice } from '@/context/ServicesContext';
import * as resultsApi from '@/services/api/results';
import { buildFileName } from '@/utils/fileNames';

import type { Loadable } from './useDocument';
import { usePolling } from './usePolling';

export interface PagedList<Item> extends Loadable<Item[]> {
  hasNextPage: boolean;
  loadNextPage(): void;
}

function usePagedAttempts<Item extends { attemptId: string }>(
  queryKey: string[],
  fetchPage: (offset: number) => Promise<{ items: Item[]; totalCount: number }>,
): PagedList<Item> {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ items, totalCount }, _pages, offset) =>
      offset + items.length < totalCount ? offset + items.length : null,
    // A submission that arrives between two requests shifts the offsets and repeats a row.
    select: ({ pages }) => [
      ...new Map(pages.flatMap((page) => page.items).map((item) => [item.attemptId, item])).values(),
    ],
    placeholderData: keepPreviousData,
    ...usePolling(),
  });
  return { data, error, refetch, hasNextPage, loadNextPage: () => hasNextPage && fetchNextPage() };
}

export function useResults(quizId: string): Loadable<QuizResults> {
  return useQuery({
    queryKey: ['results', quizId],
    queryFn: () => resultsApi.fetchResults(quizId),
    ...usePolling(),
  });
}

export function useSubmissions(quizId: string, sort: SubmissionSort): PagedList<SubmissionSummary> {
  return usePagedAttempts(['results', quizId, 'submissions', sort], (offset) =>
    resultsApi.fetchSubmissionPage(quizId, sort, offset),
  );
}

export function useUncountedAttempts(quizId: string, status: UncountedStatus): PagedList<UncountedAttempt> {
  return usePagedAttempts(['results', quizId, 'uncounted', status], (offset) =>
    resultsApi.fetchUncountedPage(quizId, status, offset),
  );
}

export function useQuestionStatistics(quizId: string, questionId: string): Loadable<QuestionStatistics> {
  return useQuery({
    queryKey: ['results', quizId, 'question', questionId],
    queryFn: () => resultsApi.fetchQuestionStatistics(quizId, questionId),
    ...usePolling(),
  });
}

export function useAttemptDetail(quizId: string, attemptId: string): Loadable<AttemptDetail> {
  return useQuery({
    queryKey: ['results', quizId, 'attempt', attemptId],
    queryFn: () => resultsApi.fetchAttemptDetail(quizId, attemptId),
  });
}

interface ResultMutations {
  acceptLateAttempt(attemptId: string): Promise<void>;
  removeAttempt(attemptId: string): Promise<void>;
  exportReport(quizTitle: string): Promise<void>;
}

export function useResultMutations(quizId: string): ResultMutations {
  const device = useDevice();
  const queryClient = useQueryClient();
  return {
    async acceptLateAttempt(attemptId) {
      await resultsApi.acceptLateAttempt(quizId, attemptId);
      await queryClient.invalidateQueries({ queryKey: ['results', quizId] });
    },
    // The lists refresh when their screens regain focus.
    removeAttempt: (attemptId) => resultsApi.removeAttempt(quizId, attemptId),
    async exportReport(quizTitle) {
      const content = await resultsApi.fetchReport(quizId, device.getTimeZone());
      await device.shareFile(await device.createCsv(buildFileName(quizTitle, 'results.csv'), content));
    },
  };
}
