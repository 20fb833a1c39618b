import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile, persistFile } from './fileStore';

export type MediaSource = 'camera' | 'library';

/** Both methods resolve to `null` when the user cancels. `camera` needs the camera permission. */
export interface MediaPicker {
  pickPhoto(source: MediaSource): Promise<LocalFile | null>;
  pickVideo(source: MediaSource): Promise<LocalFile | null>;
}

const MAX_PHOTO_EDGE_PX = 1_600;
const JPEG_QUALITY = 0.8;
const MAX_VIDEO_DURATION_SEC = 120;

async function pickAsset(
  source: MediaSource,
  options: ImagePicker.ImagePickerOptions,
): Promise<ImagePicker.ImagePickerAsset | undefined> {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  return (await launchPicker(options)).assets?.[0];
}

async function downsizeToJpeg({ uri, width, height }: ImagePicker.ImagePickerAsset) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_EDGE_PX) {
    context.resize(width > height ? { width: MAX_PHOTO_EDGE_PX } : { height: MAX_PHOTO_EDGE_PX });
  }
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
}

export function createMediaPicker(persist: typeof persistFile): MediaPicker {
  return {
    async pickPhoto(source) {
      const asset = await pickAsset(source, { mediaTypes: 'images' });
      return asset ? persist(await downsizeToJpeg(asset), 'image/jpeg') : null;
    },
    async pickVideo(source) {
      const asset = await pickAsset(source, {
        mediaTypes: 'videos',
        videoMaxDuration: MAX_VIDEO_DURATION_SEC,
      });
      return asset ? persist(asset.uri, asset.mimeType ?? 'video/mp4') : null;
    },
  };
}
