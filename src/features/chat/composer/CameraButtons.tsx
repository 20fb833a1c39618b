import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../../components';
import { t } from '../../../i18n';
import { MEDIA_ICONS } from '../media/AttachmentPreview';
import type { DraftAttachment } from '../state/composerSlice';

const MEDIA_KINDS = ['image', 'video'] as const;

interface CameraButtonsProps {
  variant: 'plain' | 'secondary';
  onAddMedia: (kind: DraftAttachment['kind']) => void;
}

export function CameraButtons({ variant, onAddMedia }: CameraButtonsProps) {
  const navigation = useNavigation();
  return (
    <>
      <IconButton
        icon="barcode-outline"
        variant={variant}
        accessibilityLabel={t('chat.composer.scanBarcode')}
        onPress={() => navigation.navigate('BarcodeScanner')}
      />
      {MEDIA_KINDS.map((kind) => (
        <IconButton
          key={kind}
          icon={MEDIA_ICONS[kind]}
          variant={variant}
          accessibilityLabel={t(`chat.media.${kind}.add`)}
          onPress={() => onAddMedia(kind)}
        />
      ))}
    </>
  );
}
