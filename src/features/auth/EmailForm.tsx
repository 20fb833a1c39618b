import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getErrorMessage, useRequestLoginCodeMutation } from '../../api';
import { Button, Column, FormTextField } from '../../components';
import { t } from '../../i18n';

const MAX_EMAIL_LENGTH = 254;

const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('auth.signIn.invalidEmail') })),
});

export function EmailForm() {
  const navigation = useNavigation();
  const [requestLoginCode, { isLoading }] = useRequestLoginCodeMutation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    if (isLoading) return;
    const { error } = await requestLoginCode({ loginEmailRequest: { email } });
    if (error) setError('email', { message: getErrorMessage(error) });
    else navigation.navigate('VerifyCode', { email });
  });

  return (
    <Column gap="gap">
      <FormTextField
        control={control}
        name="email"
        label={t('auth.signIn.email')}
        isLabelHidden
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_EMAIL_LENGTH}
        returnKeyType="send"
        onSubmitEditing={submitEmail}
      />
      <Button label={t('auth.signIn.submit')} isLoading={isLoading} onPress={submitEmail} />
    </Column>
  );
}
