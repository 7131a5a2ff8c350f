import type { ApiClient } from './client';
import type { components } from './schema.gen';

type Schemas = components['schemas'];
export type SessionResponse = Schemas['SessionResponse'];

export function register(api: ApiClient, data: Schemas['RegisterRequest']) {
  return api.request<SessionResponse>({ method: 'POST', url: '/auth/register', data });
}

export function login(api: ApiClient, data: Schemas['LoginRequest']) {
  return api.request<SessionResponse>({ method: 'POST', url: '/auth/login', data });
}

export function refreshToken(api: ApiClient) {
  return api.request<Schemas['TokenResponse']>({ method: 'POST', url: '/auth/refresh' });
}

export async function logout(api: ApiClient): Promise<void> {
  await api.request({ method: 'POST', url: '/auth/logout' });
}

export function loginWithGoogle(api: ApiClient, data: Schemas['GoogleLoginRequest']) {
  return api.request<SessionResponse>({ method: 'POST', url: '/auth/google', data });
}

export async function requestPasswordReset(api: ApiClient, email: string): Promise<void> {
  await api.request({ method: 'POST', url: '/auth/reset', data: { email } });
}

export async function resendEmailConfirmation(api: ApiClient): Promise<void> {
  await api.request({ method: 'POST', url: '/auth/confirmation' });
}

export function getAccount(api: ApiClient) {
  return api.request<Schemas['User']>({ method: 'GET', url: '/account' });
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.request({ method: 'DELETE', url: '/account' });
}
