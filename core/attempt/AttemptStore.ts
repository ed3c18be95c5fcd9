import { Observable } from '../Observable';
import { ignoreStorageErrors, type KeyValueStorage } from '../storage';
import { type Clock, restoreDeadline } from './deadline';
import { ATTEMPT_KEY_PREFIX, isResumable, isUnsent, type SavedAttempt } from './savedAttempt';

/** The attempts on this device. They are read from memory, and every change is written through to storage. */
export class AttemptStore extends Observable {
  private readonly attemptsById = new Map<string, SavedAttempt>();
  /** The attempts that have been seen in storage. A write can fail, and leave one in memory only. */
  private readonly storedIds = new Set<string>();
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

  /** Adopts the changes and the deletions that an earlier run or another tab has made in storage. */
  async loadAttempts(): Promise<void> {
    const storedIds = [...this.storedIds];
    const allKeys = await this.storage.getAllKeys();
    const deletedIds = storedIds.filter((id) => !allKeys.includes(ATTEMPT_KEY_PREFIX + id));
    // Without even the device token, the storage was cleared or is unreadable, and memory has the only copy.
    if (allKeys.length > 0) deletedIds.forEach((id) => this.attemptsById.delete(id));

    const keys = allKeys.filter((key) => key.startsWith(ATTEMPT_KEY_PREFIX));
    for (const json of await Promise.all(keys.map((key) => this.storage.getItem(key)))) {
      const attempt = JSON.parse(json ?? 'null') as SavedAttempt | null;
      if (attempt && attempt.revision > (this.getAttempt(attempt.id)?.revision ?? -1)) {
        const deadline = attempt.deadline && restoreDeadline(attempt.deadline, this.clock);
        this.attemptsById.set(attempt.id, { ...attempt, deadline });
        this.storedIds.add(attempt.id);
      }
    }
    this.notifyListeners();
  }

  async saveAttempt(attempt: SavedAttempt): Promise<void> {
    this.attemptsById.set(attempt.id, attempt);
    this.notifyListeners();
    const key = ATTEMPT_KEY_PREFIX + attempt.id;
    await this.storage.setItem(key, JSON.stringify(attempt));
    if (!this.storedIds.has(attempt.id) && (await this.storage.getItem(key))) this.storedIds.add(attempt.id);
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
