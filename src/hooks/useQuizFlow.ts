import type { LeaderboardEntry } from '@core/api/generated';
import { AttemptManager } from '@core/attempt/AttemptManager';
import { createClock } from '@core/attempt/deadline';
import { QuizFlow } from '@core/attempt/QuizFlow';
import type { FlowView } from '@core/attempt/view';
import { createMemoryStorage } from '@core/storage';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useAuthorData } from '@/context/AuthorDataContext';
import { useDevice, useServices } from '@/context/ServicesContext';
import { createPreviewApi, PREVIEW_SHARE_CODE } from '@/services/api/preview';
import type { QuizFormValues } from '@/utils/quizForm';

import { useAuthor } from './useAccount';
import type { Loadable } from './useDocument';

export function useQuizFlow(shareCode: string): QuizFlow {
  const { attemptManager } = useServices();
  const [flow] = useState(() => new QuizFlow(attemptManager, shareCode));
  return flow;
}

/** Returns the participant's flow over unsaved quiz content. Its attempts live in memory only. */
export function usePreviewFlow(quiz: QuizFormValues): QuizFlow {
  const { generateId } = useDevice();
  const { editQueue } = useAuthorData();
  const { organization } = useAuthor();
  const [manager] = useState(() => {
    const api = createPreviewApi(quiz, organization, () => editQueue.flushEdits());
    return new AttemptManager({
      api,
      storage: createMemoryStorage(),
      clock: createClock(globalThis),
      generateId,
    });
  });
  const [flow] = useState(() => new QuizFlow(manager, PREVIEW_SHARE_CODE));
  useEffect(() => () => manager.pauseAttempts(), [manager]);
  return flow;
}

export function useFlowView(flow: QuizFlow): FlowView {
  useEffect(() => flow.openQuiz(), [flow]);
  return useSyncExternalStore(flow.subscribe, flow.getView);
}

export function useLeaderboard(flow: QuizFlow, attemptId: string): Loadable<LeaderboardEntry[]> {
  return useQuery({ queryKey: ['leaderboard', attemptId], queryFn: () => flow.fetchLeaderboard(attemptId) });
}
