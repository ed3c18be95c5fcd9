import { createResponseError, getErrorCode, NetworkError } from '@core/api/errors';
import { type AxiosRequestConfig, type AxiosResponse, create } from 'axios';

// Android has no default timeout.
const REQUEST_TIMEOUT_MS = 20_000;

const client = create({ timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

interface Credentials {
  accessToken: string;
  onRefused(): void;
  onAccountDeleted(): void;
}

let credentials: Credentials | null = null;

export function setApiUrl(apiUrl: string): void {
  client.defaults.baseURL = apiUrl;
}

export function getServerOrigin(): string {
  return client.getUri().replace(/\/api$/, '');
}

export function setCredentials(newCredentials: Credentials | null): void {
  credentials = newCredentials;
}

/** Resolves with the response, or rejects with an ApiError or a NetworkError. */
export async function sendRequest<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
  const sentCredentials = credentials;
  const headers = {
    ...config.headers,
    Authorization: sentCredentials && `Bearer ${sentCredentials.accessToken}`,
  };
  const response = await client.request<Body>({ ...config, headers }).catch(() => {
    throw new NetworkError();
  });
  // The API never answers with HTML. A Wi-Fi sign-in page does, with any status.
  if (String(response.headers['content-type']).includes('text/html')) throw new NetworkError();
  if (response.status < 400) return response;

  const error = createResponseError(response.status, response.data);
  if (sentCredentials === credentials) {
    if (getErrorCode(error) === 'unauthorized') credentials?.onRefused();
    if (getErrorCode(error) === 'account_deleted') credentials?.onAccountDeleted();
  }
  throw error;
}

export async function fetchBody<Body>(config: AxiosRequestConfig): Promise<Body> {
  return (await sendRequest<Body>(config)).data;
}
