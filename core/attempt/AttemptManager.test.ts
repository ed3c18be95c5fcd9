import { ApiError, NetworkError } from '../api/errors';
import type { QuizIntro } from '../api/generated';
import { createMemoryStorage, type KeyValueStorage } from '../storage';
import { createTextAnswer } from './answers';
import { AttemptManager } from './AttemptManager';
import { createClock } from './deadline';

const INTRO = { shareCode: 'K7M2XQ9D' } as QuizIntro;
const HOUR_MS = 3_600_000;

const api = {
  getIntro: jest.fn(),
  startAttempt: jest.fn(),
  getTimer: jest.fn(),
  sendSubmission: jest.fn(),
  getLeaderboard: jest.fn(),
};
let storage: KeyValueStorage;
let manager: AttemptManager;

function createManager() {
  return new AttemptManager({
    api,
    storage,
    clock: createClock(globalThis),
    generateId: () => String(Math.random()),
  });
}

function createApiError(status: number, code: string) {
  return new ApiError(status, { code, message: code });
}

async function startAnswering(remainingMs: number | null) {
  api.startAttempt.mockResolvedValue({ questions: [], remainingMs });
  const attemptId = await manager.startAttempt(INTRO, 'Mateo');
  await manager.store.updateAttempt(attemptId, {
    isCurrent: true,
    answers: { question: createTextAnswer('stomata') },
  });
  return attemptId;
}

function getAttempt() {
  return manager.store.listAttempts()[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(api).forEach((mock) => mock.mockReset());
  api.sendSubmission.mockResolvedValue({ score: 1 });
  api.getTimer.mockRejectedValue(new NetworkError());
  storage = createMemoryStorage();
  manager = createManager();
});

test('an attempt is submitted exactly when its time runs out', async () => {
  await startAnswering(60_000);

  await jest.advanceTimersByTimeAsync(59_999);
  expect(getAttempt().status).toBe('answering');
  await jest.advanceTimersByTimeAsync(1);

  expect(getAttempt().status).toBe('scored');
});

test('a start whose response was lost is repeated with the same id', async () => {
  api.startAttempt.mockRejectedValueOnce(new NetworkError());
  await expect(startAnswering(null)).rejects.toThrow(NetworkError);

  await startAnswering(null);

  expect(api.startAttempt.mock.calls[1]).toEqual(api.startAttempt.mock.calls[0]);
});

test('setting the clock back while offline gains no time', async () => {
  await startAnswering(60_000);
  jest.setSystemTime(Date.now() - HOUR_MS);

  await manager.resumeAttempts();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getAttempt().status).toBe('scored');
});

test("on resume, the server's remaining time replaces the device's", async () => {
  await startAnswering(60_000);
  jest.setSystemTime(Date.now() + HOUR_MS);
  api.getTimer.mockResolvedValue({ remainingMs: 40_000 });

  await manager.resumeAttempts();
  await jest.advanceTimersByTimeAsync(39_000);

  expect(getAttempt().status).toBe('answering');
});

test.each([new NetworkError(), createApiError(429, 'rate_limited'), createApiError(503, 'unavailable')])(
  'a submission is retried after "%s"',
  async (error) => {
    api.sendSubmission.mockRejectedValueOnce(error);

    await manager.finishAttempt(await startAnswering(null));
    await jest.advanceTimersByTimeAsync(1000);

    expect(getAttempt().status).toBe('scored');
  },
);

test('answers that the server rejects as late are kept', async () => {
  api.sendSubmission.mockRejectedValue(createApiError(409, 'submission_late'));

  await manager.finishAttempt(await startAnswering(60_000));

  expect(getAttempt()).toMatchObject({ status: 'late', answers: { question: { textAnswer: 'stomata' } } });
});

test('late answers that the author has counted get their result on resume', async () => {
  api.sendSubmission.mockRejectedValueOnce(createApiError(409, 'submission_late'));
  await manager.finishAttempt(await startAnswering(60_000));

  await manager.resumeAttempts();

  expect(getAttempt().status).toBe('scored');
});

test('an attempt that the author has deleted is not resumed', async () => {
  await startAnswering(null);
  api.getTimer.mockRejectedValue(createApiError(404, 'attempt_not_found'));

  await manager.resumeAttempts();

  expect(getAttempt().status).toBe('refused');
});

test('an attempt survives in memory when the storage is cleared', async () => {
  await startAnswering(null);
  await storage.removeItem((await storage.getAllKeys())[0]);

  await manager.resumeAttempts();

  expect(getAttempt().status).toBe('answering');
});

describe('without a connection', () => {
  let sendTimes: number[];

  beforeEach(() => {
    sendTimes = [];
    const startTime = Date.now();
    api.sendSubmission.mockImplementation(async () => {
      sendTimes.push(Date.now() - startTime);
      throw new NetworkError();
    });
  });

  test('an untimed submission is retried indefinitely, at most 5 seconds apart', async () => {
    await manager.finishAttempt(await startAnswering(null));

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    const intervals = [...sendTimes.slice(1), HOUR_MS].map((time, index) => time - sendTimes[index]);
    expect(Math.max(...intervals)).toBeLessThanOrEqual(5000);
  });

  test('a timed submission is retried until the limit plus 30 seconds', async () => {
    await startAnswering(60_000);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(sendTimes.at(-1)).toBeGreaterThanOrEqual(85_000);
    expect(sendTimes.at(-1)).toBeLessThanOrEqual(90_000);
  });

  test('an expired attempt keeps its answers through a restart', async () => {
    await startAnswering(60_000);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    manager = createManager();
    await manager.resumeAttempts();

    expect(getAttempt()).toMatchObject({
      status: 'expired',
      answers: { question: { textAnswer: 'stomata' } },
    });
  });

  test('reconnecting sends at once', async () => {
    await manager.finishAttempt(await startAnswering(null));

    await manager.resumeAttempts();

    expect(sendTimes).toEqual([0, 0]);
  });

  test('the answers of someone who has left are removed from the device once delivered', async () => {
    const attemptId = await startAnswering(null);
    await manager.finishAttempt(attemptId);
    await manager.store.updateAttempt(attemptId, { isCurrent: false });
    api.sendSubmission.mockResolvedValue({ score: 1 });

    await jest.advanceTimersByTimeAsync(1000);

    expect(api.sendSubmission).toHaveBeenCalledTimes(2);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});
