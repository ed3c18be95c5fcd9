import { Observable } from '../Observable';
import { ignoreStorageErrors, type KeyValueStorage } from '../storage';
import { type Clock, restoreDeadline } from './deadline';
import { ATTEMPT_KEY_PREFIX, isResumable, isUnsent, type SavedAttempt } from './savedAttempt';

/** The attempts on this device. They are read from memory, and every change is written through to storage. */
export class AttemptStore extends Observable {
  private readonly attemptsById = new Map<string, SavedAttempt>();
  private readonly storage: KeyValueStorage;
  private readonly clock: Clock;

  constructor(storage: KeyValueStorage, clock: Clock) {
    super();
    this.storage = ignoreStorageErrors(storage);
    this.clock = clock;
  }

  getAttempt(attemptId: string): SavedAttempt | undefined {
    return this.attemptsById.get(attemptId);
  }

  listAttempts(): SavedAttempt[] {
    return [...this.attemptsById.values()];
  }

  /** Adopts each stored attempt that is newer than the copy in memory: from an earlier run or another tab. */
  async loadAttempts(): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(ATTEMPT_KEY_PREFIX));
    for (const json of await Promise.all(keys.map((key) => this.storage.getItem(key)))) {
      const attempt = JSON.parse(json ?? 'null') as SavedAttempt | null;
      if (attempt && attempt.revision > (this.getAttempt(attempt.id)?.revision ?? -1)) {
        const deadline = attempt.deadline && restoreDeadline(attempt.deadline, this.clock);
        this.attemptsById.set(attempt.id, { ...attempt, deadline });
      }
    }
    this.notifyListeners();
  }

  async saveAttempt(attempt: SavedAttempt): Promise<void> {
    this.attemptsById.set(attempt.id, attempt);
    this.notifyListeners();
    await this.storage.setItem(ATTEMPT_KEY_PREFIX + attempt.id, JSON.stringify(attempt));
  }

  /** Applies changes. A finished attempt whose participant has left is deleted, so nobody else sees it. */
  async updateAttempt(attemptId: string, changes: Partial<SavedAttempt>): Promise<void> {
    const previous = this.getAttempt(attemptId);
    if (!previous) return;
    const attempt = { ...previous, ...changes, revision: previous.revision + 1 };
    const isNeeded = attempt.isCurrent || isResumable(attempt) || isUnsent(attempt);
    await (isNeeded ? this.saveAttempt(attempt) : this.deleteAttempt(attemptId));
  }

  async deleteAttempt(attemptId: string): Promise<void> {
    this.attemptsById.delete(attemptId);
    this.notifyListeners();
    await this.storage.removeItem(ATTEMPT_KEY_PREFIX + attemptId);
  }
}
