import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useRequestLoginCodeMutation } from '../../api';
import { Row, Text, TextButton, useErrorToast, useToast } from '../../components';
import { t } from '../../i18n';
import { useElapsedSec } from '../../lib';
import { sizes } from '../../theme';

const RESEND_COOLDOWN_SEC = 30;

export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const showToast = useToast();
  const showError = useErrorToast();
  const [requestLoginCode, { isLoading }] = useRequestLoginCodeMutation();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const remainingSec = RESEND_COOLDOWN_SEC - useElapsedSec(sentAtMs);

  async function resendCode() {
    const { error } = await requestLoginCode({ loginEmailRequest: { email } });
    if (error) {
      showError(error);
      return;
    }
    showToast({ message: t('auth.verify.resent'), tone: 'success' });
    setSentAtMs(Date.now());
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
