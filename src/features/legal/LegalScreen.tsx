import { Linking } from 'react-native';

import { type DocumentSection, SECTIONS_BY_DOCUMENT } from './documents';
import { Card, IconTile, Row, StackScreen, SummaryCard, Text, TextButton } from '../../components';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

function SectionCard({ section: { key, icon, website } }: { section: DocumentSection }) {
  return (
    <Card gap="sm">
      <Row gap="md">
        <IconTile name={icon} />
        <Text variant="subheading" role="heading" fill>
          {t(`legal.sections.${key}.title`)}
        </Text>
      </Row>
      <Text color="textSecondary">{t(`legal.sections.${key}.body`)}</Text>
      {website ? (
        <Row>
          <TextButton
            icon="open-outline"
            label={website}
            onPress={() => Linking.openURL(`https://${website}`)}
          />
        </Row>
      ) : null}
    </Card>
  );
}

export function LegalScreen({ route }: ScreenProps<'Legal' | 'SignInLegal'>) {
  const { documentName } = route.params;
  return (
    <StackScreen title={t(`legal.titles.${documentName}`)}>
      <SummaryCard gap="sm">
        <Text variant="overline" color="brandText">
          {t('legal.inShort')}
        </Text>
        <Text variant="heading">{t(`legal.summaries.${documentName}`)}</Text>
      </SummaryCard>
      {SECTIONS_BY_DOCUMENT[documentName].map((section) => (
        <SectionCard key={section.key} section={section} />
      ))}
    </StackScreen>
  );
}
