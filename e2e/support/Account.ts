import { expect } from '@playwright/test';
import { createHash, randomInt, randomUUID } from 'node:crypto';

import { CLIENT_ID, getGoogleEndpoints } from '../../dev/settings';
import type { Schemas, User } from '../../src/api/types';

import { API_URL, FAKES_URL, PREVIEW_URL } from './addresses';

export interface SentMessage {
  channel: 'sms' | 'email';
  subject: string;
  text: string;
}

/** A signed-in user who acts through the API, to arrange what a test is not about. */
export class Account {
  private constructor(readonly session: Schemas['SignInResponse']) {}

  static async signIn(email: string): Promise<Account> {
    const { nonce } = await callApi<Schemas['NonceResponse']>('POST', '/auth/nonce');
    const idToken = await fetchIdToken(email, nonce);
    return new Account(
      await callApi('POST', '/auth/session', { provider: 'google', idToken, nonce, language: 'en' }),
    );
  }

  static signInReviewer(departmentCode: string): Promise<Account> {
    return Account.signIn(`reviewer.${departmentCode.toLowerCase()}@example.com`);
  }

  /** A new applicant with a complete profile and a verified mobile number. */
  static async createApplicant(fullName = 'Hessa Al-Thani'): Promise<Account> {
    const email = createEmail();
    const mobile = createMobile();
    const account = await Account.signIn(email);
    await account.request('PUT', '/me/profile', {
      fullName,
      idType: 'personal',
      idNumber: '29163400456',
      mobile,
      email,
    });
    await account.request('POST', '/me/mobile/code');
    account.session.user = await account.request('POST', '/me/mobile/verify', {
      code: await readMobileCode(mobile),
    });
    return account;
  }

  get user(): User {
    return this.session.user;
  }

  request<Body>(method: string, path: string, body?: object): Promise<Body> {
    return callApi(method, path, body, this.session.accessToken);
  }
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export function createMobile(): string {
  return `+97433${randomInt(100_000, 1_000_000)}`;
}

export async function listSentMessages(recipient: string): Promise<SentMessage[]> {
  return (await fetch(`${FAKES_URL}/messages?${new URLSearchParams({ recipient })}`)).json();
}

export async function readMobileCode(mobile: string): Promise<string> {
  await expect.poll(() => listSentMessages(mobile)).not.toEqual([]);
  return (await listSentMessages(mobile)).at(-1)?.text.match(/[0-9]{6}/)?.[0] ?? '';
}

export async function callApi<Body>(
  method: string,
  path: string,
  body?: object,
  accessToken?: string,
): Promise<Body> {
  const isMultipart = body instanceof FormData;
  const response = await fetch(API_URL + path, {
    method,
    body: isMultipart ? body : JSON.stringify(body),
    headers: {
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} responded with status=${response.status}: ${text}`);
  }
  return JSON.parse(text || 'null');
}

async function fetchIdToken(email: string, nonce: string): Promise<string> {
  const { authorizationEndpoint, tokenEndpoint } = getGoogleEndpoints(FAKES_URL);
  const client = { client_id: CLIENT_ID, redirect_uri: `${PREVIEW_URL}/redirect.html` };
  const codeVerifier = randomUUID() + randomUUID();
  const parameters = new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: 'openid email profile',
    state: randomUUID(),
    nonce,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const redirect = await fetch(`${authorizationEndpoint}?${parameters}`, {
    method: 'POST',
    body: new URLSearchParams({ email }),
    redirect: 'manual',
  });
  const code = new URL(redirect.headers.get('Location') ?? '').searchParams.get('code') ?? '';
  const body = new URLSearchParams({
    ...client,
    grant_type: 'authorization_code',
    code,
    code_verifier: codeVerifier,
  });
  return (await (await fetch(tokenEndpoint, { method: 'POST', body })).json()).id_token;
}
