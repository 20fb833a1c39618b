import { useEffect, useState } from 'react';

import { fetchBlob } from './files';
import { VideoPlayer, type VideoPlayerProps } from '../../src/services/VideoPlayer';

/** A `<video>` element cannot send `headers`, so the file is downloaded first. */
export function BrowserVideoPlayer({ uri, headers }: VideoPlayerProps) {
  const [objectUrl, setObjectUrl] = useState<string>();

  useEffect(() => {
    fetchBlob(uri, headers).then((blob) => setObjectUrl(URL.createObjectURL(blob)), console.warn);
  }, [uri, headers]);

  return objectUrl ? <VideoPlayer uri={objectUrl} /> : null;
}
