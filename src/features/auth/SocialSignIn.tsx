import { useState } from 'react';

import {
  type IdentityProvider,
  signIn,
  useListIdentityProvidersQuery,
  useVerifyIdTokenMutation,
} from '../../api';
import { Button, Column, Divider, Row, Text, useErrorToast } from '../../components';
import { t } from '../../i18n';
import { useServices } from '../../services/ServicesContext';
import { useAppDispatch } from '../../store/hooks';

/** A button for each provider that the server has configured for this platform. */
export function SocialSignIn() {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const { identity } = useServices();
  const providers = useListIdentityProvidersQuery().data?.results.filter(identity.isSupported);
  const [verifyIdToken] = useVerifyIdTokenMutation();
  const [pendingName, setPendingName] = useState<IdentityProvider['name']>();
  if (!providers?.length) return null;

  async function signInWithProvider(provider: IdentityProvider) {
    const idToken = await identity.requestIdToken(provider);
    if (!idToken) return;
    const idTokenRequest = { provider: provider.name, idToken };
    await dispatch(signIn(await verifyIdToken({ idTokenRequest }).unwrap()));
  }

  async function handlePress(provider: IdentityProvider) {
    if (pendingName) return;
    setPendingName(provider.name);
    await signInWithProvider(provider).catch(showError);
    setPendingName(undefined);
  }

  return (
    <Column gap="gap">
      <Row>
        <Column fill>
          <Divider />
        </Column>
        <Text variant="caption" color="textSecondary">
          {t('auth.social.divider')}
        </Text>
        <Column fill>
          <Divider />
        </Column>
      </Row>
      {providers.map((provider) => (
        <Button
          key={provider.name}
          variant="secondary"
          icon={`logo-${provider.name}`}
          label={t(`auth.social.${provider.name}`)}
          isLoading={provider.name === pendingName}
          onPress={() => handlePress(provider)}
        />
      ))}
    </Column>
  );
}
