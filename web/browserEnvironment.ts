/** The browser's implementations of what core/attempt needs. */

import { createResponseError, NetworkError } from '@core/api/errors';
import { AttemptManager } from '@core/attempt/AttemptManager';
import { createClock } from '@core/attempt/deadline';
import { createParticipantApi, type JsonRequest } from '@core/attempt/participantApi';
import { isUnsent } from '@core/attempt/savedAttempt';
import type { StatusNavigation } from '@core/attempt/statusContent';
import type { KeyValueStorage } from '@core/storage';

// The methods are async so that a blocked localStorage rejects instead of throwing.
const storage: KeyValueStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const pageNavigation: StatusNavigation = {
  openQuiz: (shareCode) => location.assign(`/q/${shareCode}`),
  openJoin: () => location.assign('/'),
};

/** Returns a version 4 UUID. crypto.randomUUID does not exist on a plain-HTTP LAN address. */
function generateId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, (_, index: number) =>
    (bytes[index] % 16).toString(16),
  );
}

async function sendRequest<Body>({ method, url, headers, data, timeout }: JsonRequest): Promise<Body> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeout);
  let response: Response;
  let body: Body;
  try {
    response = await fetch(`/api${url}`, {
      method,
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(data),
      signal: controller.signal,
    });
    body = await response.json();
  } catch {
    throw new NetworkError();
  } finally {
    clearTimeout(timer);
  }
  if (!response.ok) throw createResponseError(response.status, body);
  return body;
}

export function startAttemptManager(): AttemptManager {
  const api = createParticipantApi(sendRequest, storage, generateId);
  const manager = new AttemptManager({ api, storage, clock: createClock(window), generateId });
  addEventListener('online', () => manager.resumeAttempts());
  // Fired when another tab changes an attempt.
  addEventListener('storage', () => manager.store.loadAttempts());
  addEventListener('beforeunload', (event) => {
    if (manager.store.listAttempts().some(isUnsent)) event.preventDefault();
  });
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) void manager.resumeAttempts();
  });
  void manager.resumeAttempts();
  return manager;
}
