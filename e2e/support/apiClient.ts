import { type APIRequestContext, expect } from '@playwright/test';

import { API_URL } from './environment';

/** Calls the test server directly, to arrange data and to check what the app stored. */
export class ApiClient {
  constructor(
    private readonly request: APIRequestContext,
    private readonly accessToken?: string,
  ) {}

  get<Result>(path: string): Promise<Result> {
    return this.sendRequest('GET', path);
  }

  post<Result>(path: string, data?: object): Promise<Result> {
    return this.sendRequest('POST', path, data);
  }

  put<Result>(path: string, data: object): Promise<Result> {
    return this.sendRequest('PUT', path, data);
  }

  delete(path: string): Promise<void> {
    return this.sendRequest('DELETE', path);
  }

  private async sendRequest<Result>(method: string, path: string, data?: object): Promise<Result> {
    const headers = this.accessToken ? { Authorization: `Bearer ${this.accessToken}` } : undefined;
    const response = await this.request.fetch(API_URL + path, {
      method,
      headers,
      data,
      timeout: 0,
    });
    await expect(response).toBeOK();
    return (response.status() === 204 ? undefined : await response.json()) as Result;
  }
}
