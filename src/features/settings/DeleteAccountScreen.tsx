import { endSession, getErrorMessage, signOutRequested, useDeleteAccountMutation } from '../../api';
import {
  Banner,
  Button,
  Column,
  Headline,
  ListGroup,
  ListRow,
  StackScreen,
  useConfirm,
  useToast,
} from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';

const CONSEQUENCES = [
  { key: 'data', icon: 'trash-outline' },
  { key: 'devices', icon: 'phone-portrait-outline' },
  { key: 'subscription', icon: 'card-outline' },
] as const;

export function DeleteAccountScreen({ route }: ScreenProps<'DeleteAccount'>) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const [deleteAccount, { error, isLoading }] = useDeleteAccountMutation();

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage', route.params),
      confirmLabel: t('settings.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed || (await deleteAccount()).error) return;
    dispatch(signOutRequested());
    await dispatch(endSession({ keepOutbox: false }));
    showToast({ message: t('settings.deletion.completed') });
  }

  const footer = (
    <>
      {error && <Banner tone="danger" title={getErrorMessage(error)} />}
      <Button
        variant="danger"
        label={t('settings.deletion.submit')}
        isLoading={isLoading}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <StackScreen title={t('settings.deletion.title')} footer={footer}>
      <Column gap="lg">
        <Headline
          text={t('settings.deletion.headline')}
          accentText={t('settings.deletion.headlineAccent')}
          description={t('settings.deletion.description')}
        />
        <ListGroup>
          {CONSEQUENCES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`settings.deletion.${key}Title`)}
              subtitle={t(`settings.deletion.${key}`)}
            />
          ))}
        </ListGroup>
      </Column>
    </StackScreen>
  );
}
