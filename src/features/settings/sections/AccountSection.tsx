import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type Profile, signOut } from '../../../api';
import { ListRow, useConfirm, useErrorToast } from '../../../components';
import { selectUnsyncedCount } from '../../../entries';
import { t } from '../../../i18n';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { NavigationRow, SettingsSection } from '../SettingsSection';

function buildSignOutPrompt(unsyncedCount: number) {
  const variant = unsyncedCount > 0 ? 'unsynced' : 'synced';
  return {
    title: t(`settings.signOut.${variant}.title`, { count: unsyncedCount }),
    message: t(`settings.signOut.${variant}.message`),
    confirmLabel: t(`settings.signOut.${variant}.confirm`),
    cancelLabel: t('settings.signOut.cancel'),
    isDestructive: unsyncedCount > 0,
  };
}

export function AccountSection({ profile: { email } }: { profile: Profile }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const unsyncedCount = useAppSelector(selectUnsyncedCount);
  const [isSigningOut, setIsSigningOut] = useState(false);

  async function confirmSignOut() {
    if (!(await confirm(buildSignOutPrompt(unsyncedCount)))) return;
    setIsSigningOut(true);
    await dispatch(signOut()).catch(showError);
    setIsSigningOut(false);
  }

  return (
    <SettingsSection title={t('settings.account.title')}>
      <ListRow
        variant="menu"
        icon="mail-outline"
        title={t('settings.account.email')}
        subtitle={email}
      />
      <ListRow
        variant="menu"
        icon="log-out-outline"
        title={t(isSigningOut ? 'settings.signOut.inProgress' : 'settings.signOut.action')}
        isDisabled={isSigningOut}
        onPress={confirmSignOut}
      />
      <NavigationRow
        icon="trash-outline"
        color="danger"
        title={t('settings.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount', { email })}
      />
    </SettingsSection>
  );
}
