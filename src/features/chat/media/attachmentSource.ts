import { useEffect, useState } from 'react';

import { api } from '../../../api';
import type { Services } from '../../../services/Services';
import { useServices } from '../../../services/ServicesContext';

export interface MediaFileSource {
  uri: string;
  headers?: Record<string, string>;
}

export async function getAttachmentSource(
  { apiUrl, tokenStorage }: Services,
  attachmentId: string,
): Promise<MediaFileSource> {
  const tokens = await tokenStorage.getTokens();
  return {
    uri: `${apiUrl}/uploads/${attachmentId}`,
    headers: { Authorization: `Bearer ${tokens?.accessToken}` },
  };
}

/** Native loaders cannot refresh a token, so it is read again after each fetch of the thread. */
export function useAttachmentSource(attachmentId: string): MediaFileSource | undefined {
  const services = useServices();
  const { fulfilledTimeStamp } = api.endpoints.listMessages.useQueryState({});
  const [source, setSource] = useState<MediaFileSource>();

  useEffect(() => {
    void getAttachmentSource(services, attachmentId).then((latest) =>
      setSource((current) =>
        current?.headers?.Authorization === latest.headers?.Authorization ? current : latest,
      ),
    );
  }, [attachmentId, fulfilledTimeStamp, services]);

  return source;
}
