import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { ComposerField } from './ComposerField';
import { selectIsForeground } from '../../../api';
import { IconButton, Row, Text } from '../../../components';
import { t } from '../../../i18n';
import { formatDuration } from '../../../lib';
import type { Recording } from '../../../services/audioRecorder';
import { useAppSelector } from '../../../store/hooks';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../../theme';

const SAMPLE_INTERVAL_MS = 100;
const MAX_DURATION_SEC = 120;
const BAR_COUNT = 44;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

interface RecordingBarProps {
  recording: Recording;
  onCancel: () => void;
  onSend: () => void;
}

/** Returns the latest `BAR_COUNT` input levels, oldest first, and the time recorded so far. */
function useInputLevels(recording: Recording) {
  const [meter, setMeter] = useState({ levels: Array<number>(BAR_COUNT).fill(0), elapsedSec: 0 });

  useEffect(() => {
    const startedAtMs = Date.now();
    const timer = setInterval(() => {
      const level = recording.getLevel();
      const elapsedSec = Math.floor((Date.now() - startedAtMs) / 1000);
      setMeter(({ levels }) => ({ levels: [...levels.slice(1), level], elapsedSec }));
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [recording]);

  return meter;
}

export function RecordingBar({ recording, onCancel, onSend }: RecordingBarProps) {
  const styles = useStyles();
  const { levels, elapsedSec } = useInputLevels(recording);
  const isFocused = useIsFocused();
  const isVisible = useAppSelector(selectIsForeground) && isFocused;
  const isAtMaxDuration = elapsedSec >= MAX_DURATION_SEC;
  const cancel = useEffectEvent(onCancel);
  const send = useEffectEvent(onSend);

  useEffect(() => {
    // The microphone never stays open out of sight.
    if (!isVisible) cancel();
    else if (isAtMaxDuration) send();
  }, [isAtMaxDuration, isVisible]);

  return (
    <Row gap="sm">
      <IconButton
        icon="close"
        size="large"
        accessibilityLabel={t('chat.voice.cancel')}
        onPress={onCancel}
      />
      <ComposerField>
        <Row fill accessible aria-label={t('chat.voice.recording')} style={styles.content}>
          <Text variant="captionStrong" isTabular>
            {formatDuration(elapsedSec)}
          </Text>
          <Row fill gap="xxs" justify="flex-end" style={styles.meter}>
            {levels.map((level, index) => (
              <View
                key={index}
                style={[styles.bar, { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) }]}
              />
            ))}
          </Row>
        </Row>
      </ComposerField>
      <IconButton
        icon="arrow-up"
        variant="primary"
        size="large"
        accessibilityLabel={t('chat.voice.send')}
        onPress={onSend}
      />
    </Row>
  );
}

export function TranscribingBar() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row role="status" justify="center" style={styles.content}>
      <ActivityIndicator aria-hidden color={colors.textSecondary} />
      <Text color="textSecondary">{t('chat.voice.transcribing')}</Text>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.card },
  meter: { overflow: 'hidden' },
  bar: { width: 3, borderRadius: radius.full, backgroundColor: colors.brand },
}));
