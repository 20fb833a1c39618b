import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraButtons } from './CameraButtons';
import { AttachmentNotice, LimitNotice, PermissionNotice } from './ComposerNotices';
import { MessageBar } from './MessageBar';
import { RecordingBar, TranscribingBar } from './RecordingBar';
import { Column, OptionSheet, type SheetOption, useIsNarrowWindow } from '../../../components';
import { t } from '../../../i18n';
import type { MediaSource } from '../../../services/mediaPicker';
import { usePermission } from '../../../services/usePermission';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { AddEntrySheet } from '../../logbook';
import { MEDIA_ICONS } from '../media/AttachmentPreview';
import { ConsentSheet } from '../media/ConsentSheet';
import { useLlmConsent } from '../media/useLlmConsent';
import { useMediaAttachment } from '../media/useMediaAttachment';
import { useVoiceNote } from '../media/useVoiceNote';
import { submitDraft } from '../state/chatThunks';
import {
  type DraftAttachment,
  selectDraftAttachment,
  selectDraftText,
} from '../state/composerSlice';
import { Suggestions } from '../suggestions/Suggestions';

const LIBRARY_ICONS = { image: 'images-outline', video: 'film-outline' } as const;

interface ComposerProps {
  isAtLimit: boolean;
  hasMessages: boolean;
}

export function Composer({ isAtLimit, hasMessages }: ComposerProps) {
  const dispatch = useAppDispatch();
  const attachment = useAppSelector(selectDraftAttachment);
  const hasText = useAppSelector((state) => selectDraftText(state) !== '');
  const { requestConsent, isAsking, answerRequest } = useLlmConsent();
  const { checkEntitlement, attachMedia } = useMediaAttachment();
  const voiceNote = useVoiceNote(requestConsent);
  const isCameraDenied = usePermission('camera').status === 'denied';
  const isNarrow = useIsNarrowWindow();
  const [openSheet, setOpenSheet] = useState<'entry' | DraftAttachment['kind'] | null>(null);
  const closeSheet = () => setOpenSheet(null);

  async function sendDraft() {
    await requestConsent(attachment ? 'vision' : 'flash');
    dispatch(submitDraft());
  }

  function buildMediaOption(kind: DraftAttachment['kind'], source: MediaSource): SheetOption {
    return {
      label: t(`chat.media.${kind}.${source}`),
      icon: (source === 'camera' ? MEDIA_ICONS : LIBRARY_ICONS)[kind],
      onPress: () => attachMedia(kind, source),
    };
  }

  function renderInput() {
    const { state, cancelRecording, sendRecording, startRecording } = voiceNote;
    if (state.status === 'recording') {
      return (
        <RecordingBar
          recording={state.recording}
          onCancel={cancelRecording}
          onSend={sendRecording}
        />
      );
    }
    if (state.status === 'transcribing') return <TranscribingBar />;
    if (isAtLimit) return <LimitNotice onAddEntry={() => setOpenSheet('entry')} />;

    // In a narrow field these buttons would leave no room to type, so they move to the row above.
    const cameraButtons = !isCameraDenied && (
      <CameraButtons
        variant={isNarrow ? 'secondary' : 'plain'}
        onAddMedia={(kind) => checkEntitlement(kind) && setOpenSheet(kind)}
      />
    );
    return (
      <>
        {attachment && <AttachmentNotice attachment={attachment} />}
        {!attachment && !hasText && (
          <View style={styles.suggestions}>
            <Suggestions hasMessages={hasMessages} leadingButtons={isNarrow && cameraButtons} />
          </View>
        )}
        {!hasText && <PermissionNotice />}
        <MessageBar
          fieldButtons={!isNarrow && cameraButtons}
          onAddEntry={() => setOpenSheet('entry')}
          onRecord={startRecording}
          onSend={sendDraft}
        />
      </>
    );
  }

  return (
    <Column gap="sm" style={styles.composer}>
      {renderInput()}
      <AddEntrySheet
        isVisible={openSheet === 'entry'}
        onClose={closeSheet}
        extraOptions={
          isAtLimit
            ? []
            : [buildMediaOption('image', 'library'), buildMediaOption('video', 'library')]
        }
      />
      {(openSheet === 'image' || openSheet === 'video') && (
        <OptionSheet
          isVisible
          onClose={closeSheet}
          title={t(`chat.media.${openSheet}.add`)}
          subtitle={t(`chat.media.${openSheet}.hint`)}
          options={[buildMediaOption(openSheet, 'camera'), buildMediaOption(openSheet, 'library')]}
        />
      )}
      <ConsentSheet isVisible={isAsking} onAnswer={answerRequest} />
    </Column>
  );
}

const styles = StyleSheet.create({
  composer: { paddingHorizontal: spacing.card, paddingTop: spacing.sm, paddingBottom: spacing.gap },
  suggestions: { paddingHorizontal: spacing.page - spacing.card },
});
