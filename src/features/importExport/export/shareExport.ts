import { api, runAuthorized, UNCACHED } from '../../../api';
import { getToday } from '../../../lib';
import type { AppThunk } from '../../../store/hooks';

/** Downloads the account's archive and opens the share sheet. Rejects when either fails. */
export function shareExport(includeMedia: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { apiUrl, fileSharing }) => {
    // A failed download reports no status, so a small request refreshes an expired token first.
    await dispatch(api.endpoints.getUsage.initiate(undefined, UNCACHED)).unwrap();
    await dispatch(
      runAuthorized(async (headers) => {
        await fileSharing.downloadAndShare({
          url: `${apiUrl}/export?includeMedia=${includeMedia}`,
          headers,
          fileName: `chalkline-${getToday()}.zip`,
          mimeType: 'application/zip',
        });
        return { data: null };
      }),
    );
  };
}
