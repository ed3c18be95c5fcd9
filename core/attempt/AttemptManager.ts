import { ApiError, getErrorCode, isRetryable } from '../api/errors';
import type { QuizIntro } from '../api/generated';
import type { KeyValueStorage } from '../storage';
import { buildResponses } from './answers';
import { AttemptStore } from './AttemptStore';
import { type Clock, createDeadline, estimateDeadline, getRemainingMs, GRACE_PERIOD_MS } from './deadline';
import type { ParticipantApi } from './participantApi';
import { createSavedAttempt, isUnsent, type SavedAttempt } from './savedAttempt';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 5000;

export interface AttemptEnvironment {
  api: ParticipantApi;
  storage: KeyValueStorage;
  clock: Clock;
  generateId(): string;
}

/** Exponential backoff with jitter, so that a class does not retry all at the same moment. */
function calculateRetryDelay(failedSendCount: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failedSendCount, MAX_RETRY_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Starts, auto-submits and delivers every attempt on this device, whether or not it is on screen. */
export class AttemptManager {
  readonly store: AttemptStore;
  readonly environment: AttemptEnvironment;
  private readonly timerCancelersById = new Map<string, () => void>();
  private isPaused = false;

  constructor(environment: AttemptEnvironment) {
    this.environment = environment;
    this.store = new AttemptStore(environment.storage, environment.clock);
  }

  /** Call at launch, on returning to the foreground and on reconnecting. */
  async resumeAttempts(): Promise<void> {
    this.isPaused = false;
    await this.store.loadAttempts();
    await Promise.all(this.store.listAttempts().map((attempt) => this.resumeAttempt(attempt)));
  }

  /** Starts an attempt and returns its id. After a lost response, the same name reuses the same id. */
  async startAttempt(intro: QuizIntro, participantName: string): Promise<string> {
    const { api, clock, generateId } = this.environment;
    const unconfirmedAttempt = this.store
      .listAttempts()
      .find(
        (attempt) =>
          attempt.status === 'starting' &&
          attempt.intro.shareCode === intro.shareCode &&
          attempt.participantName === participantName,
      );
    const attempt = unconfirmedAttempt ?? createSavedAttempt(generateId(), intro, participantName);
    await this.store.saveAttempt(attempt);
    try {
      const { questions, remainingMs } = await api.startAttempt(intro.shareCode, {
        attemptId: attempt.id,
        participantName,
      });
      const deadline = remainingMs === null ? null : createDeadline(remainingMs, clock);
      await this.store.updateAttempt(attempt.id, { status: 'answering', questions, deadline });
    } catch (error) {
      if (!isRetryable(error)) await this.store.deleteAttempt(attempt.id);
      throw error;
    }
    this.scheduleAutoSubmit(attempt.id);
    return attempt.id;
  }

  /** Makes the answers final, saves that, and sends them. */
  async finishAttempt(attemptId: string): Promise<void> {
    // Another tab may hold newer answers.
    await this.store.loadAttempts();
    if (this.store.getAttempt(attemptId)?.status !== 'answering') return;
    await this.store.updateAttempt(attemptId, { status: 'sending' });
    await this.sendSubmission(attemptId);
  }

  /** Sends an unsent attempt once. Overlapping calls are safe, because the server stores one submission. */
  async sendSubmission(attemptId: string): Promise<void> {
    const attempt = this.store.getAttempt(attemptId);
    if (!attempt || !isUnsent(attempt)) return;
    this.cancelTimer(attemptId);
    try {
      await this.deliverAnswers(attempt);
    } catch (error) {
      await this.handleSendError(attemptId, error);
    }
  }

  /** Stops auto-submitting and retrying until resumeAttempts is called. */
  pauseAttempts(): void {
    this.isPaused = true;
    this.timerCancelersById.forEach((cancelTimer) => cancelTimer());
  }

  private async deliverAnswers({ id, intro, answers }: SavedAttempt): Promise<void> {
    const submission = { attemptId: id, responses: buildResponses(answers) };
    const result = await this.environment.api.sendSubmission(intro.shareCode, submission);
    await this.store.updateAttempt(id, { status: 'scored', result, questions: [], answers: {} });
  }

  private async handleSendError(attemptId: string, error: unknown): Promise<void> {
    const attempt = this.store.getAttempt(attemptId);
    if (!attempt || !isUnsent(attempt)) return;
    if (!isRetryable(error)) {
      const status = getErrorCode(error) === 'submission_late' ? 'late' : 'refused';
      await this.store.updateAttempt(attemptId, { status });
    } else if (this.isPastGracePeriod(attempt)) {
      await this.store.updateAttempt(attemptId, { status: 'expired' });
    } else {
      this.setTimer(attemptId, calculateRetryDelay(attempt.failedSendCount), () =>
        this.retrySubmission(attemptId),
      );
      await this.store.updateAttempt(attemptId, { failedSendCount: attempt.failedSendCount + 1 });
    }
  }

  private async retrySubmission(attemptId: string): Promise<void> {
    const attempt = this.store.getAttempt(attemptId);
    if (!attempt || !isUnsent(attempt)) return;
    // After the grace period the participant chooses whether to send. One who has left cannot be asked.
    if (attempt.isCurrent && this.isPastGracePeriod(attempt)) {
      await this.store.updateAttempt(attemptId, { status: 'expired' });
    } else {
      await this.sendSubmission(attemptId);
    }
  }

  private async resumeAttempt(attempt: SavedAttempt): Promise<void> {
    if (attempt.status === 'answering') {
      await this.synchronizeAttempt(attempt);
      this.scheduleAutoSubmit(attempt.id);
    } else if (isUnsent(attempt)) {
      // It may only seem too late because the device's clock was changed.
      if (this.isPastGracePeriod(attempt)) await this.synchronizeAttempt(attempt);
      await this.retrySubmission(attempt.id);
    } else if (attempt.status === 'late') {
      // If the author has counted the answers since, sending them again returns their result.
      await this.deliverAnswers(attempt).catch(() => undefined);
    }
  }

  private async synchronizeAttempt({ id, intro, deadline }: SavedAttempt): Promise<void> {
    const { api, clock } = this.environment;
    let remainingMs: number | null = null;
    try {
      ({ remainingMs } = await api.getTimer(intro.shareCode, id));
    } catch (error) {
      // The author has deleted the attempt or the quiz.
      if (error instanceof ApiError && error.status === 404)
        await this.store.updateAttempt(id, { status: 'refused' });
    }
    if (!deadline) return;
    await this.store.loadAttempts();
    // The server reports 0 for any time after the deadline, so how long after it is an estimate too.
    await this.store.updateAttempt(id, {
      deadline: remainingMs
        ? createDeadline(remainingMs, clock)
        : estimateDeadline(deadline, clock, remainingMs ?? Infinity),
    });
  }

  private scheduleAutoSubmit(attemptId: string): void {
    const attempt = this.store.getAttempt(attemptId);
    if (attempt?.status !== 'answering' || !attempt.deadline) return;
    const delayMs = Math.max(0, getRemainingMs(attempt.deadline, this.environment.clock));
    this.setTimer(attemptId, delayMs, () => this.finishAttempt(attemptId));
  }

  private isPastGracePeriod({ deadline }: SavedAttempt): boolean {
    return deadline !== null && getRemainingMs(deadline, this.environment.clock) < -GRACE_PERIOD_MS;
  }

  private setTimer(attemptId: string, delayMs: number, callback: () => void): void {
    if (this.isPaused) return;
    this.cancelTimer(attemptId);
    this.timerCancelersById.set(attemptId, this.environment.clock.scheduleCall(callback, delayMs));
  }

  private cancelTimer(attemptId: string): void {
    this.timerCancelersById.get(attemptId)?.();
    this.timerCancelersById.delete(attemptId);
  }
}
