import { getErrorCode, getErrorMessage, isRetryable } from '../api/errors';
import type { LeaderboardEntry, QuizIntro } from '../api/generated';
import { Observable } from '../Observable';
import { findTextError, normalizeText } from '../text';
import type { Answer } from './answers';
import type { AttemptManager } from './AttemptManager';
import { getRemainingMs, GRACE_PERIOD_MS } from './deadline';
import { isUnsent, type SavedAttempt } from './savedAttempt';
import { type FlowState, type FlowView, selectView } from './view';

const NAME_LIMITS = { minLength: 2, maxLength: 40 };
const COUNTDOWN_INTERVAL_MS = 250;

/** The state and the actions behind the participant screens of one quiz. */
export class QuizFlow extends Observable {
  private readonly manager: AttemptManager;
  private readonly shareCode: string;
  private state: FlowState;
  private view: FlowView = { type: 'loading' };

  /** `intro`, if given, is shown without a request. It does not count this device's attempts. */
  constructor(manager: AttemptManager, shareCode: string, intro: QuizIntro | null = null) {
    super();
    this.manager = manager;
    this.shareCode = shareCode;
    this.state = {
      intro,
      introFailure: null,
      hasLoadedAttempts: false,
      enteredAttemptId: null,
      participantName: '',
      nameError: null,
      requestError: null,
      isRequestPending: false,
    };
  }

  readonly getView = (): FlowView => this.view;

  /** Loads the quiz and follows its attempts. Returns a function that stops following them. */
  openQuiz(): () => void {
    const { store } = this.manager;
    void store.loadAttempts().then(() => this.setState({ hasLoadedAttempts: true }));
    if (!this.state.intro || this.state.intro.maxAttempts !== null) void this.refreshIntro();
    return store.subscribe(() => this.setState({}));
  }

  async reloadIntro(): Promise<void> {
    this.setState({ isRequestPending: true });
    await this.refreshIntro();
    this.setState({ isRequestPending: false });
  }

  setParticipantName(participantName: string): void {
    this.setState({ participantName, nameError: null });
  }

  async startAttempt(): Promise<void> {
    const { intro, isRequestPending } = this.state;
    if (!intro || isRequestPending) return;
    const participantName = normalizeText(this.state.participantName);
    const nameError = findTextError(participantName, NAME_LIMITS);
    this.setState({ participantName, nameError, requestError: null, isRequestPending: !nameError });
    if (nameError) return;
    try {
      this.enterAttempt(await this.manager.startAttempt(intro, participantName));
    } catch (error) {
      // A refusal means that the intro is out of date: the quiz is closed or gone, or has no attempts left.
      if (!isRetryable(error)) await this.refreshIntro();
      this.setState({ requestError: getErrorMessage(error), isRequestPending: false });
    }
  }

  async continueAttempt(attempt: SavedAttempt): Promise<void> {
    if (attempt.status === 'starting') {
      this.setParticipantName(attempt.participantName);
      await this.startAttempt();
    } else {
      this.enterAttempt(attempt.id);
    }
  }

  saveAnswer(questionId: string, answer: Answer): void {
    this.updateCurrentAttempt((attempt) => ({ answers: { ...attempt.answers, [questionId]: answer } }));
  }

  showQuestion(questionIndex: number): void {
    this.updateCurrentAttempt(() => ({ questionIndex }));
  }

  async submitAnswers(): Promise<void> {
    const attempt = this.getCurrentAttempt();
    if (attempt) await this.manager.finishAttempt(attempt.id);
  }

  async resendAnswers(): Promise<void> {
    const attempt = this.getCurrentAttempt();
    if (!attempt) return;
    this.setState({ requestError: null, isRequestPending: true });
    await this.manager.sendSubmission(attempt.id);
    const sentAttempt = this.getCurrentAttempt();
    const hasFailed = sentAttempt?.id === attempt.id && isUnsent(sentAttempt);
    this.setState({ requestError: hasFailed ? 'Still no connection.' : null, isRequestPending: false });
  }

  /** Returns to the intro, with nextName in the name field. Unsent answers are still delivered. */
  leaveAttempt(nextName = ''): void {
    this.updateCurrentAttempt(() => ({ isCurrent: false }));
    this.setState({
      enteredAttemptId: null,
      participantName: nextName,
      requestError: null,
      isRequestPending: false,
    });
    void this.refreshIntro();
  }

  /** Returns the seconds left to answer or, once submitted, to reconnect. Without a time limit it is null. */
  readonly getRemainingSeconds = (): number | null => {
    const attempt = this.getCurrentAttempt();
    if (!attempt?.deadline) return null;
    const remainingMs = getRemainingMs(attempt.deadline, this.manager.environment.clock);
    return Math.max(0, Math.ceil((remainingMs + (isUnsent(attempt) ? GRACE_PERIOD_MS : 0)) / 1000));
  };

  /** Calls listener often enough to show getRemainingSeconds. Returns a function that stops the calls. */
  readonly subscribeToCountdown = (listener: () => void): (() => void) => {
    const { clock } = this.manager.environment;
    let cancelTick = clock.scheduleCall(handleTick, COUNTDOWN_INTERVAL_MS);
    function handleTick(): void {
      cancelTick = clock.scheduleCall(handleTick, COUNTDOWN_INTERVAL_MS);
      listener();
    }
    return () => cancelTick();
  };

  /** Also updates the rank in the attempt's result, which later submissions may have changed. */
  async fetchLeaderboard(attemptId: string): Promise<LeaderboardEntry[]> {
    const { environment, store } = this.manager;
    const { items, rank, participantCount } = await environment.api.getLeaderboard(this.shareCode, attemptId);
    const result = store.getAttempt(attemptId)?.result;
    if (result) await store.updateAttempt(attemptId, { result: { ...result, rank, participantCount } });
    return items;
  }

  private async refreshIntro(): Promise<void> {
    try {
      this.setState({
        intro: await this.manager.environment.api.getIntro(this.shareCode),
        introFailure: null,
      });
    } catch (error) {
      this.setState({ introFailure: getErrorCode(error) === 'quiz_not_found' ? 'notFound' : 'unreachable' });
    }
  }

  private enterAttempt(attemptId: string): void {
    void this.manager.store.updateAttempt(attemptId, { isCurrent: true });
    this.setState({ enteredAttemptId: attemptId, requestError: null, isRequestPending: false });
  }

  private listAttempts(): SavedAttempt[] {
    return this.manager.store.listAttempts().filter((attempt) => attempt.intro.shareCode === this.shareCode);
  }

  private getCurrentAttempt(): SavedAttempt | undefined {
    // There can be several if people started in separate tabs. Each tab stays with the one it entered.
    const attempts = this.listAttempts().filter((attempt) => attempt.isCurrent);
    return attempts.find((attempt) => attempt.id === this.state.enteredAttemptId) ?? attempts[0];
  }

  private updateCurrentAttempt(getChanges: (attempt: SavedAttempt) => Partial<SavedAttempt>): void {
    const attempt = this.getCurrentAttempt();
    if (attempt) void this.manager.store.updateAttempt(attempt.id, getChanges(attempt));
  }

  private setState(changes: Partial<FlowState>): void {
    this.state = { ...this.state, ...changes };
    this.view = selectView(this.state, this.listAttempts(), this.getCurrentAttempt());
    this.notifyListeners();
  }
}
