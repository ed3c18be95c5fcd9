import type {
  CodeRequest,
  CodeVerification,
  SessionResponse,
  SignInProviderList,
  SocialSignIn,
} from '@core/api/generated';

import { fetchBody } from './client';

export function requestCode(data: CodeRequest): Promise<void> {
  return fetchBody({ method: 'POST', url: '/auth/email/request', data });
}

export function verifyCode(data: CodeVerification): Promise<SessionResponse> {
  return fetchBody({ method: 'POST', url: '/auth/email/verify', data });
}

export function verifyProviderToken(data: SocialSignIn): Promise<SessionResponse> {
  return fetchBody({ method: 'POST', url: '/auth/social', data });
}

export function fetchProviders(): Promise<SignInProviderList> {
  return fetchBody({ url: '/auth/providers' });
}
