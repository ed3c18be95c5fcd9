import type { AuthorResponse, ProfileUpdate } from '@core/api/generated';

import { fetchBody } from './client';

export function fetchAccount(): Promise<AuthorResponse> {
  return fetchBody({ url: '/me' });
}

export function saveProfile(data: ProfileUpdate): Promise<AuthorResponse> {
  return fetchBody({ method: 'PATCH', url: '/me', data });
}

export function deleteAccount(): Promise<void> {
  return fetchBody({ method: 'DELETE', url: '/me' });
}
