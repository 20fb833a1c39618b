import { http, type HttpHandler, HttpResponse, type JsonBodyType } from 'msw';

import type { ErrorBody } from '../../src/api';

export const TEST_API_URL = 'http://localhost/api/v1';

interface RouteRequest<Body> {
  body: Body;
  params: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
}

type RouteResult<Result> = Result | HttpResponse<ErrorBody>;

/**
 * Builds a handler that is typed by the generated client, for example
 * `handleRoute<GetUsageApiResponse>('get', '/usage', () => usage)`. No result gives a 204.
 */
export function handleRoute<Result, Body = undefined>(
  method: 'get' | 'post' | 'put' | 'patch' | 'delete',
  path: string,
  respond: (request: RouteRequest<Body>) => RouteResult<Result> | Promise<RouteResult<Result>>,
): HttpHandler {
  return http[method]<Record<string, string>>(TEST_API_URL + path, async ({ request, params }) => {
    const { headers, url } = request;
    const isJson = headers.get('Content-Type')?.includes('json');
    const body = (isJson ? await request.clone().json() : undefined) as Body;
    const result = await respond({ body, params, headers, query: new URL(url).searchParams });
    if (result instanceof Response) return result;
    if (result === undefined) return new HttpResponse(null, { status: 204 });
    return HttpResponse.json(result as JsonBodyType);
  });
}

export function buildErrorResponse(
  status: number,
  code = 'server_error',
  message = 'Something went wrong on our side. Try again.',
): HttpResponse<ErrorBody> {
  return HttpResponse.json({ code, message }, { status });
}

export function buildPage<Item>(results: Item[]): { results: Item[]; next: null } {
  return { results, next: null };
}
