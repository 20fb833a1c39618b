import { getErrorMessage, useUpdateProfileMutation } from '../../../api';
import { Banner, Button, Column, IconTile, Row, Sheet, Text } from '../../../components';
import { t } from '../../../i18n';

const PARAGRAPHS = [
  { icon: 'sparkles-outline', key: 'chat.consent.benefit' },
  { icon: 'share-outline', key: 'chat.consent.sharedData' },
  { icon: 'toggle-outline', key: 'chat.consent.withdrawal' },
] as const;

interface ConsentSheetProps {
  isVisible: boolean;
  /** Called with true only once the server has stored the consent. */
  onAnswer: (isAllowed: boolean) => void;
}

export function ConsentSheet({ isVisible, onAnswer }: ConsentSheetProps) {
  const [updateProfile, { error, isLoading, reset }] = useUpdateProfileMutation();

  async function handleAllow() {
    const result = await updateProfile({ profileChangesRequest: { llmConsent: true } });
    if (result.data) onAnswer(true);
  }

  function handleDecline() {
    reset();
    onAnswer(false);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={handleDecline}
      title={t('chat.consent.title')}
      footer={
        <>
          {error && <Banner tone="danger" title={getErrorMessage(error)} />}
          <Button label={t('chat.consent.allow')} isLoading={isLoading} onPress={handleAllow} />
          <Button
            label={t('chat.consent.decline')}
            variant="secondary"
            isDisabled={isLoading}
            onPress={handleDecline}
          />
        </>
      }
    >
      <Column gap="card">
        {PARAGRAPHS.map(({ icon, key }) => (
          <Row key={key} gap="md" align="flex-start">
            <IconTile name={icon} />
            <Text fill>{t(key)}</Text>
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}
