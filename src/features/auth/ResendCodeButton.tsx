import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage, useRequestLoginCodeMutation } from '../../api';
import { Row, Text, TextButton, useToast } from '../../components';
import { t } from '../../i18n';
import { sizes } from '../../theme';

const RESEND_COOLDOWN_SEC = 30;

/** Counts from timestamps, because timers pause while the user is in their mail app. */
function useCooldown(durationSec: number) {
  const [startedAtMs, setStartedAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(startedAtMs);
  const remainingSec = durationSec - Math.round(Math.max(0, nowMs - startedAtMs) / 1000);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setNowMs(Date.now()), 1000);
    return () => clearInterval(interval);
  }, [isRunning]);

  return { remainingSec, restartCooldown: () => setStartedAtMs(Date.now()) };
}

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const showToast = useToast();
  const [requestLoginCode, { isLoading }] = useRequestLoginCodeMutation();
  const { remainingSec, restartCooldown } = useCooldown(RESEND_COOLDOWN_SEC);

  async function resendCode() {
    const { error } = await requestLoginCode({ loginEmailRequest: { email } });
    if (error) {
      showToast({ message: getErrorMessage(error), tone: 'danger' });
      return;
    }
    showToast({ message: t('auth.verify.resent'), tone: 'success' });
    restartCooldown();
    onResent();
  }

  return (
    <Row style={styles.container}>
      {remainingSec > 0 ? (
        <Text variant="caption" color="textSecondary" isTabular>
          {t('auth.verify.resendCountdown', { seconds: remainingSec })}
        </Text>
      ) : (
        <TextButton
          icon="refresh"
          label={t('auth.verify.resend')}
          isDisabled={isLoading}
          onPress={resendCode}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.touchTarget },
});
