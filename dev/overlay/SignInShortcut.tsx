import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { api, getErrorMessage, signIn } from '../../src/api';
import { Badge, Chip, Row, useIsNarrowWindow, useToast } from '../../src/components';
import { useAppDispatch } from '../../src/store/hooks';
import { spacing } from '../../src/theme';
import { devApi } from '../devApi';
import { Observable, useObservable } from '../fakes/Observable';

const MAIL_POLL_INTERVAL_MS = 1_000;

const requestedEmail = new Observable<string | null>(null);

api.enhanceEndpoints({
  endpoints: {
    requestLoginCode: {
      onQueryStarted: ({ loginEmailRequest }) => requestedEmail.set(loginEmailRequest.email),
    },
  },
});

/** Returns the address for which a code was last requested during this sign-in. */
function useRequestedEmail(): string | null {
  useEffect(() => () => requestedEmail.set(null), []);
  return useObservable(requestedEmail);
}

/** Sits in the empty corner of the sign-in header, so it covers no control. */
export function SignInShortcut() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isNarrow = useIsNarrowWindow();
  const top = Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.sm - spacing.xxs;
  const [createDemoSession, { isLoading }] = devApi.useCreateDemoSessionMutation();
  const { currentData: mail } = devApi.useGetMailedCodeQuery(useRequestedEmail() ?? skipToken, {
    pollingInterval: MAIL_POLL_INTERVAL_MS,
  });

  async function signInAsDemoUser() {
    const { data: tokens, error } = await createDemoSession();
    if (tokens) await dispatch(signIn(tokens));
    else showToast({ message: getErrorMessage(error), tone: 'danger' });
  }

  return (
    <Row gap="sm" style={[styles.container, { top }]}>
      {mail && <Badge tone="brand" icon="mail" label={`Code ${mail.code}`} />}
      <Chip
        icon="flash"
        label={mail || isNarrow ? 'Demo' : 'Use demo account'}
        accessibilityLabel="Use demo account"
        isDisabled={isLoading}
        onPress={signInAsDemoUser}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ container: { position: 'absolute', right: spacing.page } });
