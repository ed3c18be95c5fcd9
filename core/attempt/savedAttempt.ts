import type { ParticipantQuestion, QuizIntro, SubmissionResult } from '../api/generated';
import type { AnswersByQuestionId } from './answers';
import type { Deadline } from './deadline';

export type AttemptStatus =
  /** The id is saved, and the server has not yet confirmed the start. */
  | 'starting'
  | 'answering'
  /** The answers are final, and are retried until the server answers or the grace period ends. */
  | 'sending'
  /** The grace period ended before the server answered. */
  | 'expired'
  | 'scored'
  /** The server rejected the answers as late, and kept them for the author. */
  | 'late'
  /** The server refused the answers for good, because the author deleted the attempt or the quiz. */
  | 'refused';

/** An attempt as it is stored on the device, under ATTEMPT_KEY_PREFIX followed by its id. */
export interface SavedAttempt {
  id: string;
  /** Incremented by every change, so that a browser tab can recognize another tab's newer copy. */
  revision: number;
  status: AttemptStatus;
  /** False once its participant has handed the device to someone else. */
  isCurrent: boolean;
  intro: QuizIntro;
  participantName: string;
  questions: ParticipantQuestion[];
  questionIndex: number;
  answers: AnswersByQuestionId;
  deadline: Deadline | null;
  failedSendCount: number;
  result: SubmissionResult | null;
}

export const ATTEMPT_KEY_PREFIX = 'quizfern.attempt.v1.';

export function createSavedAttempt(id: string, intro: QuizIntro, participantName: string): SavedAttempt {
  return {
    id,
    revision: 0,
    status: 'starting',
    isCurrent: false,
    intro,
    participantName,
    questions: [],
    questionIndex: 0,
    answers: {},
    deadline: null,
    failedSendCount: 0,
    result: null,
  };
}

export function isResumable({ status }: SavedAttempt): boolean {
  return status === 'starting' || status === 'answering';
}

export function isUnsent({ status }: SavedAttempt): boolean {
  return status === 'sending' || status === 'expired';
}
