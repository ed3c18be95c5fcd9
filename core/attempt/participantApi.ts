import type {
  AttemptInput,
  AttemptTimer,
  Leaderboard,
  QuizIntro,
  StartedAttempt,
  SubmissionInput,
  SubmissionResult,
} from '../api/generated';
import { ignoreStorageErrors, type KeyValueStorage } from '../storage';

const DEVICE_TOKEN_KEY = 'quizfern.deviceToken';
// Short enough that a stalled submission is retried within the grace period.
const REQUEST_TIMEOUT_MS = 12_000;

export interface ParticipantApi {
  getIntro(shareCode: string): Promise<QuizIntro>;
  startAttempt(shareCode: string, input: AttemptInput): Promise<StartedAttempt>;
  getTimer(shareCode: string, attemptId: string): Promise<AttemptTimer>;
  sendSubmission(shareCode: string, input: SubmissionInput): Promise<SubmissionResult>;
  getLeaderboard(shareCode: string, attemptId: string): Promise<Leaderboard>;
}

export interface JsonRequest {
  method: 'GET' | 'POST';
  /** Relative to the API's base URL. */
  url: string;
  headers: Record<string, string>;
  data?: unknown;
  timeout: number;
}

/** Resolves with the response's JSON body, or rejects with an ApiError or a NetworkError. */
export type RequestSender = <Body>(request: JsonRequest) => Promise<Body>;

async function getOrCreateDeviceToken(storage: KeyValueStorage, generateId: () => string): Promise<string> {
  const deviceToken = (await storage.getItem(DEVICE_TOKEN_KEY)) ?? generateId();
  await storage.setItem(DEVICE_TOKEN_KEY, deviceToken);
  return deviceToken;
}

export function createParticipantApi(
  sendRequest: RequestSender,
  storage: KeyValueStorage,
  generateId: () => string,
): ParticipantApi {
  const deviceToken = getOrCreateDeviceToken(ignoreStorageErrors(storage), generateId);

  async function callApi<Body>(shareCode: string, path: string, data?: unknown): Promise<Body> {
    return sendRequest<Body>({
      method: data ? 'POST' : 'GET',
      url: `/q/${encodeURIComponent(shareCode)}${path}`,
      headers: { 'X-Device-Token': await deviceToken },
      data,
      timeout: REQUEST_TIMEOUT_MS,
    });
  }

  return {
    getIntro: (shareCode) => callApi(shareCode, ''),
    startAttempt: (shareCode, input) => callApi(shareCode, '/attempts', input),
    getTimer: (shareCode, attemptId) => callApi(shareCode, `/attempts/${attemptId}`),
    sendSubmission: (shareCode, input) => callApi(shareCode, '/submissions', input),
    getLeaderboard: (shareCode, attemptId) => callApi(shareCode, `/leaderboard?attemptId=${attemptId}`),
  };
}
