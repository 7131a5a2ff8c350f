import { setTimeout as sleep } from 'node:timers/promises';

import { nodeAxios } from './nodeAxios';
import { getSharedServer } from './sharedServer';
import type { TestAccount } from './testAccount';

const MAIL_TIMEOUT_MS = 20_000;
const MAIL_POLL_INTERVAL_MS = 100;

/** Waits until the last mail to `email` links to the page of `purpose`, and returns that link. */
export async function waitForMailLink(
  email: string,
  purpose: 'confirmation' | 'reset' | 'deletion',
): Promise<string> {
  const deadline = Date.now() + MAIL_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const { data } = await nodeAxios.get<string>(`${getSharedServer().apiUrl}/dev/last-mail-link`, {
      params: { to: email },
      validateStatus: null,
    });
    if (data.includes(`/account/${purpose}?`)) return data;
    await sleep(MAIL_POLL_INTERVAL_MS);
  }
  throw new Error(`waitForMailLink: no ${purpose} mail for ${email}`);
}

export async function confirmEmail({ email }: TestAccount): Promise<void> {
  await nodeAxios.post(await waitForMailLink(email, 'confirmation'));
}

/** Makes the server refuse the account's token, as a password reset does. */
export async function revokeToken({ token }: TestAccount): Promise<void> {
  await nodeAxios.post(`${getSharedServer().apiUrl}/auth/logout`, undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** Deletes the account as another device would. */
export async function deleteAccountElsewhere({ token }: TestAccount): Promise<void> {
  await nodeAxios.delete(`${getSharedServer().apiUrl}/account`, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** Returns the HTTP status of a request with the account's token. */
export async function getTokenStatus({ token }: TestAccount): Promise<number> {
  const { status } = await nodeAxios.get(`${getSharedServer().apiUrl}/account`, {
    headers: { Authorization: `Bearer ${token}` },
    validateStatus: null,
  });
  return status;
}
