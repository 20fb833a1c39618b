import { useState } from 'react';

import { CODE_LENGTH, CodeField } from './CodeField';
import { ResendCodeButton } from './ResendCodeButton';
import { getErrorMessage, isApiFailure, signIn, useVerifyLoginCodeMutation } from '../../api';
import { Button, Column, Headline, StackScreen } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';

export function VerifyCodeScreen({ route }: ScreenProps<'VerifyCode'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [verifyLoginCode, { isLoading }] = useVerifyLoginCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  async function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) {
      setErrorMessage(t('auth.verify.incompleteCode'));
      return;
    }
    try {
      const tokens = await verifyLoginCode({
        loginCodeRequest: { email, code: submittedCode },
      }).unwrap();
      await dispatch(signIn(tokens));
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
      if (isApiFailure(error) && !error.isRetryable) setCode('');
    }
  }

  function handleCodeChange(nextCode: string) {
    setCode(nextCode);
    setErrorMessage(undefined);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) void submitCode(nextCode);
  }

  return (
    <StackScreen
      footer={
        <Button
          label={t('auth.verify.submit')}
          isLoading={isLoading}
          onPress={() => submitCode(code)}
        />
      }
    >
      <Column gap="xl">
        <Headline
          text={t('auth.verify.headline')}
          accentText={t('auth.verify.headlineAccent')}
          description={t('auth.verify.description', { email })}
        />
        <CodeField code={code} onChange={handleCodeChange} error={errorMessage} />
      </Column>
      <ResendCodeButton email={email} onResent={() => handleCodeChange('')} />
    </StackScreen>
  );
}
