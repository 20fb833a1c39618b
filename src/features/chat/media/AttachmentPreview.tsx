import { Image } from 'expo-image';
import { View } from 'react-native';

import { type MediaFileSource, useAttachmentSource } from './attachmentSource';
import { Icon } from '../../../components';
import { t } from '../../../i18n';
import { useServices } from '../../../services/ServicesContext';
import { createThemedStyles, radius } from '../../../theme';
import type { DraftAttachment } from '../state/composerSlice';

export const PREVIEW_WIDTH = 232;
export const MEDIA_ICONS = { image: 'camera-outline', video: 'videocam-outline' } as const;

interface AttachmentPreviewProps {
  kind: DraftAttachment['kind'];
  source: MediaFileSource | undefined;
  size?: 'message' | 'thumbnail';
}

/** A photo or a video, over an icon that shows while it loads or when it cannot. */
export function AttachmentPreview({ kind, source, size = 'message' }: AttachmentPreviewProps) {
  const styles = useStyles();
  const { VideoPlayer } = useServices();

  return (
    <View style={[styles.frame, styles[size]]}>
      <Icon name={MEDIA_ICONS[kind]} size={24} color="textSecondary" />
      {source && kind === 'image' && (
        <Image
          source={source}
          accessibilityLabel={t('chat.media.image.name')}
          style={styles.media}
        />
      )}
      {source && kind === 'video' && size === 'message' && (
        <View aria-label={t('chat.media.video.name')} style={styles.media}>
          <VideoPlayer {...source} />
        </View>
      )}
    </View>
  );
}

export function UploadedAttachment({ id, kind }: { id: string; kind: DraftAttachment['kind'] }) {
  return <AttachmentPreview kind={kind} source={useAttachmentSource(id)} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surfaceInset,
  },
  message: { width: PREVIEW_WIDTH, aspectRatio: 4 / 3, borderRadius: radius.card },
  thumbnail: { width: 52, height: 52, borderRadius: radius.tile },
  media: { position: 'absolute', width: '100%', height: '100%' },
}));
