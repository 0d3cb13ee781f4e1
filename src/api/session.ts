import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig } from 'axios';

import type { Tokens, TokenStorage } from '@/adapters/types';

import { resolveServerUrl } from './serverUrl';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(): AxiosInstance {
  return create({
    baseURL: resolveServerUrl('/'),
    // The phone's `fetch` rejects file parts and reports no upload progress.
    adapter: 'xhr',
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats array keys (`band=1&band=2`). Axios omits null and undefined values.
    paramsSerializer: { indexes: null },
  });
}

function isUnauthenticated(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

/** Holds the signed-in user's tokens and sends requests with them. */
export class Session {
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;

  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly tokenStorage: TokenStorage,
    /** Called when the server refuses the refresh token. */
    private readonly onExpired: () => void,
  ) {}

  getTokens(): Tokens | null {
    return this.tokens;
  }

  async loadTokens(): Promise<void> {
    this.tokens = await this.tokenStorage.readTokens();
  }

  async saveTokens({ accessToken, refreshToken }: Tokens): Promise<void> {
    this.tokens = { accessToken, refreshToken };
    await this.tokenStorage.writeTokens(this.tokens);
  }

  async deleteTokens(): Promise<void> {
    this.tokens = null;
    await this.tokenStorage.deleteTokens();
  }

  /** Sends `config`, and once more after a refresh if the access token has expired. */
  async sendRequest(config: AxiosRequestConfig): Promise<unknown> {
    const sentTokens = this.tokens;
    try {
      return await this.sendWithAccessToken(config);
    } catch (error) {
      if (!isUnauthenticated(error) || sentTokens === null) {
        throw error;
      }
      if (this.tokens === sentTokens) {
        await this.refreshTokens();
      }
      if (this.tokens === null) {
        throw error;
      }
      return this.sendWithAccessToken(config);
    }
  }

  /** Concurrent callers share one request. Only a 401 ends the session. */
  refreshTokens(): Promise<void> {
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async rotateTokens(): Promise<void> {
    const sentTokens = this.tokens;
    if (sentTokens === null) {
      return;
    }
    try {
      const response = await this.httpClient.post<Tokens>('/auth/refresh', {
        refreshToken: sentTokens.refreshToken,
      });
      // The user may have signed out while the request was in flight.
      if (this.tokens === sentTokens) {
        await this.saveTokens(response.data);
      }
    } catch (error) {
      if (isUnauthenticated(error) && this.tokens === sentTokens) {
        this.onExpired();
      }
      throw error;
    }
  }

  private async sendWithAccessToken(config: AxiosRequestConfig): Promise<unknown> {
    const authorization = this.tokens && { Authorization: `Bearer ${this.tokens.accessToken}` };
    const response = await this.httpClient.request<unknown>({
      ...config,
      headers: { ...config.headers, ...authorization },
    });
    return response.data;
  }
}
