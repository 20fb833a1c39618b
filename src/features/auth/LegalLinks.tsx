import { useNavigation } from '@react-navigation/native';

import { Row, TextButton } from '../../components';
import { t } from '../../i18n';

const DOCUMENT_NAMES = ['terms', 'privacy'] as const;

export function LegalLinks() {
  const navigation = useNavigation();
  return (
    <Row justify="center" gap="lg">
      {DOCUMENT_NAMES.map((documentName) => (
        <TextButton
          key={documentName}
          color="textSecondary"
          label={t(`legal.titles.${documentName}`)}
          onPress={() => navigation.navigate('SignInLegal', { documentName })}
        />
      ))}
    </Row>
  );
}
