import { expect, type APIRequestContext } from '@playwright/test';

import type { TokenPair } from '@/api/generated';

import { getApiUrl } from './environment';

type RequestOptions = Pick<
  NonNullable<Parameters<APIRequestContext['fetch']>[1]>,
  'data' | 'multipart'
>;

/** Calls the API as one user, or anonymously. Any status other than 2xx throws. */
export class ApiClient {
  constructor(
    private readonly context: APIRequestContext,
    private readonly accessToken?: string,
  ) {}

  async send<Result = void>(method: string, path: string, options: RequestOptions = {}) {
    const response = await this.context.fetch(getApiUrl() + path, {
      ...options,
      method,
      headers: this.accessToken ? { Authorization: `Bearer ${this.accessToken}` } : {},
    });
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned ${response.status()}: ${body}`);
    }
    return (body ? JSON.parse(body) : undefined) as Result;
  }

  get<Result>(path: string) {
    return this.send<Result>('GET', path);
  }

  post<Result = void>(path: string, data?: object) {
    return this.send<Result>('POST', path, { data });
  }

  put<Result = void>(path: string, data?: object) {
    return this.send<Result>('PUT', path, { data });
  }

  async getSignInCode(identifier: string): Promise<string> {
    const path = `/dev/sign-in-code?identifier=${encodeURIComponent(identifier)}`;
    return (await this.get<{ code: string }>(path)).code;
  }

  /** `identifier` is an e-mail address or a phone number. */
  async signIn(identifier: string): Promise<TokenPair> {
    const recipient = identifier.includes('@') ? { email: identifier } : { phone: identifier };
    // Workers share the moderator, and the server refuses a new code while another is unused.
    await expect(() => this.post('/auth/code', recipient)).toPass({ timeout: 15_000 });
    const code = await this.getSignInCode(identifier);
    return this.post<TokenPair>('/auth/verify', { identifier, code });
  }
}
