import type { AxiosInstance } from 'axios';

import type { TokenStorage } from '../platform/adapters';

import { ApiError } from './ApiError';
import type { TokenPair } from './types';

/** Holds the session's tokens, and shares one refresh among concurrent requests. */
export class TokenManager {
  private tokens: TokenPair | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly storage: TokenStorage,
    private readonly onSessionExpired: () => void,
  ) {}

  /** Resolves to whether a session was stored. */
  async restoreTokens(): Promise<boolean> {
    this.tokens = await this.storage.readTokens();
    return this.tokens !== null;
  }

  async setTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.storage.writeTokens(this.tokens);
  }

  async clearTokens(): Promise<void> {
    this.tokens = null;
    await this.storage.clearTokens();
  }

  /** Runs `sendRequest` with the access token. After a 401 it refreshes the tokens and runs it once more. */
  async runAuthorized<Result>(sendRequest: (accessToken?: string) => Promise<Result>): Promise<Result> {
    const usedTokens = this.tokens;
    try {
      return await sendRequest(usedTokens?.accessToken);
    } catch (error) {
      if (!usedTokens || !isUnauthorized(error)) {
        throw error;
      }
      if (this.tokens === usedTokens) {
        this.pendingRefresh ??= this.refreshTokens(usedTokens).finally(() => {
          this.pendingRefresh = null;
        });
        await this.pendingRefresh;
      }
      return sendRequest(this.tokens?.accessToken);
    }
  }

  private async refreshTokens(expiredTokens: TokenPair): Promise<void> {
    try {
      const { data } = await this.httpClient.post<TokenPair>('/auth/refresh', {
        refreshToken: expiredTokens.refreshToken,
      });
      // The user may have signed out while the refresh was in flight.
      if (this.tokens === expiredTokens) {
        await this.setTokens(data);
      }
    } catch (error) {
      if (isUnauthorized(error) && this.tokens === expiredTokens) {
        await this.clearTokens();
        this.onSessionExpired();
      }
      throw error;
    }
  }
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
