export const GRACE_PERIOD_MS = 30_000;

export interface Clock {
  /** Milliseconds since 1970. It can be changed by the user, but counts while the device sleeps. */
  getWallTime(): number;
  /** Milliseconds since an arbitrary start. It cannot be changed, but can stop while the device sleeps. */
  getMonotonicTime(): number;
  /** Calls callback after delayMs, and returns a function that cancels the call. */
  scheduleCall(callback: () => void, delayMs: number): () => void;
}

interface TimerGlobals<Timer> {
  performance: { now(): number };
  setTimeout(callback: () => void, delayMs: number): Timer;
  clearTimeout(timer: Timer): void;
}

/** Returns the clock of a platform, given its global object. */
export function createClock<Timer>(globals: TimerGlobals<Timer>): Clock {
  return {
    getWallTime: () => Date.now(),
    getMonotonicTime: () => globals.performance.now(),
    scheduleCall(callback, delayMs) {
      const timer = globals.setTimeout(callback, delayMs);
      return () => globals.clearTimeout(timer);
    },
  };
}

/** One instant on both clocks. The countdown uses monotonicTime; wallTime is for estimateDeadline. */
export interface Deadline {
  wallTime: number;
  monotonicTime: number;
}

export function createDeadline(remainingMs: number, clock: Clock): Deadline {
  return {
    wallTime: clock.getWallTime() + remainingMs,
    monotonicTime: clock.getMonotonicTime() + remainingMs,
  };
}

/** Returns the time until deadline, which is negative once it has passed. */
export function getRemainingMs(deadline: Deadline, clock: Clock): number {
  return deadline.monotonicTime - clock.getMonotonicTime();
}

/** Converts a stored deadline, whose monotonicTime belongs to another process, to this process's clock. */
export function restoreDeadline(deadline: Deadline, clock: Clock): Deadline {
  return createDeadline(deadline.wallTime - clock.getWallTime(), clock);
}

/** Corrects deadline for time that the device may have slept, for when the server cannot be asked. */
export function estimateDeadline(deadline: Deadline, clock: Clock, maxRemainingMs: number): Deadline {
  const wallRemainingMs = deadline.wallTime - clock.getWallTime();
  return createDeadline(Math.min(getRemainingMs(deadline, clock), wallRemainingMs, maxRemainingMs), clock);
}
