import type { QuestionInput } from '@core/api/generated';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { useAuthorData } from '@/context/AuthorDataContext';
import { fetchBank, removeQuestions } from '@/services/api/questions';
import { applyEdits, type BankQuestion, evictQuestions } from '@/services/offline/bank';
import type { QuestionEdit } from '@/services/offline/schema';

import { type Loadable, useServerDocument } from './useDocument';
import { useIsOnline } from './useIsOnline';

const SYNC_RETRY_INTERVAL_MS = 10_000;

export function useQuestionEdits(): QuestionEdit[] {
  const { editQueue } = useAuthorData();
  return useSyncExternalStore(editQueue.subscribe, editQueue.getEdits);
}

/** Returns the bank, including the edits that have not reached the server. */
export function useQuestions(): Loadable<BankQuestion[]> {
  const { data: bank, error, refetch } = useServerDocument('bank', fetchBank);
  const edits = useQuestionEdits();
  const data = useMemo(
    () => (bank || edits.length > 0 ? applyEdits(bank?.questions ?? [], edits) : undefined),
    [bank, edits],
  );
  return { data, error, refetch };
}

/** Sends waiting edits on reconnecting, on returning to the foreground, and at intervals. */
export function useEditSync(): void {
  const { editQueue } = useAuthorData();
  const isOnline = useIsOnline();
  const hasWaitingEdit = useQuestionEdits().some((edit) => edit.refusalMessage === null);
  useQuery({
    queryKey: ['editSync'],
    queryFn: () => editQueue.flushEdits().then(() => null),
    enabled: isOnline && hasWaitingEdit,
    refetchInterval: SYNC_RETRY_INTERVAL_MS,
  });
}

interface QuestionMutations {
  /** Stores the edit and tries to send it. Unless the outcome is "saved", the edit stays in the queue. */
  saveQuestion(questionId: string, input: QuestionInput): Promise<'saved' | 'waiting' | 'refused'>;
  retrySync(): Promise<void>;
  deleteQuestions(questionIds: string[]): Promise<void>;
  discardEdit(questionId: string): Promise<void>;
}

export function useQuestionMutations(): QuestionMutations {
  const { cache, editQueue } = useAuthorData();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  return {
    async saveQuestion(questionId, input) {
      await editQueue.addEdit(questionId, input);
      // If this fails the edit stays in the queue, which the return value reports.
      if (isOnline) await Promise.allSettled([editQueue.flushEdits()]);
      const edit = editQueue.getEdits().find((queuedEdit) => queuedEdit.questionId === questionId);
      if (!edit) return 'saved';
      return edit.refusalMessage === null ? 'waiting' : 'refused';
    },
    retrySync: () => queryClient.invalidateQueries({ queryKey: ['editSync'] }),
    async deleteQuestions(questionIds) {
      // An edit that arrived after the deletion would create its question again.
      await editQueue.flushEdits();
      await removeQuestions({ questionIds });
      await editQueue.discardEdits(questionIds);
      await evictQuestions(cache, questionIds);
    },
    discardEdit: (questionId) => editQueue.discardEdits([questionId]),
  };
}
