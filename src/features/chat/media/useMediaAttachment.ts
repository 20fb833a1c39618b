import { useNavigation } from '@react-navigation/native';

import { useGetUsageQuery } from '../../../api';
import { useToast } from '../../../components';
import { t } from '../../../i18n';
import type { MediaSource } from '../../../services/mediaPicker';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { removeDraftAttachment } from '../state/chatThunks';
import { attachmentPicked, type DraftAttachment } from '../state/composerSlice';

const MAX_FILE_MEGABYTES = 200;
const BYTES_PER_MEGABYTE = 1_000_000;

type MediaKind = DraftAttachment['kind'];

interface MediaAttachment {
  /** Returns whether the user's plan includes `kind`, and opens the upgrade prompt if not. */
  checkEntitlement: (kind: MediaKind) => boolean;
  /** Puts a photo or video from `source` in the composer. */
  attachMedia: (kind: MediaKind, source: MediaSource) => void;
}

export function useMediaAttachment(): MediaAttachment {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showToast = useToast();
  const { fileStore, mediaPicker, permissions } = useServices();
  const canSendVideo = useGetUsageQuery().data?.entitlements.video ?? false;

  function checkEntitlement(kind: MediaKind): boolean {
    const isEntitled = kind === 'image' || canSendVideo;
    if (!isEntitled) navigation.navigate('Upgrade', { reason: 'video' });
    return isEntitled;
  }

  async function pickMedia(kind: MediaKind, source: MediaSource): Promise<void> {
    if (source === 'camera' && (await permissions.request('camera')) !== 'granted') return;
    const file = await mediaPicker[kind === 'image' ? 'pickPhoto' : 'pickVideo'](source);
    if (!file) return;
    if (file.sizeBytes > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
      showToast({
        message: t('chat.media.tooLarge', { limit: MAX_FILE_MEGABYTES }),
        tone: 'danger',
      });
      return fileStore.deleteFile(file);
    }
    await dispatch(removeDraftAttachment());
    dispatch(attachmentPicked({ kind, file }));
  }

  function attachMedia(kind: MediaKind, source: MediaSource): void {
    if (!checkEntitlement(kind)) return;
    pickMedia(kind, source).catch(() =>
      showToast({ message: t('chat.media.pickError'), tone: 'danger' }),
    );
  }

  return { checkEntitlement, attachMedia };
}
