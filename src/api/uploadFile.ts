import { type ApiResult, buildHttpFailure } from './apiFailure';
import { runAuthorized } from './sendAuthorized';
import { parseJson } from '../lib';
import type { UploadRequest } from '../services/uploader';
import type { AppThunk } from '../store/hooks';

/** Posts a multipart request to `path`. The generated client cannot stream a file. */
export function uploadFile<Data>(
  path: string,
  request: Omit<UploadRequest, 'url' | 'headers'>,
): AppThunk<Promise<ApiResult<Data>>> {
  return (dispatch, _getState, { apiUrl, uploader }) =>
    dispatch(
      runAuthorized<Data>(async (headers) => {
        const response = await uploader
          .upload({ ...request, url: apiUrl + path, headers })
          .catch(() => null);
        if (!response) return { error: { kind: 'offline', isRetryable: true } };
        const body = parseJson(response.body);
        if (response.status < 300 && body !== undefined) return { data: body as Data };
        return { error: buildHttpFailure(response.status, body) };
      }),
    );
}
