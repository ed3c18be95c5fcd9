/** Decides which screen a participant sees. */

import type { QuizIntro, SubmissionResult } from '../api/generated';
import { isUnsent, type SavedAttempt } from './savedAttempt';

export interface FlowState {
  intro: QuizIntro | null;
  introFailure: 'notFound' | 'unreachable' | null;
  hasLoadedAttempts: boolean;
  /** The attempt that was started or continued on this screen. After a reload there is none. */
  enteredAttemptId: string | null;
  participantName: string;
  nameError: string | null;
  requestError: string | null;
  isRequestPending: boolean;
}

export type StatusName =
  | 'notFound'
  | 'unreachable'
  | 'closed'
  | 'noAttempts'
  | 'sending'
  | 'waiting'
  | 'expired'
  | 'late'
  | 'refused';

export interface IntroView extends Pick<
  FlowState,
  'participantName' | 'nameError' | 'requestError' | 'isRequestPending'
> {
  type: 'intro';
  intro: QuizIntro;
  /** Offered beside "I'm someone else", in place of the name field. */
  currentAttempt: SavedAttempt | undefined;
  /** The unfinished attempts of people who handed the device on. */
  otherAttempts: SavedAttempt[];
  hasUnsentAttempt: boolean;
}

export interface StatusView extends Pick<FlowState, 'requestError' | 'isRequestPending'> {
  type: 'status';
  status: StatusName;
  successorShareCode: string | null;
  otherAttempts: SavedAttempt[];
}

export interface ResultView {
  type: 'result';
  attempt: SavedAttempt;
  result: SubmissionResult;
}

export type FlowView =
  { type: 'loading' } | { type: 'question'; attempt: SavedAttempt } | IntroView | StatusView | ResultView;

function selectStatus(
  { intro, introFailure }: FlowState,
  attempt: SavedAttempt | undefined,
): StatusName | null {
  switch (attempt?.status) {
    case 'starting':
    case 'answering':
    case 'scored':
      return null;
    case 'sending':
      return attempt.failedSendCount > 0 ? 'waiting' : 'sending';
    case 'expired':
    case 'late':
    case 'refused':
      return attempt.status;
    case undefined:
      if (!intro || introFailure === 'notFound') return introFailure;
      if (intro.status === 'closed') return 'closed';
      return intro.remainingAttemptCount === 0 ? 'noAttempts' : null;
  }
}

/** Returns the view of one quiz, given this device's attempts at it. */
export function selectView(
  state: FlowState,
  attempts: SavedAttempt[],
  currentAttempt: SavedAttempt | undefined,
): FlowView {
  if (!state.hasLoadedAttempts) return { type: 'loading' };
  if (currentAttempt?.result)
    return { type: 'result', attempt: currentAttempt, result: currentAttempt.result };

  const otherAttempts = attempts.filter(
    (attempt) => attempt !== currentAttempt && canBeContinued(state, attempt),
  );
  const status = selectStatus(state, currentAttempt);
  if (status) {
    return {
      ...state,
      type: 'status',
      status,
      otherAttempts,
      successorShareCode: state.intro?.successorShareCode ?? null,
    };
  }
  if (currentAttempt?.id === state.enteredAttemptId) return { type: 'question', attempt: currentAttempt };

  const intro = state.intro ?? currentAttempt?.intro;
  return intro
    ? {
        ...state,
        type: 'intro',
        intro,
        currentAttempt,
        otherAttempts,
        hasUnsentAttempt: attempts.some(isUnsent),
      }
    : { type: 'loading' };
}

function canBeContinued(state: FlowState, attempt: SavedAttempt): boolean {
  const isInNameField = attempt.participantName === state.participantName;
  // An unconfirmed start has no answers. It matters only if the server may have counted it toward a limit.
  if (attempt.status === 'starting') return !isInNameField && attempt.intro.maxAttempts !== null;
  return attempt.status === 'answering' && !(isInNameField && state.isRequestPending);
}
